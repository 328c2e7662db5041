import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import { Notice } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

const APPEARANCE_BY_REASON = {
  send_failed: { icon: CircleAlert, tone: 'red' },
  cooldown: { icon: Clock, tone: 'amber' },
  daily_limit: { icon: BellOff, tone: 'amber' },
};

export const SKIP_REASONS = Object.keys(APPEARANCE_BY_REASON);

/** Names the `reason` for which a nudge skipped an athlete. */
export function SkipNotice({ reason, message }) {
  const { t } = useTranslation();
  return (
    <Notice
      role="alert"
      title={t(`compliance.nudge.reasons.${reason}`)}
      message={message}
      {...APPEARANCE_BY_REASON[reason]}
    />
  );
}
