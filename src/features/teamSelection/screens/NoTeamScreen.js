import Shirt from 'lucide-react-native/icons/shirt';

import { useProfile, useRefreshProfile } from '@/api/profile';
import { Button, EmptyState, PageTitle, ScrollScreen } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** Stands in for the tabs that need a team, for a coach who has none yet. */
export function NoTeamScreen({ route }) {
  const { t } = useTranslation();
  const { membership } = useProfile();
  const refreshProfile = useRefreshProfile();

  return (
    <ScrollScreen onRefresh={refreshProfile}>
      <PageTitle overline={membership.club.name} title={t(`common.tabs.${route.name}`)} />
      <EmptyState
        icon={Shirt}
        title={t('common.noTeam.title')}
        message={t('common.noTeam.message')}
      >
        <Button
          isCompact
          variant="secondary"
          label={t('common.noTeam.refresh')}
          onPress={refreshProfile}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
