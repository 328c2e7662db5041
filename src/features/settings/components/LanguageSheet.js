import { ActivityIndicator, View } from 'react-native';

import { useUpdateProfile } from '@/api/profile';
import { AppText, ChoiceRow, ErrorNotice, Sheet } from '@/shared/components';
import { LANGUAGE_NAMES, useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';

/** Unlike OptionSheet, it stays open until the server has stored the choice. */
export function LanguageSheet({ onClose }) {
  const { t, language } = useTranslation();
  const { mutate: updateProfile, isPending, variables, error } = useUpdateProfile();

  function saveLanguage(locale) {
    playSelectionHaptic();
    updateProfile({ locale }, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <AppText color={colors.foregroundSecondary}>{t('settings.languageHint')}</AppText>
      <View role="radiogroup">
        {Object.entries(LANGUAGE_NAMES).map(([locale, name]) => (
          <ChoiceRow
            key={locale}
            role="radio"
            title={name}
            isChecked={locale === language}
            disabled={isPending}
            trailing={
              isPending &&
              variables.locale === locale && <ActivityIndicator aria-hidden color={colors.accent} />
            }
            onPress={() => saveLanguage(locale)}
          />
        ))}
      </View>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
