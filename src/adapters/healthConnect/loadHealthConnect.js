/** Loads the library on first use, because importing it throws where its native module is absent. */
export function loadHealthConnect() {
  return require('react-native-health-connect');
}
