import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { usePolledProfileQuery } from '@/api/profile';
import { useSession } from '@/api/session/SessionContext';
import { ChooseNameScreen } from '@/features/auth';
import { QueryFallback, ScrollScreen, SkeletonRows } from '@/shared/components';
import { I18nProvider } from '@/shared/i18n';

import { AthleteNavigator } from './AthleteNavigator';
import { navigationTheme } from './navigators';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { StaffNavigator } from './StaffNavigator';

function CurrentNavigator({ profileQuery }) {
  const { userId } = useSession();
  const profile = profileQuery.data;

  if (!userId) {
    return <SignedOutNavigator />;
  }
  if (!profile) {
    return (
      <ScrollScreen>
        <QueryFallback query={profileQuery} skeleton={<SkeletonRows count={3} />} />
      </ScrollScreen>
    );
  }
  if (!profile.displayName) {
    return <ChooseNameScreen />;
  }
  if (profile.membership?.state !== 'active') {
    return <OnboardingNavigator />;
  }
  return profile.membership.role === 'athlete' ? <AthleteNavigator /> : <StaffNavigator />;
}

/** The session and the profile decide which screens exist; no screen navigates between roles. */
export function RootNavigator() {
  const profileQuery = usePolledProfileQuery();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <I18nProvider language={profileQuery.data?.locale}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <CurrentNavigator profileQuery={profileQuery} />
      </NavigationContainer>
    </I18nProvider>
  );
}
