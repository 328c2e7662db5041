import { useController } from 'react-hook-form';

import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { countCharacters } from '@/shared/utils/text';

import { AppText } from './AppText';
import { TextField } from './TextField';

/**
 * A TextField bound to field `name` of a react-hook-form `form`. `validate(text)` returns a message
 * for invalid text. Text past `maxCharacters` is refused and never cut, so nothing typed is lost.
 */
export function FormTextField({
  form,
  name,
  isRequired,
  maxCharacters = Infinity,
  hasCounter,
  validate,
  ...textFieldProps
}) {
  const { t } = useTranslation();

  function findError(text) {
    if (isRequired && text.trim() === '') {
      return t('errors.fields.REQUIRED');
    }
    if (countCharacters(text) > maxCharacters) {
      return t('errors.fields.maxCharacters', { count: maxCharacters });
    }
    return validate?.(text);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { validate: findError } });
  const characterCount = countCharacters(value);

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      trailing={
        hasCounter && (
          <AppText
            variant="caption"
            color={characterCount > maxCharacters ? colors.statusRed : undefined}
          >
            {characterCount}/{maxCharacters}
          </AppText>
        )
      }
      {...textFieldProps}
    />
  );
}
