import { useSignOut } from '@/api/auth';
import { ConfirmSheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useUnsentWarning } from '../hooks/useUnsentWarning';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentWarning = useUnsentWarning();
  return (
    <ConfirmSheet
      title={t('auth.signOut.title')}
      message={unsentWarning ?? t('auth.signOut.message')}
      confirmLabel={t(unsentWarning ? 'auth.signOut.confirmUnsent' : 'auth.signOut.confirm')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
