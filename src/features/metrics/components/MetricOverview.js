import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Row, SegmentedControl } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';

import { useMetricFormat } from '../hooks/useMetricFormat';
import { calculateStatistics, selectPeriod } from '../utils/metricDays';
import { MetricChart } from './MetricChart';
import { MetricSource } from './MetricSource';
import { MetricValue } from './MetricValue';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

function StatisticsRow({ type, points }) {
  const { t } = useTranslation();
  const { formatAmount } = useMetricFormat();
  return (
    <Row style={styles.statistics}>
      {Object.entries(calculateStatistics(points)).map(([name, value]) => (
        <Column key={name} fill accessible>
          <AppText variant="numberMedium" align="center">
            {formatAmount(type, value)}
          </AppText>
          <AppText variant="caption" align="center">
            {t(`metrics.history.${name}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** The latest value of a MetricSummary, and its chart and statistics over a chosen period. */
export function MetricOverview({ summary: { type, latest, days }, now }) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const period = selectPeriod(days, dayCount, now);
  const options = DAY_COUNTS.map((count) => ({
    value: count,
    label: t('metrics.history.period', { dayCount: count }),
  }));

  return (
    <>
      <Column>
        <MetricValue metric={latest} variant="numberHero" />
        <MetricSource metric={latest} now={now} />
      </Column>
      <SegmentedControl options={options} value={dayCount} onChange={setDayCount} />
      <Card>
        <MetricChart type={type} period={period} />
        {period.points.length > 1 && <StatisticsRow type={type} points={period.points} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.borderSubtle },
});
