import { useRoute } from '@react-navigation/native';

import { useProfile } from '@/api/profile';
import { SyncNotice } from '@/features/sync';
import { ListScreen, NavBar, PageTitle } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useIsCoaching } from '../hooks/useManagerNavigation';

/** The frame of Members and Teams: a large title as a tab, a back button as a pushed screen. */
export function ManagerListScreen({ query, header, ...listProps }) {
  const { t } = useTranslation();
  const { club } = useProfile().membership;
  const isPushed = useIsCoaching();
  const title = t(`common.tabs.${useRoute().name}`);

  return (
    <ListScreen
      navBar={isPushed && <NavBar title={title} />}
      onRefresh={query.refetch}
      header={
        <>
          {!isPushed && <PageTitle overline={club.name} title={title} />}
          <SyncNotice query={query} />
          {header}
        </>
      }
      {...listProps}
    />
  );
}
