import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';

import { EmptyState, QueryFallback, SkeletonCard, SkeletonRows } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

const TASK_CARD_HEIGHT = 128;

const FALLBACKS_BY_VIEW = {
  tasks: {
    icon: ListChecks,
    skeleton: [0, 1, 2].map((index) => <SkeletonCard key={index} height={TASK_CARD_HEIGHT} />),
  },
  athletes: { icon: Users, skeleton: <SkeletonRows count={5} /> },
};

/** Stands in for the list of `view` while `query` loads, after it failed, or when it is empty. */
export function ComplianceFallback({ view, query }) {
  const { t } = useTranslation();
  const { icon, skeleton } = FALLBACKS_BY_VIEW[view];
  if (!query.data) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon={icon}
      title={t(`compliance.empty.${view}.title`)}
      message={t(`compliance.empty.${view}.message`)}
    />
  );
}
