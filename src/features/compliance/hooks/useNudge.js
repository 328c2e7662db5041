import { useState } from 'react';

import { useNudgeAthletes } from '@/api/taskBatches';
import { useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { describeNudgeFailure } from '../utils/taskTexts';

/**
 * Nudges every open athlete of a task and reports it in a toast. When someone was skipped,
 * `partialResult` holds the NudgeResult instead, for a NudgeResultSheet.
 */
export function useNudge(batchId) {
  const translator = useTranslation();
  const toast = useToast();
  const mutation = useNudgeAthletes(batchId);
  const [partialResult, setPartialResult] = useState(null);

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

  return {
    // Unlike the callbacks of `mutate`, these also run after the coach has left the screen.
    sendNudge: () => mutation.mutateAsync({}).then(reportResult, reportFailure),
    isSending: mutation.isPending,
    partialResult,
    dismissResult: () => setPartialResult(null),
  };
}
