/** Adds a manual value to data from the server, as the server itself would. */

/** @typedef {import('./schema').components['schemas']['HealthMetric']} HealthMetric */
/** @typedef {import('./schema').components['schemas']['MetricSummary']} MetricSummary */

function selectLatest(storedMetric, metric) {
  return storedMetric?.localDate > metric.localDate ? storedMetric : metric;
}

/** Replaces the item of `type` in `items` with `createItem(storedItem)`, or appends one. */
function upsertByType(items, type, createItem) {
  return items.some((item) => item.type === type)
    ? items.map((item) => (item.type === type ? createItem(item) : item))
    : [...items, createItem(undefined)];
}

function addToDays(days, { type, localDate, value }) {
  const otherDays = days.filter((day) => day.localDate !== localDate);
  // A day's heart rate is an average, which only the server can update.
  if (type === 'heart_rate' && otherDays.length < days.length) {
    return days;
  }
  return [...otherDays, { localDate, value }].sort((first, second) =>
    first.localDate.localeCompare(second.localDate),
  );
}

/** @param {HealthMetric[]} latestMetrics */
export function addToLatestMetrics(latestMetrics, metric) {
  return upsertByType(latestMetrics, metric.type, (latest) => selectLatest(latest, metric));
}

/** @param {MetricSummary[]} summaries */
export function addToSummaries(summaries, metric) {
  return upsertByType(summaries, metric.type, (summary) => ({
    type: metric.type,
    latest: selectLatest(summary?.latest, metric),
    days: addToDays(summary?.days ?? [], metric),
  }));
}

/** @param {HealthMetric[]} history Newest first. */
export function addToHistory(history, metric) {
  const otherMetrics = history.filter(({ id }) => id !== metric.id);
  return [
    ...otherMetrics.filter(({ localDate }) => localDate > metric.localDate),
    metric,
    ...otherMetrics.filter(({ localDate }) => localDate <= metric.localDate),
  ];
}
