import fc from 'fast-check';

const SEED = 20_270_308;
const RANDOM_VALUE_COUNT = 8;

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const MALFORMED_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; DROP TABLE users; --",
  '%_\\',
  '__proto__',
  'a'.repeat(3000),
  NIL_UUID,
  `urn:uuid:${NIL_UUID}`,
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2027-02-30T10:00:00Z',
  '2026-12-31T23:59:60Z',
  '2027-03-08T24:00:00Z',
  '2027-03-08T09:00:00+99:99',
  '1900-01-01T00:00:00Z',
  '2099-12-31T23:59:59Z',
  '+05:30',
  'Mars/Olympus',
  'https://[',
  encodeCursor(['2027-13-01T00:00:00.000Z', NIL_UUID]),
  encodeCursor([['2027-03-08T09:00:00.000Z'], {}, null]),
  encodeCursor(['pending', '\ud800', NIL_UUID]),
];

const WRONG_TYPES = [
  null,
  true,
  -1,
  0,
  0.5,
  2 ** 31,
  1e308,
  1e-320,
  {},
  [],
  [null],
  [[]],
  ['a\0b'],
];

export const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  ...WRONG_TYPES,
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: SEED, numRuns: RANDOM_VALUE_COUNT }),
];

/** Percent-encoded, with sequences that do not decode. */
export const MALFORMED_URL_VALUES = [
  ...MALFORMED_VALUES.map((value) =>
    encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value)),
  ),
  '%',
  '%ED%A0%80',
];
