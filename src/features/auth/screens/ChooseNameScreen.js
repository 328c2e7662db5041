import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { TextButton } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { NameField } from '../components/NameField';
import { SignOutSheet } from '../components/SignOutSheet';
import { Wordmark } from '../components/Wordmark';

/** For an account that a magic link created, which has no name yet. */
export function ChooseNameScreen() {
  const { t } = useTranslation();
  const { email } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const form = useForm({ defaultValues: { displayName: '' } });
  const submission = useFormSubmit(form, ({ displayName }) =>
    updateProfile.mutateAsync({ displayName: displayName.trim() }),
  );

  return (
    <AuthFormScreen
      navBar={<Wordmark style={styles.wordmark} />}
      title={t('auth.chooseName.title')}
      message={t('auth.chooseName.message', { email })}
      submitLabel={t('auth.chooseName.continue')}
      submission={submission}
    >
      <NameField form={form} enterKeyHint="done" onSubmitEditing={submission.submit} />
      <TextButton
        label={t('auth.chooseName.otherAccount')}
        onPress={() => setIsSignOutOpen(true)}
      />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </AuthFormScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xl },
});
