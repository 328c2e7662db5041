import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { BaselineBadge } from '@/features/checkIns';
import { describeFlaggedItem, isUsualScore } from '@/features/progress';
import { AppText, Card, Column, Row, ScoreRing, StatusBadge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing } from '@/shared/theme';
import { capitalizeText, joinDetails } from '@/shared/utils/text';

import { useFormatClubDay } from '../hooks/useFormatClubDay';
import { LastCheckIn } from './LastCheckIn';

/** Most real check-ins are amber, so the row also says when a score is normal for the athlete. */
function describeCheckIn(t, { flaggedItem, flaggedValue, score, baseline }) {
  const flaggedText = describeFlaggedItem(t, flaggedItem, flaggedValue);
  if (!isUsualScore(score, baseline)) {
    return flaggedText;
  }
  return capitalizeText(joinDetails(flaggedItem && flaggedText, t('squad.usualScore')));
}

function CheckInDetails({ entry, clubDate }) {
  const { t, formatTime } = useTranslation();
  const formatClubDay = useFormatClubDay(clubDate);
  const { lastCheckInDate, submittedAt, score, baseline, note } = entry;
  const submissionLabel =
    lastCheckInDate < clubDate
      ? capitalizeText(formatClubDay(lastCheckInDate))
      : formatTime(submittedAt);

  return (
    <>
      <Row>
        <AppText variant="secondary" style={styles.fill}>
          {describeCheckIn(t, entry)}
        </AppText>
        <AppText variant="caption">{submissionLabel}</AppText>
      </Row>
      {entry.isBelowBaseline && (
        <Row style={styles.extra}>
          <BaselineBadge score={score} baseline={baseline} />
        </Row>
      )}
      {note && (
        <AppText variant="secondary" numberOfLines={3} style={styles.extra}>
          {t('progress.quote', { note })}
        </AppText>
      )}
    </>
  );
}

export const SquadRow = memo(function SquadRow({ entry, clubDate }) {
  const navigation = useNavigation();
  const { athleteId, displayName, status, score, lastCheckInDate } = entry;

  return (
    <Card
      tone={status === 'red' ? 'red' : 'neutral'}
      testID="squad-row"
      onPress={() => navigation.navigate('AthleteDetail', { athleteId, displayName })}
      style={styles.row}
    >
      <ScoreRing score={score} status={status} />
      <Column fill style={styles.text}>
        <Row>
          <AppText
            variant="rowTitle"
            color={status ? colors.foreground : colors.foregroundSecondary}
            style={styles.fill}
          >
            {displayName}
          </AppText>
          {status && <StatusBadge status={status} />}
        </Row>
        {status ? (
          <CheckInDetails entry={entry} clubDate={clubDate} />
        ) : (
          <LastCheckIn localDate={lastCheckInDate} clubDate={clubDate} />
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  text: { minHeight: 48, justifyContent: 'center', gap: 2 },
  fill: { flex: 1 },
  extra: { marginTop: spacing.xs },
});
