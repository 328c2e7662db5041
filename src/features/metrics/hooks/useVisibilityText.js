import { useProfile } from '@/api/profile';
import { useTranslation } from '@/shared/i18n';

/** Names everyone who can see the athlete's health metrics. */
export function useVisibilityText() {
  const { t, formatList } = useTranslation();
  const { coachNames } = useProfile();
  return coachNames.length === 0
    ? t('metrics.visibility.onlyYou')
    : t('metrics.visibility.seenBy', {
        names: formatList([t('metrics.visibility.you'), ...coachNames]),
      });
}
