import type { ReactElement } from 'react';

import { ServiceChatScreen } from '../screens/chat/ServiceChatScreen';
import { CompanySettingsScreen } from '../screens/company/CompanySettingsScreen';
import { IngestKeysScreen } from '../screens/company/IngestKeysScreen';
import { DispatchBoardScreen } from '../screens/dispatch/DispatchBoardScreen';
import { TripDetailScreen } from '../screens/dispatch/TripDetailScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PersonEditScreen } from '../screens/people/PersonEditScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PlantEditScreen } from '../screens/sites/PlantEditScreen';
import { PlantsScreen } from '../screens/sites/PlantsScreen';
import { ProjectEditScreen } from '../screens/sites/ProjectEditScreen';
import { ProjectsScreen } from '../screens/sites/ProjectsScreen';
import { TankDetailScreen } from '../screens/tanks/TankDetailScreen';
import { TankEditScreen } from '../screens/tanks/TankEditScreen';
import { TanksScreen } from '../screens/tanks/TanksScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { TaskEditScreen } from '../screens/tasks/TaskEditScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TopUpCreateScreen } from '../screens/topups/TopUpCreateScreen';
import { TopUpDetailScreen } from '../screens/topups/TopUpDetailScreen';
import { TopUpsScreen } from '../screens/topups/TopUpsScreen';
import { LiveMapScreen } from '../screens/tracking/LiveMapScreen';
import { VehicleTrackScreen } from '../screens/tracking/VehicleTrackScreen';
import { VehicleDetailScreen } from '../screens/vehicles/VehicleDetailScreen';
import { VehicleEditScreen } from '../screens/vehicles/VehicleEditScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { screenOptions, Stack } from './stack';

export function OfficeStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TaskEdit" component={TaskEditScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="TopUps" component={TopUpsScreen} />
      <Stack.Screen name="TopUpCreate" component={TopUpCreateScreen} />
      <Stack.Screen name="TopUpDetail" component={TopUpDetailScreen} />
      <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
      <Stack.Screen name="IngestKeys" component={IngestKeysScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
      <Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
      <Stack.Screen name="LiveMap" component={LiveMapScreen} />
      <Stack.Screen name="VehicleTrack" component={VehicleTrackScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="PersonEdit" component={PersonEditScreen} />
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="ProjectEdit" component={ProjectEditScreen} />
      <Stack.Screen name="Plants" component={PlantsScreen} />
      <Stack.Screen name="PlantEdit" component={PlantEditScreen} />
      <Stack.Screen name="DispatchBoard" component={DispatchBoardScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Tanks" component={TanksScreen} />
      <Stack.Screen name="TankDetail" component={TankDetailScreen} />
      <Stack.Screen name="TankEdit" component={TankEditScreen} />
      <Stack.Screen name="ServiceChat" component={ServiceChatScreen} />
    </Stack.Navigator>
  );
}
