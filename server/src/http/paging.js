import { createFieldError } from './errors.js';

const UUID_PATTERN = /^[0-9a-f]{8}-([0-9a-f]{4}-){3}[0-9a-f]{12}$/;

/** The value types that a cursor can hold, for `decodeCursor`. */
export const cursorTypes = {
  uuid: (value) => typeof value === 'string' && UUID_PATTERN.test(value),
  timestamp: (value) => /^[12]\d{3}-/.test(value) && new Date(value).toJSON() === value,
  text: (value) => typeof value === 'string' && !value.includes('\0'),
  boolean: (value) => typeof value === 'boolean',
};

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw createFieldError('cursor', 'INVALID');
  }
}

/** Returns the sort key that `cursor` holds, one value per entry of `types`; nulls without a cursor. */
export function decodeCursor(cursor, types) {
  if (cursor === undefined) {
    return types.map(() => null);
  }
  const values = parseCursor(cursor);
  if (!Array.isArray(values) || !types.every((isValid, index) => isValid(values[index]))) {
    throw createFieldError('cursor', 'INVALID');
  }
  return values.slice(0, types.length);
}

/** `rows` come from a query with `LIMIT limit + 1`; the extra row proves that a next page exists. */
export function createPage(rows, limit, getSortKey) {
  if (rows.length <= limit) {
    return { items: rows };
  }
  const items = rows.slice(0, limit);
  const sortKey = JSON.stringify(getSortKey(items.at(-1)));
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}
