/**
 * Loads the library on first use, so that iOS never evaluates it. Without its native module it still
 * loads, and each call throws.
 */
export function loadHealthConnect() {
  return require('react-native-health-connect');
}
