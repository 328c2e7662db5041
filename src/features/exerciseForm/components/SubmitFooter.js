import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { Button, ErrorNotice, FieldError, useToast } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

/** The main button of a form so long that an invalid field can be out of view. */
export function SubmitFooter({ form, label, onSubmit }) {
  const { t, describeError } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (failure) {
      // A form that was closed while the request was pending cannot show the failure.
      if (!navigation.isFocused()) {
        const cause = describeError(failure);
        showError(t('templates.form.submitFailed', { title: values.title.trim(), cause }));
      }
      throw failure;
    }
  }

  const { submit, isSubmitting, error } = useFormSubmit(form, submitValues);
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
