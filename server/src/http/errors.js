/** Every error that the API can answer. The app translates by key; `message` is for developers. */
const ERROR_CATALOGUE = {
  VALIDATION_FAILED: [400, 'The request is invalid.'],
  MAGIC_LINK_INVALID: [400, 'The magic token is unknown, used or expired.'],
  UNAUTHENTICATED: [401, 'The bearer token is missing, revoked or expired.'],
  INVALID_CREDENTIALS: [401, 'The e-mail address or the password is wrong.'],
  FORBIDDEN: [403, "The caller's role may not use this route."],
  MEMBERSHIP_INACTIVE: [403, 'The caller has no active membership.'],
  NOT_FOUND: [404, 'The record does not exist, or the caller may not see it.'],
  JOIN_CODE_NOT_FOUND: [404, 'No club has this join code.'],
  METHOD_NOT_ALLOWED: [405, 'The route does not support this method.'],
  EMAIL_TAKEN: [409, 'An account with this e-mail address exists.'],
  NAME_REQUIRED: [409, 'The caller must set displayName first.'],
  ALREADY_MEMBER: [409, 'The user already has a pending or active membership.'],
  MANAGER_REQUIRED: [409, 'The manager must transfer the role or close the club first.'],
  CLUB_NOT_EMPTY: [409, 'The club has other active members.'],
  INVALID_TRANSITION: [409, "The membership's current state or role does not allow this change."],
  TEAM_NAME_TAKEN: [409, 'The club has a team with this name.'],
  TEAM_FULL: [409, 'A team holds at most 500 athletes.'],
  LIBRARY_FULL: [409, 'A coach keeps at most 200 templates.'],
  TASK_WITHDRAWN: [409, 'The task was withdrawn.'],
  TASK_ALREADY_DONE: [409, 'A completed assignment cannot be excused.'],
  UNDO_EXPIRED: [409, 'The completion can no longer be undone.'],
  HEALTH_SYNC_DISABLED: [409, "The caller's healthSyncEnabled is false."],
  PAYLOAD_TOO_LARGE: [413, 'The request body exceeds 256 kB.'],
  UNSUPPORTED_MEDIA_TYPE: [415, 'The request body must be UTF-8 application/json.'],
  OPERATION_EXPIRED: [422, 'occurredAt is more than 30 days ago.'],
  JOIN_LOCKED: [429, 'Too many wrong join codes.'],
  RATE_LIMITED: [429, 'Too many requests.'],
  INTERNAL_ERROR: [500, 'The server failed to process the request.'],
  SEND_FAILED: [502, 'The message could not be sent.'],
};

export class ApiError extends Error {
  /**
   * @param {keyof typeof ERROR_CATALOGUE} code
   * @param {{ fieldErrors?: Record<string, string>, retryAfterSec?: number, cause?: Error }} details
   */
  constructor(code, { fieldErrors, retryAfterSec, cause } = {}) {
    const [status, message] = ERROR_CATALOGUE[code];
    super(message, { cause });
    Object.assign(this, { code, status, fieldErrors, retryAfterSec });
  }
}

/** Returns a VALIDATION_FAILED error for one field. `reason` is a code such as `OUT_OF_RANGE`. */
export function createFieldError(field, reason) {
  return new ApiError('VALIDATION_FAILED', { fieldErrors: { [field]: reason } });
}

/** Returns `record`, or throws NOT_FOUND when it is null. */
export function requireRecord(record) {
  if (!record) {
    throw new ApiError('NOT_FOUND');
  }
  return record;
}
