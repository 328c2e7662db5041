import Trophy from 'lucide-react-native/icons/trophy';
import { useForm } from 'react-hook-form';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { NameField } from '@/features/auth';
import { Button, ErrorNotice, FormTextField, Sheet, useToast } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

/** Edits name and sport. `focusedField` is displayName or sport. */
export function DetailsSheet({ focusedField, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    defaultValues: { displayName: profile.displayName, sport: profile.sport ?? '' },
  });
  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ displayName, sport }) => {
    await updateProfile.mutateAsync({
      displayName: displayName.trim(),
      sport: sport.trim() || null,
    });
    toast.showSuccess(t('settings.details.saved'));
    onClose();
  });

  return (
    <Sheet
      title={t('settings.details.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <NameField
        form={form}
        autoFocus={focusedField === 'displayName'}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FormTextField
        form={form}
        name="sport"
        label={t('settings.details.sport')}
        placeholder={t('settings.details.sportPlaceholder')}
        icon={Trophy}
        maxCharacters={INPUT_LIMITS.name}
        autoFocus={focusedField === 'sport'}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
