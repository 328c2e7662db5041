import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { observeDeviceState } from '../connectivity';
import { SessionContext } from './SessionContext';
import { createSessionManager } from './sessionManager';

/** Renders nothing until storage is read. A change of user remounts `children`. */
export function SessionProvider({ apiUrl, children }) {
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState(null);

  useEffect(() => {
    observeDeviceState();
    const manager = createSessionManager({ apiUrl, onChange: setSession });
    manager.restoreSession().catch(showBoundary);
    return manager.stopCurrentServices;
  }, [apiUrl, showBoundary]);

  return (
    session && (
      <SessionContext key={session.sessionKey} value={session}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    )
  );
}
