import { createJsonStore } from './jsonStore';

/**
 * Loads a JSON value and mirrors it in memory for `useSyncExternalStore`. The mirror changes only
 * after a write succeeded, so a screen never confirms what is not stored.
 */
export async function openObservableStore(key, defaultValue) {
  const store = createJsonStore(key, defaultValue);
  const listeners = new Set();
  let snapshot = await store.read();

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async update(transform) {
      snapshot = await store.update(transform);
      listeners.forEach((listener) => listener());
    },
    remove: store.remove,
  };
}
