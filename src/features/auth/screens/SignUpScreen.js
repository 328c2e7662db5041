import { useForm } from 'react-hook-form';

import { useSignUp } from '@/api/auth';
import { NavBar, TextButton } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailField } from '../components/EmailField';
import { NameField } from '../components/NameField';
import { NewPasswordField } from '../components/PasswordField';
import { normalizeEmail } from '../utils/email';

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
      navBar={<NavBar />}
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      submitLabel={t('auth.signUp.action')}
      submission={submission}
    >
      <NameField
        form={form}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        form={form}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField form={form} enterKeyHint="go" onSubmitEditing={submission.submit} />
      <TextButton
        label={t('auth.signUp.haveAccount')}
        onPress={() => navigation.navigate('SignIn', { email: form.getValues('email') })}
      />
    </AuthFormScreen>
  );
}
