import { useClubDate } from '@/api/useClubDate';
import { BaselineBadge } from '@/features/checkIns';
import { AppText, Column, Row, ScoreRing, StatusBadge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { LastCheckIn } from './LastCheckIn';

/** Today's status and note from the trends `query`. `displayName` names the athlete while that loads. */
export function AthleteHeader({ query, displayName }) {
  const { t } = useTranslation();
  const { clubDate, isOutdated } = useClubDate(query);
  const trends = query.data;
  const latestCheckIn = trends?.checkIns.at(-1);
  const checkIn = latestCheckIn?.localDate === clubDate ? latestCheckIn : undefined;

  return (
    <Row gap="md">
      <ScoreRing size="medium" score={checkIn?.score} status={checkIn?.status} />
      <Column fill gap="xs">
        <AppText variant="heading" role="heading">
          {trends?.displayName ?? displayName}
        </AppText>
        {trends && (
          <Row wrap>
            {!isOutdated && <StatusBadge status={checkIn?.status} />}
            {checkIn?.isBelowBaseline && (
              <BaselineBadge score={checkIn.score} baseline={checkIn.baseline} />
            )}
            {!checkIn && latestCheckIn && (
              <LastCheckIn localDate={latestCheckIn.localDate} clubDate={clubDate} />
            )}
          </Row>
        )}
        {checkIn?.note && (
          <AppText variant="secondary" numberOfLines={2}>
            {t('progress.quote', { note: checkIn.note })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
