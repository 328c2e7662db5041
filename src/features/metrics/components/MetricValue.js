import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components';

import { useMetricFormat } from '../hooks/useMetricFormat';

/** A big number with its small unit. */
export function MetricValue({ metric: { type, value }, variant = 'numberLarge' }) {
  const { formatAmount, getUnit } = useMetricFormat();
  const unit = getUnit(type);
  return (
    <AppText variant={variant}>
      {formatAmount(type, value)}
      {unit && <AppText variant="secondary" style={styles.unit}>{` ${unit}`}</AppText>}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
});
