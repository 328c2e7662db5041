import { AppText } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useFormatClubDay } from '../hooks/useFormatClubDay';

export function LastCheckIn({ localDate, clubDate }) {
  const { t } = useTranslation();
  const formatClubDay = useFormatClubDay(clubDate);
  return (
    <AppText variant="secondary">
      {localDate
        ? t('squad.lastCheckIn', { day: formatClubDay(localDate) })
        : t('squad.noCheckInYet')}
    </AppText>
  );
}
