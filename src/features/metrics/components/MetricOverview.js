import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_DAY_COUNT, PeriodPicker } from '@/shared/charts';
import { AppText, Card, Column, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';

import { useMetricFormat } from '../hooks/useMetricFormat';
import { calculateStatistics, selectPeriod } from '../utils/metricDays';
import { MetricChart } from './MetricChart';
import { MetricSource } from './MetricSource';
import { MetricValue } from './MetricValue';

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
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const period = selectPeriod(days, dayCount, now);

  return (
    <>
      <Column>
        <MetricValue metric={latest} variant="numberHero" />
        <MetricSource metric={latest} now={now} />
      </Column>
      <PeriodPicker dayCount={dayCount} onChange={setDayCount} />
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
