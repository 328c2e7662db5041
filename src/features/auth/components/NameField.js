import User from 'lucide-react-native/icons/user';

import { FormTextField } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

export function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('auth.fields.name')}
      hint={t('auth.fields.nameHint')}
      icon={User}
      isRequired
      maxCharacters={INPUT_LIMITS.name}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
