import { useEffect, useRef } from 'react';

import { useToast } from '@/shared/components';

/**
 * Reports the outcome of a write that started in a sheet. An open sheet shows a failure itself, so
 * `reportFailure` shows a toast only when the sheet was dismissed before the response.
 */
export function useSheetFeedback(closeSheet) {
  const toast = useToast();
  const isOpenRef = useRef(false);

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  return {
    reportSuccess(message) {
      if (isOpenRef.current) {
        closeSheet();
      }
      toast.showSuccess(message);
    },
    reportFailure(message) {
      if (!isOpenRef.current) {
        toast.showError(message);
      }
    },
  };
}
