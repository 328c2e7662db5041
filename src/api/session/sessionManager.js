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

  function switchServices(services, { hasSessionExpired = false } = {}) {
    stopCurrentServices();
    currentServices = services;
    stopServices = services.startServices?.();
    switchCount += 1;
    onChange({ ...services, sessionKey: switchCount, hasSessionExpired, startSession, endSession });
  }

  async function openSession(session) {
    const services = await openSessionServices({
      apiUrl,
      session,
      // A late 401 for an earlier session must not end the current one.
      onUnauthenticated: () =>
        services === currentServices && endSession({ hasSessionExpired: true }),
    });
    switchServices(services);
  }

  async function startSession({ token, user }) {
    await openSession(await sessionStore.update(() => ({ token, userId: user.id })));
  }

  async function endSession({ eraseUserData, hasSessionExpired } = {}) {
    const endedServices = currentServices;
    if (!endedServices.userId) {
      return;
    }
    switchServices(openSignedOutServices({ apiUrl }), { hasSessionExpired });
    await Promise.all([
      sessionStore.remove(),
      endedServices.clearCache(),
      eraseUserData && endedServices.eraseUserData(),
    ]);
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
