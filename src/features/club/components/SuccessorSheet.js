import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { View } from 'react-native';

import { useMembershipsQuery } from '@/api/memberships';
import {
  AppText,
  Avatar,
  Button,
  EmptyState,
  ListRow,
  QueryFallback,
  Sheet,
  SkeletonRows,
  TextButton,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { TransferConfirmSheet } from './TransferConfirmSheet';

function CoachList({ query, onSelect, onOpenMembers }) {
  const { t } = useTranslation();
  const coaches = query.data.items.filter(
    ({ role, state }) => role === 'coach' && state === 'active',
  );

  if (coaches.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={t('club.settings.transfer.emptyTitle')}
        message={t('club.settings.transfer.emptyMessage')}
      >
        <Button isCompact label={t('club.members.open')} onPress={onOpenMembers} />
      </EmptyState>
    );
  }
  return (
    <>
      <AppText color={colors.foregroundSecondary}>{t('club.settings.transfer.message')}</AppText>
      <View>
        {coaches.map((coach) => (
          <ListRow
            key={coach.id}
            leading={<Avatar name={coach.displayName} />}
            title={coach.displayName}
            subtitle={coach.email}
            onPress={() => onSelect(coach)}
          />
        ))}
      </View>
      {query.hasNextPage && (
        <TextButton
          label={t('club.settings.transfer.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Picks the active coach who takes over the manager role. */
export function SuccessorSheet({ onOpenMembers, onClose }) {
  const { t } = useTranslation();
  const query = useMembershipsQuery('coaches');
  const [successor, setSuccessor] = useState(null);

  return (
    <Sheet title={t('club.settings.transfer.title')} onClose={onClose}>
      {query.data ? (
        <CoachList query={query} onSelect={setSuccessor} onOpenMembers={onOpenMembers} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows count={2} />} />
      )}
      {successor && <TransferConfirmSheet member={successor} onClose={() => setSuccessor(null)} />}
    </Sheet>
  );
}
