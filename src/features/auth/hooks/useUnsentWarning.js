import { useOperations } from '@/api/offlineQueue/useOperations';
import { useTranslation } from '@/shared/i18n';

/** Returns the warning to show before the user's session ends, or null when everything was sent. */
export function useUnsentWarning() {
  const { t } = useTranslation();
  const { pendingOperations, refusedOperations } = useOperations();
  const count = pendingOperations.length + refusedOperations.length;
  return count > 0 ? t('auth.signOut.unsent', { count }) : null;
}
