import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { ProfileContext, usePolledProfileQuery, useProfile } from '@/api/profile';
import { useSession } from '@/api/session/SessionContext';
import {
  ChooseNameScreen,
  MagicLinkScreen,
  PasswordOfferScreen,
  StartupScreen,
} from '@/features/auth';
import { useJoinLink } from '@/features/membership';
import { Column } from '@/shared/components';
import { useIncomingLink } from '@/shared/hooks/useIncomingLink';
import { I18nProvider } from '@/shared/i18n';

import { AthleteNavigator } from './AthleteNavigator';
import { navigationTheme } from './navigators';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { StaffNavigator } from './StaffNavigator';

/** True after a magic sign-in to an account that had a password, until a new one is set. */
function shouldOfferPassword(magicSignIn, profile) {
  const hadPassword = magicSignIn?.wasPasswordRevoked || profile.hasPassword;
  return Boolean(magicSignIn) && hadPassword && !profile.isCurrentPasswordRequired;
}

function MembershipNavigator() {
  const { membership } = useProfile();
  useJoinLink();
  if (membership?.state !== 'active') {
    return <OnboardingNavigator />;
  }
  return membership.role === 'athlete' ? <AthleteNavigator /> : <StaffNavigator />;
}

function CurrentNavigator({ profileQuery }) {
  const { userId, magicSignIn } = useSession();
  const [isPasswordOfferDone, setIsPasswordOfferDone] = useState(false);
  const profile = profileQuery.data;

  if (!userId) {
    return <SignedOutNavigator />;
  }
  if (!profile) {
    return <StartupScreen profileQuery={profileQuery} />;
  }
  if (!profile.displayName) {
    return <ChooseNameScreen />;
  }
  if (!isPasswordOfferDone && shouldOfferPassword(magicSignIn, profile)) {
    return (
      <PasswordOfferScreen
        wasPasswordRevoked={magicSignIn.wasPasswordRevoked}
        onDone={() => setIsPasswordOfferDone(true)}
      />
    );
  }
  return <MembershipNavigator />;
}

/** The session and the profile decide which screens exist; no screen navigates between roles. */
export function RootNavigator() {
  const profileQuery = usePolledProfileQuery();
  const { magicToken, clearMagicToken } = useIncomingLink();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ProfileContext value={profileQuery.data}>
      <I18nProvider language={profileQuery.data?.locale}>
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <Column fill aria-hidden={Boolean(magicToken)}>
            <CurrentNavigator profileQuery={profileQuery} />
          </Column>
          {magicToken && (
            <MagicLinkScreen key={magicToken} token={magicToken} onClose={clearMagicToken} />
          )}
        </NavigationContainer>
      </I18nProvider>
    </ProfileContext>
  );
}
