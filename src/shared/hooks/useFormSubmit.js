import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useTranslation } from '@/shared/i18n';
import { playErrorHaptic } from '@/shared/utils/haptics';

/**
 * Submits a react-hook-form `form` through `saveValues(values)`. When that rejects, the form keeps
 * its values: the server's `fieldErrors` go under their fields, and any other failure is `error`.
 */
export function useFormSubmit(form, saveValues) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState(null);

  function showFailure(failure) {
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

  const submit = form.handleSubmit(async (values) => {
    setError(null);
    try {
      await saveValues(values);
    } catch (failure) {
      showFailure(failure);
    }
  }, playErrorHaptic);

  return { submit, isSubmitting, error };
}
