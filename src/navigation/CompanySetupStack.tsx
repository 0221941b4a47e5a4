import type { ReactElement } from 'react';

import { CompanySetupScreen } from '../screens/company/CompanySetupScreen';
import { screenOptions, Stack } from './stack';

export function CompanySetupStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
    </Stack.Navigator>
  );
}
