import { useForm } from 'react-hook-form';

import { useRequestMagicLink } from '@/api/auth';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

import { AuthFormScreen } from '../components/AuthFormScreen';
import { EmailField } from '../components/EmailField';
import { normalizeEmail } from '../utils/email';

/** `purpose` is signIn or resetPassword. It selects the text; the link is the same. */
export function RequestLinkScreen({ navigation, route }) {
  const { purpose, email: initialEmail = '' } = route.params;
  const { t, language } = useTranslation();
  const linkRequest = useRequestMagicLink();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submission = useFormSubmit(form, async (values) => {
    const email = normalizeEmail(values.email);
    await linkRequest.mutateAsync({ email, locale: language });
    navigation.navigate('CheckInbox', { email });
  });

  return (
    <AuthFormScreen
      title={t(`auth.requestLink.${purpose}.title`)}
      message={t(`auth.requestLink.${purpose}.message`)}
      submitLabel={t('auth.requestLink.send')}
      submission={submission}
    >
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={submission.submit} />
    </AuthFormScreen>
  );
}
