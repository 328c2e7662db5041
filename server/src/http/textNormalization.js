import { createFieldError } from './errors.js';

const UNTRIMMED_FIELDS = new Set(['password', 'currentPassword']);
// No schema nests deeper, and the limit bounds the recursion.
const MAX_DEPTH = 8;

function normalizeValue(value, path) {
  if (typeof value === 'string') {
    // PostgreSQL stores neither NUL nor a lone surrogate.
    if (value.includes('\0') || !value.isWellFormed()) {
      throw createFieldError(path.join('.'), 'INVALID');
    }
    return UNTRIMMED_FIELDS.has(path.at(-1)) ? value : value.trim();
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (path.length > MAX_DEPTH) {
    throw createFieldError(path.join('.'), 'INVALID');
  }
  if (Array.isArray(value)) {
    return value.map((item, index) => normalizeValue(item, [...path, index]));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, normalizeValue(item, [...path, key])]),
  );
}

/** Trims the body's strings before validation, so that `minLength: 1` refuses blank text. */
export function normalizeText(request, _response, next) {
  request.body = normalizeValue(request.body, []);
  // The query is read-only in Express 5; this call only refuses unstorable text.
  normalizeValue(request.query, []);
  next();
}
