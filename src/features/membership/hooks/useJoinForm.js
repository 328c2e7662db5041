import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useJoinClub } from '@/api/clubs';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { playErrorHaptic, playSuccessHaptic } from '@/shared/utils/haptics';

import { normalizeJoinCode } from '../utils/joinCode';
import { useJoinLockout } from './useJoinLockout';

/** `linkedCode` comes from a join link; a later link replaces what the field holds. */
export function useJoinForm(linkedCode) {
  const { describeError } = useTranslation();
  const form = useForm({ defaultValues: { code: '', role: 'athlete' } });
  const joinClub = useJoinClub();
  const lockout = useJoinLockout();

  useEffect(() => {
    if (linkedCode) {
      form.setValue('code', normalizeJoinCode(linkedCode), { shouldValidate: true });
    }
  }, [form, linkedCode]);

  async function sendRequest({ code, role }) {
    try {
      await joinClub.mutateAsync({ code: normalizeJoinCode(code), role });
      playSuccessHaptic();
    } catch (error) {
      if (error.code === 'JOIN_CODE_NOT_FOUND') {
        form.setError('code', { message: describeError(error) });
      } else if (error.code === 'JOIN_LOCKED') {
        await lockout.startLockout(error.retryAfterSec);
      } else {
        throw error;
      }
      playErrorHaptic();
    }
  }

  return { form, lockout, ...useFormSubmit(form, sendRequest) };
}
