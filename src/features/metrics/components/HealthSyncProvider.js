import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { useUploadReadings } from '@/api/metrics';
import { useProfile } from '@/api/profile';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useOnForeground } from '@/shared/hooks/useOnForeground';

import { useHealthLink } from '../hooks/useHealthLink';
import { HealthSyncContext } from '../hooks/useHealthSync';
import { getConnectionStatus, syncMetricTypes } from '../utils/healthSync';

/**
 * Syncs the HealthSource on mount, foreground, reconnect and `syncNow`. A new run aborts the
 * previous one and resumes from its cursors; unmounting, as on sign-out, aborts it too.
 */
export function HealthSyncProvider({ children }) {
  const { healthSource } = useAdapters();
  const { healthSyncEnabled: isSyncEnabled } = useProfile();
  const isOnline = useIsOnline();
  const uploadReadings = useUploadReadings();
  const { isLinked, cursors, saveCursors } = useHealthLink();
  const [state, setState] = useState({ access: null, isSyncing: false, failures: [] });
  const [requestCount, syncNow] = useReducer((count) => count + 1, 0);
  const canUpload = isLinked && isSyncEnabled && isOnline;

  const runSync = useEffectEvent(async (signal) => {
    function updateState(changes) {
      if (!signal.aborted) {
        setState((previous) => ({ ...previous, ...changes }));
      }
    }

    try {
      // The user can change the permissions in Health Connect at any time.
      const access = await healthSource.getAccess();
      const types = canUpload ? access.grantedTypes : [];
      updateState({ access, isSyncing: types.length > 0, failures: [] });
      const failures = await syncMetricTypes({
        types,
        cursors,
        healthSource,
        uploadReadings,
        saveCursors,
        signal,
      });
      updateState({ isSyncing: false, failures });
    } catch (error) {
      updateState({ isSyncing: false, failures: [{ error }] });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (healthSource.isSupported) {
      runSync(controller.signal);
    }
    return () => controller.abort();
  }, [healthSource, canUpload, requestCount]);

  useOnForeground(syncNow);

  const { access, isSyncing, failures } = state;
  const healthSync = {
    syncNow,
    status: getConnectionStatus({ access, isLinked, isSyncEnabled }),
    grantedTypes: access?.grantedTypes ?? [],
    isSyncing,
    lastSyncedAt: Object.values(cursors).sort().at(-1),
    failures,
  };
  return <HealthSyncContext value={healthSync}>{children}</HealthSyncContext>;
}
