import { useForm } from 'react-hook-form';

import { Button, ErrorNotice, FormTextField, Sheet } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

/** Asks for the name of a new or an existing team, and closes once `onSave(name)` resolves. */
export function TeamNameSheet({ title, confirmLabel, initialName = '', onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName } });
  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ name }) => {
    await onSave(name.trim());
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={confirmLabel} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        label={t('club.teams.name')}
        placeholder={t('club.teams.namePlaceholder')}
        isRequired
        maxCharacters={INPUT_LIMITS.name}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
