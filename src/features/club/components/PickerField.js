import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, FieldError, Touchable } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, containerStyles, spacing } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { PickerModal } from './PickerModal';

/** A required form field that picks one of many `options` (`{ value, label, detail? }`). */
export function PickerField({ form, name, icon: Icon, label, hint, searchLabel, options }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: t('errors.fields.REQUIRED') },
  });
  const option = options.find(({ value }) => value === field.value);
  const valueText = option ? joinDetails(option.label, option.detail) : t('club.picker.choose');

  return (
    <View style={styles.field}>
      <AppText variant="action" color={colors.foregroundSecondary} aria-hidden>
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, fieldState.error && styles.invalid]}
      >
        <Icon size={18} color={colors.foregroundMuted} />
        <AppText variant="input" color={!option && colors.foregroundMuted} style={styles.value}>
          {valueText}
        </AppText>
        <ChevronDown size={18} color={colors.foregroundMuted} />
      </Touchable>
      <FieldError message={fieldState.error?.message} />
      {hint && <AppText variant="secondary">{hint}</AppText>}
      {isOpen && (
        <PickerModal
          title={label}
          searchLabel={searchLabel}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    ...containerStyles.input,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  invalid: { borderColor: colors.statusRed },
  value: { flex: 1 },
});
