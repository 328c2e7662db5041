import { useRef, useState } from 'react';

import { useNudgeAthletes } from '@/api/taskBatches';
import { useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { describeNudgeFailure } from '../utils/taskTexts';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Nudges every open athlete of a task and reports it in a toast. When someone was skipped,
 * `partialResult` holds the NudgeResult instead, for a NudgeResultSheet.
 */
export function useNudge(batchId) {
  const translator = useTranslation();
  const toast = useToast();
  const mutation = useNudgeAthletes(batchId);
  const [partialResult, setPartialResult] = useState(null);
  const lastTapTimeRef = useRef(0);

  function reportResult(result) {
    if (result.skipped.length > 0) {
      setPartialResult(result);
    } else {
      toast.showSuccess(translator.t('compliance.nudge.sent', { count: result.sentCount }));
    }
  }

  function reportFailure(error) {
    toast.showError(describeNudgeFailure(error, translator));
  }

  function sendNudge() {
    // A second request would hit the cooldown of the first and report that no nudge was sent.
    if (Date.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastTapTimeRef.current = Date.now();
    // Unlike the callbacks of `mutate`, these also run after the coach has left the screen.
    mutation.mutateAsync({}).then(reportResult, reportFailure);
  }

  return {
    sendNudge,
    isSending: mutation.isPending,
    partialResult,
    dismissResult: () => setPartialResult(null),
  };
}
