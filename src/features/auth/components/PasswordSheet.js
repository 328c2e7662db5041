import { useForm } from 'react-hook-form';

import { useRequestMagicLink, useSetPassword } from '@/api/auth';
import { useProfile } from '@/api/profile';
import { AppText, Button, ErrorNotice, Sheet, TextButton, useToast } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { getNextFieldProps } from '../utils/fieldOrder';
import { NewPasswordField, PasswordField } from './PasswordField';

function ForgotPasswordButton({ onSent }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { email } = useProfile();
  const linkRequest = useRequestMagicLink();

  function confirmSent() {
    toast.showSuccess(t('auth.password.linkSent', { email }));
    onSent();
  }

  return (
    <>
      <TextButton
        label={t('auth.password.forgot')}
        isLoading={linkRequest.isPending}
        onPress={() => linkRequest.mutate({ email }, { onSuccess: confirmSent })}
      />
      <ErrorNotice error={linkRequest.error} />
    </>
  );
}

/** Sets or changes the password. `onSaved` follows a successful save, before `onClose`. */
export function PasswordSheet({ onSaved, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { hasPassword, isCurrentPasswordRequired } = useProfile();
  const setPassword = useSetPassword();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    await setPassword.mutateAsync(values);
    toast.showSuccess(t('auth.password.saved'));
    onSaved?.();
    onClose();
  });

  return (
    <Sheet
      title={t(hasPassword ? 'auth.password.changeTitle' : 'auth.password.setTitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('auth.password.save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <AppText color={colors.foregroundSecondary}>{t('auth.password.message')}</AppText>
      {isCurrentPasswordRequired && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('auth.password.current')}
          {...getNextFieldProps(form, 'password')}
        />
      )}
      <NewPasswordField
        form={form}
        label={t('auth.password.new')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {isCurrentPasswordRequired && <ForgotPasswordButton onSent={onClose} />}
    </Sheet>
  );
}
