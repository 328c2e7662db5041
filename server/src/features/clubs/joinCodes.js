import { randomInt } from 'node:crypto';

import { isJoinCodeTaken } from './queries.js';

// Without 0, O, 1, I and L, which are easily confused.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

export async function generateJoinCode(db) {
  const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    '',
  );
  return (await isJoinCodeTaken(db, code)) ? generateJoinCode(db) : code;
}

/** Accepts a code in any case, with spaces and hyphens, or a pasted join link. */
export function normalizeJoinCode(input) {
  const code = input.match(/\/join\/(\w+)/i)?.[1] ?? input;
  return code.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
}
