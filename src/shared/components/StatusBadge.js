import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '@/shared/i18n';

import { Badge } from './Badge';

/** Green and amber are equally bright, so a status always comes with an icon. */
export const STATUS_ICONS = { green: Check, amber: Minus, red: TriangleAlert };

/** `status` is a wellness status, or null without a check-in. */
export function StatusBadge({ status }) {
  const { t } = useTranslation();
  if (!status) {
    return <Badge label={t('common.status.none')} />;
  }
  return <Badge tone={status} icon={STATUS_ICONS[status]} label={t(`common.status.${status}`)} />;
}
