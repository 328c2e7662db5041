export const JOIN_CODE_LENGTH = 8;

/** Returns the code of the join link that `text` contains, or else `text` itself. */
export function extractLinkedCode(text) {
  return text.match(/\/join\/([a-z0-9]{8})\b/i)?.[1] ?? text;
}

/** Keyboards and chat apps turn a hyphen into any of the dashes from U+2010 to U+2015. */
export function normalizeJoinCode(text) {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}
