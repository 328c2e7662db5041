function getTimestampAtHour(now, dayOffset, hour) {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour).toISOString();
}

/** `deadline` is an ISO timestamp, or null for none. */
export function isPastDeadline(deadline, now) {
  return deadline !== null && new Date(deadline) <= now;
}

/** Returns today 20:00, unless it has passed, and tomorrow 18:00, in the device's time zone. */
export function listDeadlinePresets(now) {
  return [getTimestampAtHour(now, 0, 20), getTimestampAtHour(now, 1, 18)].filter(
    (deadline) => !isPastDeadline(deadline, now),
  );
}

/** The picker opens on a `deadline` that is still ahead, or else on the last preset. */
export function getPickerDate(deadline, now) {
  const isUpcoming = deadline !== null && !isPastDeadline(deadline, now);
  return new Date(isUpcoming ? deadline : listDeadlinePresets(now).at(-1));
}
