import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, Chip, Column, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii } from '@/shared/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';

const EFFORTS = [1, 2, 3, 4, 5];

/** The `effort` field of `form`. It is optional, so a second tap on the chosen value clears it. */
export function EffortPicker({ form }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'effort' });
  const describeEffort = (effort) => t(`tasks.effort.levels.${effort}`);

  function toggleEffort(effort) {
    playSelectionHaptic();
    field.onChange(effort === field.value ? null : effort);
  }

  return (
    <Column gap="sm">
      <Row aria-hidden wrap style={styles.spread}>
        <AppText variant="action" color={colors.foregroundSecondary}>
          {t('tasks.effort.label')}
        </AppText>
        {field.value && (
          <AppText variant="action" color={colors.accent}>
            {describeEffort(field.value)}
          </AppText>
        )}
      </Row>
      <Row role="radiogroup" aria-label={t('tasks.effort.label')}>
        {EFFORTS.map((effort) => (
          <Chip
            key={effort}
            label={effort}
            aria-label={t('tasks.effort.option', { effort, level: describeEffort(effort) })}
            isSelected={effort === field.value}
            onPress={() => toggleEffort(effort)}
            style={styles.option}
          />
        ))}
      </Row>
      <Row aria-hidden style={styles.spread}>
        <AppText variant="caption">{describeEffort(EFFORTS[0])}</AppText>
        <AppText variant="caption">{describeEffort(EFFORTS.at(-1))}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  option: { flex: 1, minHeight: 48, paddingHorizontal: 0, borderRadius: radii.input },
});
