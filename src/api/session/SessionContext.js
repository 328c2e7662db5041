import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/**
 * Returns the services of openSessionServices.js, with:
 * - `startSession(session, { magicSignIn })`, where `session` is the API's Session;
 * - `endSession()`, which removes the token and the cache;
 * - `hasSessionExpired`, true after a 401 ended the previous session;
 * - `magicSignIn`, `{ wasPasswordRevoked }` when a magic link started the session in this app run.
 */
export function useSession() {
  return useContext(SessionContext);
}

export function useHttp() {
  return useSession().http;
}
