import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Badge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { compareWithBaseline } from '../utils/baseline';

const DIRECTION_ICONS = { above: TrendingUp, below: TrendingDown, equal: Equal };

/** How far `score` is from the athlete's usual one; nothing while `baseline` is null. */
export function BaselineBadge({ score, baseline }) {
  const { t } = useTranslation();
  if (!baseline) {
    return null;
  }
  const { direction, points } = compareWithBaseline(score, baseline);
  return (
    <Badge
      tone={direction === 'below' ? 'red' : 'neutral'}
      icon={DIRECTION_ICONS[direction]}
      label={t(`checkIns.baseline.${direction}`, { points })}
    />
  );
}
