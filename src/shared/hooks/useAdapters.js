import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** The device adapters that the entry point passed to App; src/adapters/ documents each. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
