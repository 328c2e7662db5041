import { View } from 'react-native';

import { compareWithBaseline } from '@/features/checkIns';
import { AppText, Column, Row, ScoreRing, StatusBadge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { EditCheckInButton } from './EditCheckInButton';

export function DoneCheckIn({ checkIn: { score, status, baseline, submittedAt }, onEdit }) {
  const { t, formatTime } = useTranslation();
  const comparison = baseline && compareWithBaseline(score, baseline);

  return (
    <Row gap="lg">
      <View accessible role="img" aria-label={t('today.done.score', { score })}>
        <ScoreRing size="large" score={score} status={status} />
      </View>
      <Column fill gap="xs">
        <Row>
          <StatusBadge status={status} />
        </Row>
        <AppText variant="subheading">{t(`today.done.headline.${status}`)}</AppText>
        <AppText variant="secondary">
          {comparison
            ? t(`today.done.baseline.${comparison.direction}`, { points: comparison.points })
            : t('today.done.time', { time: formatTime(submittedAt) })}
        </AppText>
        <EditCheckInButton onPress={onEdit} />
      </Column>
    </Row>
  );
}
