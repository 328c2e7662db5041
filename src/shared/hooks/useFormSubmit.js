import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useToast } from '@/shared/components/Toast';
import { useTranslation } from '@/shared/i18n';
import { playErrorHaptic } from '@/shared/utils/haptics';

/**
 * Submits a react-hook-form `form` through `saveValues(values)`. When that rejects, the form keeps
 * its values: the server's `fieldErrors` go under their fields, and any other failure is `error`.
 * A form that was closed in the meantime reports its failure in a toast.
 */
export function useFormSubmit(form, saveValues) {
  const { t, describeError } = useTranslation();
  const { showError } = useToast();
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showFailure(failure) {
    if (!isMountedRef.current) {
      showError(t('errors.closedForm', { cause: describeError(failure) }));
      return;
    }
    playErrorHaptic();
    const fieldErrors = Object.entries(failure.fieldErrors ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    for (const [name, reason] of fieldErrors) {
      const message = t(`errors.fields.${reason}`, { defaultValue: t('errors.fields.INVALID') });
      form.setError(name, { message }, { shouldFocus: true });
    }
    setError(fieldErrors.length > 0 ? null : failure);
  }

  async function submitValues(values) {
    setError(null);
    try {
      await saveValues(values);
    } catch (failure) {
      showFailure(failure);
    }
  }

  // The keyboard's return key stays active while the button shows its spinner.
  const submit = () => !isSubmitting && form.handleSubmit(submitValues, playErrorHaptic)();
  return { submit, isSubmitting, error };
}
