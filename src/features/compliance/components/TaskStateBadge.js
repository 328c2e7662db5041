import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { Badge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { getCurrentCounts } from '../utils/taskProgress';
import { describeTimeLeft } from '../utils/taskTexts';

export function TaskStateBadge({ batch, now }) {
  const translator = useTranslation();
  const { t } = translator;
  const { open, overdue, total } = getCurrentCounts(batch, now);

  if (batch.withdrawnAt) {
    return <Badge icon={Ban} label={t('compliance.badges.withdrawn')} />;
  }
  if (total === 0) {
    return <Badge label={t('compliance.badges.noRecipients')} />;
  }
  if (overdue > 0) {
    const label = t('compliance.overdueCount', { count: overdue });
    return <Badge tone="red" icon={ClockAlert} label={label} />;
  }
  if (open === 0) {
    return <Badge tone="green" icon={Check} label={t('compliance.badges.allDone')} />;
  }
  if (!batch.deadline) {
    return <Badge tone="accent" label={t('compliance.openCount', { count: open })} />;
  }
  const label = describeTimeLeft(batch.deadline, now, translator);
  return <Badge tone="accent" icon={Clock} label={label} />;
}
