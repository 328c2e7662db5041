import { useTranslation } from '@/shared/i18n';
import { parseLocalDate } from '@/shared/utils/time';

/** Returns a function that names a calendar date as seen from `clubDate`: "yesterday", "3 Mar". */
export function useFormatClubDay(clubDate) {
  const { formatDay } = useTranslation();
  return (localDate) => formatDay(parseLocalDate(localDate), parseLocalDate(clubDate));
}
