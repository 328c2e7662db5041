import { useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';

/** Returns a function that opens the share sheet with the invitation to `club`. */
export function useShareClub({ name, joinCode, joinUrl }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const toast = useToast();
  return () =>
    sharing
      .shareText(t('club.code.invitation', { club: name, code: joinCode, url: joinUrl }))
      .catch(() => toast.showError(t('club.code.shareFailed')));
}
