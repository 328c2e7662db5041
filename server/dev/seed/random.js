const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: the same `seed` gives the same values on every run. */
export function createRandom(seed) {
  let state = seed;

  function getNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function getHex(digitCount) {
    return Array.from({ length: digitCount }, () => Math.floor(getNumber(0, 16)).toString(16)).join(
      '',
    );
  }

  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    /** A bell-shaped value between `-amplitude` and `amplitude`. */
    getNoise: (amplitude) => getNumber(0, amplitude) - getNumber(0, amplitude),
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))],
    getUuid: () => `${getHex(8)}-${getHex(4)}-4${getHex(3)}-8${getHex(3)}-${getHex(12)}`,
  };
}
