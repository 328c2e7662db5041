import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_DAY_COUNT, PeriodPicker, selectPeriod, summarizeField } from '@/shared/charts';
import { AppText, Card, Column, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';
import { toLocalDate } from '@/shared/utils/time';

import { useMetricFormat } from '../hooks/useMetricFormat';
import { MetricChart } from './MetricChart';
import { MetricSource } from './MetricSource';
import { MetricValue } from './MetricValue';

function StatisticsRow({ type, days }) {
  const { t } = useTranslation();
  const { formatAmount } = useMetricFormat();
  const statistics = summarizeField(days, 'value');
  return (
    <Row style={styles.statistics}>
      {['min', 'mean', 'max'].map((name) => (
        <Column key={name} fill accessible>
          <AppText variant="numberMedium" align="center">
            {formatAmount(type, statistics[name])}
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
  const period = selectPeriod(days, toLocalDate(now), dayCount);

  return (
    <>
      <Column>
        <MetricValue metric={latest} variant="numberHero" />
        <MetricSource metric={latest} now={now} />
      </Column>
      <PeriodPicker dayCount={dayCount} onChange={setDayCount} />
      <Card>
        <MetricChart type={type} period={period} />
        {period.items.length > 1 && <StatisticsRow type={type} days={period.items} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.borderSubtle },
});
