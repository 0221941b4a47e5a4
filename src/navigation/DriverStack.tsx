import type { ReactElement } from 'react';

import { TripDetailScreen } from '../screens/dispatch/TripDetailScreen';
import { CurrentTripScreen } from '../screens/driver/CurrentTripScreen';
import { DriverTripsScreen } from '../screens/driver/DriverTripsScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TankDetailScreen } from '../screens/tanks/TankDetailScreen';
import { TanksScreen } from '../screens/tanks/TanksScreen';
import { screenOptions, Stack } from './stack';

export function DriverStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="CurrentTrip" component={CurrentTripScreen} />
      <Stack.Screen name="DriverTrips" component={DriverTripsScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Tanks" component={TanksScreen} />
      <Stack.Screen name="TankDetail" component={TankDetailScreen} />
    </Stack.Navigator>
  );
}
