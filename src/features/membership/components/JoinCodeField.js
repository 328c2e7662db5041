import { StyleSheet } from 'react-native';

import { FormTextField } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { textStyles } from '@/shared/theme';

import { extractLinkedCode, JOIN_CODE_LENGTH, normalizeJoinCode } from '../utils/joinCode';

export function JoinCodeField({ form }) {
  const { t } = useTranslation();

  // A code of the wrong length is not sent, so that it does not count towards the lockout.
  function findLengthError(text) {
    return normalizeJoinCode(text).length === JOIN_CODE_LENGTH
      ? undefined
      : t('membership.join.wrongLength', { length: JOIN_CODE_LENGTH });
  }

  function changeCode(text) {
    form.clearErrors('code');
    form.setValue('code', extractLinkedCode(text));
  }

  return (
    <FormTextField
      form={form}
      name="code"
      label={t('membership.join.code')}
      hint={t('membership.join.codeHint')}
      placeholder={'•'.repeat(JOIN_CODE_LENGTH)}
      validate={findLengthError}
      onChangeText={changeCode}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      inputStyle={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { ...textStyles.numberLarge, minHeight: 64, letterSpacing: 4, textAlign: 'center' },
});
