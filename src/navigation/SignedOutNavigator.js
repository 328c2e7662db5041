import {
  CheckInboxScreen,
  IntroScreen,
  RequestLinkScreen,
  SignInScreen,
  SignUpScreen,
} from '@/features/auth';

import { Stack, stackScreenOptions } from './navigators';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="Intro" component={IntroScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="RequestLink" component={RequestLinkScreen} />
      <Stack.Screen name="CheckInbox" component={CheckInboxScreen} />
    </Stack.Navigator>
  );
}
