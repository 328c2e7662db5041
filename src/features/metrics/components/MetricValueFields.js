import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, FormTextField, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { textStyles } from '@/shared/theme';

import { useMetricFormat } from '../hooks/useMetricFormat';
import { findValueError, isValidMinutes } from '../utils/metricInput';
import { METRIC_TYPES, SLEEP_TYPE } from '../utils/metricTypes';

/** The fields `hours` and `minutes` of `form` for sleep; else `value` with the unit of `type`. */
export function MetricValueFields({ form, type, onSubmit }) {
  const { t } = useTranslation();
  const { getUnit, getRangeTexts } = useMetricFormat();
  const range = getRangeTexts(type);
  const minutes = useWatch({ control: form.control, name: 'minutes' });

  // The error of `hours` is about the sum of both fields.
  useEffect(() => form.clearErrors('hours'), [form, minutes]);

  function validateValue() {
    const errorKey = findValueError(type, form.getValues());
    return errorKey && t(`metrics.errors.${errorKey}`, range);
  }

  if (type !== SLEEP_TYPE) {
    return (
      <FormTextField
        inputStyle={styles.input}
        form={form}
        name="value"
        label={t('metrics.form.value')}
        hint={t('metrics.form.range', range)}
        inputMode={METRIC_TYPES[type].hasDecimals ? 'decimal' : 'numeric'}
        trailing={<AppText variant="secondary">{getUnit(type)}</AppText>}
        validate={validateValue}
        onSubmitEditing={onSubmit}
      />
    );
  }

  return (
    <Row gap="md" style={styles.row}>
      <FormTextField
        inputStyle={styles.input}
        form={form}
        name="hours"
        label={t('metrics.form.hours')}
        hint={t('metrics.form.range', range)}
        inputMode="numeric"
        validate={() => (isValidMinutes(form.getValues('minutes')) ? validateValue() : undefined)}
        onSubmitEditing={() => form.setFocus('minutes')}
        style={styles.field}
      />
      <FormTextField
        inputStyle={styles.input}
        form={form}
        name="minutes"
        label={t('metrics.form.minutes')}
        inputMode="numeric"
        validate={(text) => (isValidMinutes(text) ? undefined : t('metrics.errors.minutes'))}
        onSubmitEditing={onSubmit}
        style={styles.field}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
  // A line height would push the text of a one-line input off centre on iOS.
  input: { ...textStyles.numberHero, lineHeight: undefined },
});
