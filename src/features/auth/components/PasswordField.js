import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormTextField, IconButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

const { passwordMin, passwordMax } = INPUT_LIMITS;

export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('auth.fields.password')}
      icon={Lock}
      isRequired
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'auth.fields.hidePassword' : 'auth.fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation();

  // Unlike other text, a password is not trimmed, so its outer spaces count.
  function findLengthError(password) {
    const characterCount = Array.from(password).length;
    if (characterCount < passwordMin) {
      return t('auth.fields.passwordTooShort', { count: passwordMin });
    }
    return characterCount > passwordMax
      ? t('errors.fields.maxCharacters', { count: passwordMax })
      : undefined;
  }

  return (
    <PasswordField
      hint={t('auth.fields.passwordHint', { count: passwordMin })}
      validate={findLengthError}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -spacing.md, backgroundColor: colors.transparent },
});
