import { StyleSheet, View } from 'react-native';

import { CHECK_IN_ITEMS, getAnswerTone } from '@/features/checkIns';
import { PendingSyncBadge } from '@/features/sync';
import { AppText, Column, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing, tones } from '@/shared/theme';

import { EditCheckInButton } from './EditCheckInButton';

function AnswerTile({ item, value }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`checkIns.items.${item}.title`)}: ${t(`checkIns.items.${item}.ratings.${value}`)}`}
      style={styles.tile}
    >
      <AppText variant="numberMedium" color={tones[getAnswerTone(item, value)].color}>
        {value}
        <AppText variant="caption">/5</AppText>
      </AppText>
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {t(`checkIns.items.${item}.short`)}
      </AppText>
    </View>
  );
}

/** An unsent check-in shows its answers, since only the server computes a score. */
export function PendingCheckIn({ checkIn, onEdit }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Row wrap style={styles.header}>
        <PendingSyncBadge />
        <EditCheckInButton onPress={onEdit} />
      </Row>
      <Column gap="xs">
        <AppText variant="subheading">{t('today.pending.title')}</AppText>
        <AppText variant="secondary">{t('today.pending.message')}</AppText>
      </Column>
      <Row wrap style={styles.tiles}>
        {CHECK_IN_ITEMS.map((item) => (
          <AnswerTile key={item} item={item} value={checkIn[item]} />
        ))}
      </Row>
      {checkIn.note && <AppText variant="secondary">{checkIn.note}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  tiles: { gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.backgroundRaised,
  },
});
