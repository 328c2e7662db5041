import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { Button, EmptyState } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

const EMPTY_STATES = {
  open: { icon: CircleCheck, tone: 'green', textKey: 'tasks.list.emptyOpen', otherTab: 'done' },
  done: { icon: ListChecks, tone: 'accent', textKey: 'tasks.list.emptyDone', otherTab: 'open' },
};

export function EmptyTaskList({ tab, onSelectTab }) {
  const { t } = useTranslation();
  const { icon, tone, textKey, otherTab } = EMPTY_STATES[tab];
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      <Button
        isCompact
        variant="secondary"
        label={t(`${textKey}.action`)}
        onPress={() => onSelectTab(otherTab)}
      />
    </EmptyState>
  );
}
