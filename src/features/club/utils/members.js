const STATE_ORDER = ['pending', 'rejected', 'active', 'deactivated'];

/** Returns a SectionList section for each state that occurs in `members`. */
export function groupMembersByState(members) {
  return STATE_ORDER.map((state) => ({
    key: state,
    data: members.filter((member) => member.state === state),
  })).filter(({ data }) => data.length > 0);
}

/** Returns what the manager can do with a coach or an athlete, in menu order. */
export function listMemberActions({ role, state }) {
  const roleChange = role === 'coach' ? 'makeAthlete' : 'makeCoach';
  const transfer = role === 'coach' ? ['transfer'] : [];
  return {
    pending: ['activate', roleChange, 'reject'],
    rejected: ['activate', roleChange],
    active: ['chooseTeams', roleChange, ...transfer, 'deactivate'],
    deactivated: ['reactivate'],
  }[state];
}

export function describeTeams({ teams }) {
  return teams.map(({ name }) => name).join(', ');
}
