import Mail from 'lucide-react-native/icons/mail';

import { FormTextField } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { isValidEmail } from '../utils/email';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.fields.email')}
      icon={Mail}
      isRequired
      validate={(text) => (isValidEmail(text) ? undefined : t('auth.fields.invalidEmail'))}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
