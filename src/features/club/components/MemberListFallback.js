import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Footprints from 'lucide-react-native/icons/footprints';
import Inbox from 'lucide-react-native/icons/inbox';

import { EmptyState, QueryFallback, SkeletonRows } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { NoMatchState } from './NoMatchState';

const ICONS_BY_GROUP = { pending: Inbox, coaches: ClipboardList, athletes: Footprints };

/** Stands in for a list of `useMemberSearch`. `children` are the next action of an empty group. */
export function MemberListFallback({ group, search, children }) {
  const { t } = useTranslation();
  if (!search.query.data || search.query.isPlaceholderData) {
    return <QueryFallback query={search.query} skeleton={<SkeletonRows count={5} />} />;
  }
  if (search.isFiltered) {
    return <NoMatchState onClear={() => search.setSearchText('')} />;
  }
  return (
    <EmptyState
      icon={ICONS_BY_GROUP[group]}
      title={t(`club.members.empty.${group}`)}
      message={t('club.members.empty.message')}
    >
      {children}
    </EmptyState>
  );
}
