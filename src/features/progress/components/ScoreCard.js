import { StyleSheet, View } from 'react-native';

import { AppText, Card, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { tones } from '@/shared/theme';

import { getUsualRange, MAX_SCORE } from '../utils/usualRange';
import { PeriodChart } from './PeriodChart';

/** Amber starts at 45 and green at 70. */
const SCORE_TICKS = [0, 45, 70, MAX_SCORE];

function UsualRangeLegend({ range: [min, max] }) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.swatch} />
      <AppText variant="secondary">{t('progress.usualRange', { min, max })}</AppText>
    </Row>
  );
}

export function ScoreCard({ period, baseline }) {
  const { t } = useTranslation();
  const title = t('progress.score');
  const usualRange = getUsualRange(baseline);

  return (
    <Card>
      <Row wrap style={styles.header}>
        <AppText variant="rowTitle" role="heading">
          {title}
        </AppText>
        {usualRange && <UsualRangeLegend range={usualRange} />}
      </Row>
      <PeriodChart
        title={title}
        period={period}
        field="score"
        getTone={({ status }) => status}
        ticks={SCORE_TICKS}
        band={usualRange}
      />
      {!usualRange && <AppText variant="caption">{t('progress.noUsualRange')}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  swatch: { width: 14, height: 10, borderRadius: 3, backgroundColor: tones.accent.border },
});
