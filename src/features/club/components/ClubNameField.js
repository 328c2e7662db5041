import Shield from 'lucide-react-native/icons/shield';

import { FormTextField } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

export function ClubNameField({ form }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name="name"
      label={t('club.fields.name')}
      icon={Shield}
      isRequired
      maxCharacters={INPUT_LIMITS.name}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
