// Hermes lacks Intl.supportedValuesOf, so the names of the IANA time zone database are bundled.
import timeZones from '../data/timeZones.json';

function createOption(timeZone) {
  const parts = timeZone.replace(/_/g, ' ').split('/');
  return { value: timeZone, label: parts.at(-1), detail: parts.slice(0, -1).join(' / ') };
}

/** A device can report an alias such as Asia/Calcutta, so `currentTimeZone` is always included. */
export function listTimeZoneOptions(currentTimeZone) {
  return [...new Set([...timeZones, currentTimeZone])].map(createOption);
}
