import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useProfile } from '@/api/profile';

/** Members and Teams are tabs for a manager, and pushed screens for one who also coaches. */
export function useIsCoaching() {
  return useProfile().teams.length > 0;
}

/** Returns `openMembers(group)`, for use on a pushed screen. */
export function useOpenMembers() {
  const navigation = useNavigation();
  const isCoaching = useIsCoaching();
  return (group) =>
    isCoaching
      ? navigation.navigate('Members', { group })
      : navigation.popTo('Tabs', { screen: 'Members', params: { group } });
}

function createTabsRoute(tabName) {
  return { name: 'Tabs', state: { routes: [{ name: tabName }] } };
}

/**
 * The navigator drops the Teams route when the manager starts or stops coaching. This puts it back
 * in its new form below the calling screen, so that Back still leads to the list of teams.
 *
 * Returns false while the navigator has not yet followed the profile.
 */
export function useTeamsRouteBelow() {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const isCoaching = useIsCoaching();
  const isTeamsPushed = useNavigationState(({ routeNames }) => routeNames.includes('Teams'));
  const wasTeamsPushed = useRef(isTeamsPushed);

  useEffect(() => {
    if (wasTeamsPushed.current === isTeamsPushed) {
      return;
    }
    wasTeamsPushed.current = isTeamsPushed;
    const state = navigation.getState();
    const upperRoutes = state.routes.slice(state.routes.findIndex(({ key }) => key === routeKey));
    const lowerRoutes = isTeamsPushed
      ? [createTabsRoute('Club'), { name: 'Teams' }]
      : [createTabsRoute('Teams')];
    const routes = [...lowerRoutes, ...upperRoutes];
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }, [isTeamsPushed, navigation, routeKey]);

  return isTeamsPushed === isCoaching;
}
