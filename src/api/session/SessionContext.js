import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/**
 * Returns the services of openSessionServices.js, with:
 * - `startSession({ token, user })`, which takes the API's Session;
 * - `endSession({ eraseUserData })`, which clears the token and the cache. With `eraseUserData` it
 *   also removes the user's unsent operations and preferences;
 * - `hasSessionExpired`, true after a 401 ended the previous session.
 */
export function useSession() {
  return useContext(SessionContext);
}

export function useHttp() {
  return useSession().http;
}
