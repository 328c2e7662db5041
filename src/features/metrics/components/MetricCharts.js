import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { StyleSheet } from 'react-native';

import { useMetricSummaries } from '@/api/metrics';
import { selectPeriod } from '@/shared/charts';
import {
  AppText,
  Card,
  Column,
  IconAvatar,
  Notice,
  QueryFallback,
  Row,
  SectionHeader,
  SkeletonCard,
  Touchable,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { colors, sizes } from '@/shared/theme';
import { toLocalDate } from '@/shared/utils/time';

import { METRIC_TYPES } from '../utils/metricTypes';
import { MetricChart } from './MetricChart';
import { MetricSource } from './MetricSource';
import { MetricValue } from './MetricValue';

function MetricChartCard({ athleteId, summary: { type, latest, days }, dayCount, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('MetricHistory', { athleteId, type })}
        style={styles.header}
      >
        <Row gap="md">
          <IconAvatar icon={METRIC_TYPES[type].icon} tone="metric" />
          <Column fill>
            <AppText variant="action">{t(`metrics.types.${type}.name`)}</AppText>
            <Row wrap>
              <MetricValue metric={latest} variant="numberMedium" />
              <MetricSource metric={latest} now={now} />
            </Row>
          </Column>
          <ChevronRight size={20} color={colors.foregroundMuted} />
        </Row>
      </Touchable>
      <MetricChart type={type} period={selectPeriod(days, toLocalDate(now), dayCount)} />
    </Card>
  );
}

/** A section with the latest value and the chart of every type that the athlete has data for. */
export function MetricCharts({ athleteId, dayCount }) {
  const { t } = useTranslation();
  const now = useNow();
  const { query, summaries } = useMetricSummaries(athleteId);
  return (
    <>
      <SectionHeader title={t('metrics.healthMetrics')} />
      {!query.data && <QueryFallback query={query} skeleton={<SkeletonCard height={240} />} />}
      {query.data && summaries.length === 0 && (
        <Notice
          icon={HeartPulse}
          title={t('metrics.empty.title')}
          message={t('metrics.empty.chartsMessage')}
        />
      )}
      {summaries.map((summary) => (
        <MetricChartCard
          key={summary.type}
          athleteId={athleteId}
          summary={summary}
          dayCount={dayCount}
          now={now}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
