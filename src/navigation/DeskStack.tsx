import type { ReactElement } from 'react';

import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DeskTopUpsScreen } from '../screens/topups/DeskTopUpsScreen';
import { PricesScreen } from '../screens/topups/PricesScreen';
import { TopUpDetailScreen } from '../screens/topups/TopUpDetailScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { screenOptions, Stack } from './stack';

export function DeskStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeskTopUps" component={DeskTopUpsScreen} />
      <Stack.Screen name="Prices" component={PricesScreen} />
      <Stack.Screen name="TopUpDetail" component={TopUpDetailScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    </Stack.Navigator>
  );
}
