import TrendingDown from 'lucide-react-native/icons/trending-down';

import { Badge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { compareWithBaseline } from '../utils/baseline';

/** For a check-in with `isBelowBaseline`: how far `score` is under the athlete's usual one. */
export function BaselineBadge({ score, baseline }) {
  const { t } = useTranslation();
  const { points } = compareWithBaseline(score, baseline);
  return <Badge tone="red" icon={TrendingDown} label={t('checkIns.belowUsual', { points })} />;
}
