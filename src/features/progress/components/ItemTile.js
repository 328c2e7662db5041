import { StyleSheet } from 'react-native';

import { getAnswerTone } from '@/features/checkIns';
import { Sparkline } from '@/shared/charts';
import { AppText, Card, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing, tones } from '@/shared/theme';

const RATING_DOMAIN = [1, 5];

export function ItemTile({ item, checkIns, onPress }) {
  const { t } = useTranslation();
  const title = t(`checkIns.items.${item}.short`);
  const points = checkIns.map((checkIn) => ({
    localDate: checkIn.localDate,
    value: checkIn[item],
  }));
  const value = points.at(-1)?.value;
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
      <Sparkline points={points} domain={RATING_DOMAIN} color={color} />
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
