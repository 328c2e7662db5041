import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';

import { useClubQuery } from '@/api/clubs';
import { useProfile } from '@/api/profile';
import { SyncNotice } from '@/features/sync';
import {
  Column,
  IconButton,
  PageTitle,
  QueryFallback,
  Row,
  ScrollScreen,
  SkeletonCard,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { ClubOverview } from '../components/ClubOverview';
import { ManagementLinks } from '../components/ManagementLinks';
import { SetupGuide } from '../components/SetupGuide';
import { useIsCoaching } from '../hooks/useManagerNavigation';

function ClubSkeleton() {
  return (
    <>
      <SkeletonCard height={330} />
      <SkeletonCard height={84} />
    </>
  );
}

export function ClubScreen({ navigation }) {
  const { t } = useTranslation();
  const { name } = useProfile().membership.club;
  const isCoaching = useIsCoaching();
  const query = useClubQuery();
  const club = query.data;

  return (
    <ScrollScreen onRefresh={query.refetch}>
      <Row style={styles.titleRow}>
        <Column fill>
          <PageTitle overline={t('common.roles.manager')} title={name} />
        </Column>
        <IconButton
          icon={Settings}
          label={t('club.settings.title')}
          onPress={() => navigation.navigate('ClubSettings')}
        />
      </Row>
      <SyncNotice query={query} />
      {isCoaching && <ManagementLinks />}
      {club ? (
        <>
          <ClubOverview club={club} />
          <SetupGuide club={club} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ClubSkeleton />} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-end' },
});
