import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { Badge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** `count` is the number of consecutive days with a check-in. */
export function StreakBadge({ count }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('checkIns.streak.label', { count })}>
      <Badge
        tone={count > 0 ? 'accent' : 'neutral'}
        icon={Flame}
        label={t('checkIns.streak.days', { count })}
      />
    </View>
  );
}
