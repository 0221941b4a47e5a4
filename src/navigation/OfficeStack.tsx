import type { ReactElement } from 'react';

import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { TopUpDetailScreen } from '../screens/topups/TopUpDetailScreen';
import { screenOptions, Stack } from './stack';

export function OfficeStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="TopUpDetail" component={TopUpDetailScreen} />
    </Stack.Navigator>
  );
}
