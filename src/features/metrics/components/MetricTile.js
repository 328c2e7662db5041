import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/api/session/SessionContext';
import { Sparkline } from '@/shared/charts';
import { AppText, Card, Row, SkeletonCard } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';

import { METRIC_TYPE_KEYS, METRIC_TYPES } from '../utils/metricTypes';
import { MetricSource } from './MetricSource';
import { MetricValue } from './MetricValue';

const SKELETON_HEIGHT = 132;

/** Two tiles a row; an odd last tile takes the whole row. */
export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

export function TileGridSkeleton() {
  return (
    <TileGrid>
      {METRIC_TYPE_KEYS.map((type) => (
        <SkeletonCard key={type} height={SKELETON_HEIGHT} style={styles.cell} />
      ))}
    </TileGrid>
  );
}

function TileCard({ type, onPress, children }) {
  const { t } = useTranslation();
  const Icon = METRIC_TYPES[type].icon;
  return (
    <Card onPress={onPress} style={[styles.cell, styles.tile]}>
      <Row>
        <Icon size={16} color={colors.chartMetric} />
        <AppText variant="secondary" style={styles.title}>
          {t(`metrics.types.${type}.short`)}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

/** The user's latest `metric` of one type, with an optional trend. It opens the history. */
export function MetricTile({ metric, trendPoints, now }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { type } = metric;
  return (
    <TileCard
      type={type}
      onPress={() => navigation.navigate('MetricHistory', { athleteId: userId, type })}
    >
      <MetricValue metric={metric} />
      {trendPoints && <Sparkline points={trendPoints} color={colors.chartMetric} />}
      <View style={styles.footer}>
        <MetricSource metric={metric} now={now} />
      </View>
    </TileCard>
  );
}

export function EmptyMetricTile({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TileCard type={type} onPress={() => navigation.navigate('AddMetric', { type })}>
      <AppText variant="numberLarge" color={colors.foregroundMuted} aria-hidden>
        –
      </AppText>
      <AppText variant="badge" color={colors.accent} style={styles.footer}>
        {t('metrics.addValue')}
      </AppText>
    </TileCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: { padding: 14, gap: spacing.xs },
  title: { flex: 1 },
  footer: { marginTop: 'auto' },
});
