/**
 * The root of every query key, so that a write can invalidate another resource's queries. Each API
 * module appends its own parameters.
 */
export const queryKeys = {
  profile: ['profile'],
  club: ['club'],
  memberships: ['memberships'],
  teams: ['teams'],
  templates: ['templates'],
  taskBatches: ['taskBatches'],
  compliance: ['compliance'],
  taskAssignments: ['taskAssignments'],
  today: ['today'],
  // Apart from `today`, so that a sent check-in shows even when Today has never loaded.
  latestCheckIn: ['latestCheckIn'],
  squad: ['squad'],
  trends: ['trends'],
  metrics: ['metrics'],
  notificationPermission: ['notificationPermission'],
};

/** Marks the queries under `keys` stale and refetches those on screen. */
export function invalidateQueries(queryClient, keys) {
  return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
