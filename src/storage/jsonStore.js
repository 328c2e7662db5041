import AsyncStorage from '@react-native-async-storage/async-storage';

/** One JSON value in AsyncStorage. `read` returns `defaultValue` while nothing is stored. */
export function createJsonStore(key, defaultValue) {
  async function readValue() {
    const json = await AsyncStorage.getItem(key);
    return json === null ? defaultValue : JSON.parse(json);
  }

  // Writes run one after another, so that no update is computed from a stale value.
  let lastWrite = Promise.resolve();
  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    read: readValue,
    /** Stores and returns `transform(storedValue)`. */
    update: (transform) =>
      enqueueWrite(async () => {
        const value = transform(await readValue());
        await AsyncStorage.setItem(key, JSON.stringify(value));
        return value;
      }),
    remove: () => enqueueWrite(() => AsyncStorage.removeItem(key)),
  };
}
