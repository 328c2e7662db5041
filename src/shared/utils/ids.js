import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no global `crypto`, so uuid gets its random bytes from expo-crypto. */
export function generateId() {
  return v4({ random: getRandomBytes(16) });
}
