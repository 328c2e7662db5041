const STATUS_ORDER = ['red', 'amber', 'green', null];
const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'accent' });

const NO_CHECK_IN = {
  status: null,
  score: null,
  flaggedItem: null,
  isBelowBaseline: false,
  baseline: null,
  note: null,
  submittedAt: null,
};

function toSquadEntry({ athleteId, displayName, latestCheckIn }, localDate) {
  const lastCheckInDate = latestCheckIn?.localDate ?? null;
  const checkIn = lastCheckInDate === localDate ? latestCheckIn : NO_CHECK_IN;
  return {
    athleteId,
    displayName,
    status: checkIn.status,
    score: checkIn.score,
    flaggedItem: checkIn.flaggedItem,
    flaggedValue: checkIn.flaggedItem ? checkIn[checkIn.flaggedItem] : null,
    isBelowBaseline: checkIn.isBelowBaseline,
    baseline: checkIn.baseline,
    note: checkIn.note,
    submittedAt: checkIn.submittedAt,
    lastCheckInDate,
  };
}

/** `athleteId` comes last so that athletes with equal names keep their order between polls. */
function compareSquadEntries(first, second) {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    Number(second.isBelowBaseline) - Number(first.isBelowBaseline) ||
    first.score - second.score ||
    nameCollator.compare(first.displayName, second.displayName) ||
    first.athleteId.localeCompare(second.athleteId)
  );
}

/** Returns the status of each of `athletes` on `localDate`, in display order. */
export function buildSquadEntries(athletes, localDate) {
  return athletes.map((athlete) => toSquadEntry(athlete, localDate)).sort(compareSquadEntries);
}
