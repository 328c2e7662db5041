import { useFormState } from 'react-hook-form';

import { Button, ErrorNotice, FieldError } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

/** The main button of a form so long that an invalid field can be out of view. */
export function SubmitFooter({ form, label, onSubmit }) {
  const { t } = useTranslation();
  const { submit, isSubmitting, error } = useFormSubmit(form, onSubmit);
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const hasInvalidField = isSubmitted && Object.keys(errors).length > 0;

  return (
    <>
      {hasInvalidField ? (
        <FieldError message={t('templates.form.checkFields')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button label={label} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
