import { memo } from 'react';

import { AppText, ListGroupItem, ListRow, ScoreRing, StatusBadge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { capitalizeText } from '@/shared/utils/text';
import { parseLocalDate } from '@/shared/utils/time';

import { describeFlaggedItem } from '../utils/flaggedItem';

export const CheckInHistoryRow = memo(function CheckInHistoryRow({
  checkIn,
  currentDate,
  isFirst,
  isLast,
}) {
  const { t, formatDay } = useTranslation();
  const { localDate, score, status, flaggedItem, note } = checkIn;
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        accessible
        testID="check-in-history-row"
        leading={<ScoreRing score={score} status={status} />}
        title={capitalizeText(formatDay(parseLocalDate(localDate), parseLocalDate(currentDate)))}
        subtitle={describeFlaggedItem(t, flaggedItem, checkIn[flaggedItem])}
        trailing={<StatusBadge status={status} />}
      >
        {note && (
          <AppText variant="secondary" color={colors.foreground}>
            {t('progress.quote', { note })}
          </AppText>
        )}
      </ListRow>
    </ListGroupItem>
  );
});
