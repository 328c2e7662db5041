import { useForm } from 'react-hook-form';

import { useSignUp } from '@/api/auth';
import { TextButton } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailField } from '../components/EmailField';
import { NameField } from '../components/NameField';
import { NewPasswordField } from '../components/PasswordField';
import { normalizeEmail } from '../utils/email';
import { getNextFieldProps } from '../utils/fieldOrder';

export function SignUpScreen({ navigation }) {
  const { t, language } = useTranslation();
  const signUp = useSignUp();
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } });
  const submission = useFormSubmit(form, ({ displayName, email, password }) =>
    signUp.mutateAsync({
      displayName: displayName.trim(),
      email: normalizeEmail(email),
      password,
      locale: language,
    }),
  );

  return (
    <AuthFormScreen
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      submitLabel={t('auth.signUp.action')}
      submission={submission}
    >
      <NameField form={form} {...getNextFieldProps(form, 'email')} />
      <EmailField form={form} {...getNextFieldProps(form, 'password')} />
      <NewPasswordField form={form} enterKeyHint="go" onSubmitEditing={submission.submit} />
      <TextButton
        label={t('auth.signUp.haveAccount')}
        onPress={() => navigation.navigate('SignIn', { email: form.getValues('email') })}
      />
    </AuthFormScreen>
  );
}
