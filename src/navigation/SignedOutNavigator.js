import { SignInScreen } from '@/features/auth';

import { Stack, stackScreenOptions } from './navigators';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
