import type { ReactElement } from 'react';

import { DeskConversationScreen } from '../screens/chat/DeskConversationScreen';
import { CustomerCreateScreen } from '../screens/desk/CustomerCreateScreen';
import { CustomerDetailScreen } from '../screens/desk/CustomerDetailScreen';
import { DeskAccountCreateScreen } from '../screens/desk/DeskAccountCreateScreen';
import { DeskAccountsScreen } from '../screens/desk/DeskAccountsScreen';
import { DeskCustomersScreen } from '../screens/desk/DeskCustomersScreen';
import { DeskInboxScreen } from '../screens/desk/DeskInboxScreen';
import { DeskSearchScreen } from '../screens/desk/DeskSearchScreen';
import { OpeningHoursScreen } from '../screens/desk/OpeningHoursScreen';
import { SavedRepliesScreen } from '../screens/desk/SavedRepliesScreen';
import { SavedReplyEditScreen } from '../screens/desk/SavedReplyEditScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DeskTopUpsScreen } from '../screens/topups/DeskTopUpsScreen';
import { PricesScreen } from '../screens/topups/PricesScreen';
import { TopUpDetailScreen } from '../screens/topups/TopUpDetailScreen';
import { screenOptions, Stack } from './stack';

export function DeskStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="DeskInbox" component={DeskInboxScreen} />
      <Stack.Screen name="DeskConversation" component={DeskConversationScreen} />
      <Stack.Screen name="DeskSearch" component={DeskSearchScreen} />
      <Stack.Screen name="DeskCustomers" component={DeskCustomersScreen} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerCreate" component={CustomerCreateScreen} />
      <Stack.Screen name="DeskAccounts" component={DeskAccountsScreen} />
      <Stack.Screen name="DeskAccountCreate" component={DeskAccountCreateScreen} />
      <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} />
      <Stack.Screen name="SavedReplies" component={SavedRepliesScreen} />
      <Stack.Screen name="SavedReplyEdit" component={SavedReplyEditScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeskTopUps" component={DeskTopUpsScreen} />
      <Stack.Screen name="Prices" component={PricesScreen} />
      <Stack.Screen name="TopUpDetail" component={TopUpDetailScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    </Stack.Navigator>
  );
}
