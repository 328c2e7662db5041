/** Counts as the server does: code points of the trimmed text. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts of a subtitle with middle dots, leaving out empty ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` holds every word of `search`, ignoring case and accents. */
export function matchesSearch(text, search) {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
