import { StyleSheet } from 'react-native';

import { getAnswerTone } from '@/features/checkIns';
import { getMovingAverages, Sparkline } from '@/shared/charts';
import { AppText, Card, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing, tones } from '@/shared/theme';

const RATING_DOMAIN = [1, 5];
const MAX_UNSMOOTHED_COUNT = 30;
const SMOOTHING_WINDOW_SIZE = 7;

/** More daily ratings than a tile can resolve hide the trend, so they are smoothed. */
function buildPoints(checkIns, item) {
  const ratings = checkIns.map((checkIn) => checkIn[item]);
  const values =
    ratings.length > MAX_UNSMOOTHED_COUNT
      ? getMovingAverages(ratings, SMOOTHING_WINDOW_SIZE)
      : ratings;
  return checkIns.map(({ localDate }, index) => ({ localDate, value: values[index] }));
}

export function ItemTile({ item, checkIns, onPress }) {
  const { t } = useTranslation();
  const title = t(`checkIns.items.${item}.short`);
  const value = checkIns.at(-1)?.[item];
  const color = value ? tones[getAnswerTone(item, value)].color : colors.foregroundMuted;

  return (
    <Card
      aria-label={value ? t('progress.tileLabel', { title, value }) : title}
      onPress={onPress}
      style={styles.tile}
    >
      <Row gap="xs">
        <AppText variant="secondary" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="numberSmall">{value ? t('progress.rating', { value }) : '–'}</AppText>
      </Row>
      <Sparkline points={buildPoints(checkIns, item)} domain={RATING_DOMAIN} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  title: { flex: 1 },
});
