import { useProfile } from '@/api/profile';
import {
  CreateClubScreen,
  JoinClubScreen,
  JoinOrCreateScreen,
  MembershipStatusScreen,
} from '@/features/membership';
import { ProfileScreen } from '@/features/settings';

import { Stack, stackScreenOptions } from './navigators';

/** For a user without an active membership. A change of membership returns to the first screen. */
export function OnboardingNavigator() {
  const { membership } = useProfile();
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Group navigationKey={`${membership?.id}:${membership?.state}`}>
        <Stack.Screen
          name="Welcome"
          component={membership ? MembershipStatusScreen : JoinOrCreateScreen}
        />
        <Stack.Screen name="JoinClub" component={JoinClubScreen} />
        <Stack.Screen name="CreateClub" component={CreateClubScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
