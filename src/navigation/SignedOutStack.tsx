import type { ReactElement } from 'react';

import { SignInScreen } from '../screens/session/SignInScreen';
import { screenOptions, Stack } from './stack';

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
