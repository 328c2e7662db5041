import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useSignIn } from '@/api/auth';
import { Button, TextButton } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { normalizeEmail } from '../utils/email';
import { getNextFieldProps } from '../utils/fieldOrder';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '', password: '' } });
  const submission = useFormSubmit(form, ({ email, password }) =>
    signIn.mutateAsync({ email: normalizeEmail(email), password }),
  );

  function openLinkRequest(purpose) {
    navigation.navigate('RequestLink', { purpose, email: form.getValues('email') });
  }

  return (
    <AuthFormScreen
      title={t('auth.signIn.title')}
      message={t('auth.signIn.message')}
      submitLabel={t('auth.signIn.action')}
      submission={submission}
    >
      <EmailField form={form} {...getNextFieldProps(form, 'password')} />
      <PasswordField form={form} enterKeyHint="go" onSubmitEditing={submission.submit} />
      <TextButton
        label={t('auth.signIn.forgotPassword')}
        onPress={() => openLinkRequest('resetPassword')}
        style={styles.forgotButton}
      />
      <Button
        variant="secondary"
        icon={WandSparkles}
        label={t('auth.signIn.useLink')}
        onPress={() => openLinkRequest('signIn')}
      />
    </AuthFormScreen>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
