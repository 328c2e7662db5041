import { createJsonStore } from '@/storage/jsonStore';
import { storageKeys } from '@/storage/storageKeys';

import { openSessionServices, openSignedOutServices } from './openSessionServices';

/** Switches between users. `onChange` receives the value of SessionContext after each switch. */
export function createSessionManager({ apiUrl, onChange }) {
  const sessionStore = createJsonStore(storageKeys.session, null);
  let currentServices = null;
  let stopServices = null;
  let switchCount = 0;

  function stopCurrentServices() {
    stopServices?.();
    stopServices = null;
  }

  /** `details` say how the session came about; see SessionContext.js. */
  function switchServices(services, details) {
    stopCurrentServices();
    // Clean-up effects tell a sign-out from a closing app by the profile being gone.
    currentServices?.queryClient.clear();
    currentServices = services;
    stopServices = services.startServices?.();
    switchCount += 1;
    onChange({
      ...services,
      ...details,
      sessionKey: switchCount,
      startSession,
      endSession: () => endSession(services),
    });
  }

  async function openSession(session, details) {
    const services = await openSessionServices({
      apiUrl,
      session,
      onUnauthenticated: () => endSession(services, { hasSessionExpired: true }),
    });
    switchServices(services, details);
  }

  async function startSession({ token, user }, details) {
    // A magic link can replace the session of a signed-in user.
    stopCurrentServices();
    await currentServices.removeStoredCache?.();
    await openSession(await sessionStore.update(() => ({ token, userId: user.id })), details);
  }

  async function endSession(services, details) {
    // A late 401 for a session that was stopped must not end the one that follows it.
    const isRunning = services === currentServices && stopServices !== null;
    if (isRunning) {
      switchServices(openSignedOutServices({ apiUrl }), details);
      await Promise.all([sessionStore.remove(), services.removeStoredCache()]);
    }
  }

  async function restoreSession() {
    const session = await sessionStore.read();
    if (session) {
      await openSession(session);
    } else {
      switchServices(openSignedOutServices({ apiUrl }));
    }
  }

  return { restoreSession, stopCurrentServices };
}
