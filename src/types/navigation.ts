import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CompanyRole, VehicleGroup, SavedReply, TankGroup } from './api';

import type { RecordReference } from './chat';

/** Every route of every stack. An edit screen without an id creates the entity. */
export type ParamsByRoute = {
  SignIn: undefined;
  CompanySetup: undefined;
  Settings: undefined;
  CompanySettings: undefined;
  IngestKeys: undefined;
  NotificationSettings: undefined;

  Home: undefined;
  Tasks: undefined;
  TaskDetail: { taskId: string };
  TaskEdit: { taskId?: string } | undefined;
  TripDetail: { tripId: string };
  DispatchBoard: undefined;

  LiveMap: { vehicleId?: string } | undefined;
  VehicleTrack: { vehicleId: string };

  Vehicles: { group?: VehicleGroup } | undefined;
  VehicleDetail: { vehicleId: string };
  VehicleEdit: { vehicleId?: string } | undefined;
  People: undefined;
  PersonEdit: { userId?: string; role?: CompanyRole } | undefined;
  Projects: undefined;
  ProjectEdit: { projectId?: string } | undefined;
  Plants: undefined;
  PlantEdit: { plantId?: string } | undefined;

  Tanks: { group?: TankGroup } | undefined;
  TankDetail: { tankId: string };
  TankEdit: { tankId?: string } | undefined;
  Reports: undefined;

  TopUps: undefined;
  TopUpCreate: { vehicleId?: string } | undefined;
  TopUpDetail: { orderId: string };

  ServiceChat: { reference?: RecordReference } | undefined;

  CurrentTrip: undefined;
  DriverTrips: undefined;

  DeskInbox: undefined;
  DeskConversation: { companyId: string; sequence?: number };
  /** `company` limits the list to its orders. */
  DeskTopUps: { company: { id: string; name: string } } | undefined;
  Prices: undefined;
  DeskCustomers: undefined;
  CustomerDetail: { companyId: string };
  CustomerCreate: undefined;
  DeskSearch: undefined;
  DeskAccounts: undefined;
  DeskAccountCreate: undefined;
  OpeningHours: undefined;
  SavedReplies: undefined;
  SavedReplyEdit: { reply: SavedReply } | undefined;
};

export type ScreenProps<Name extends keyof ParamsByRoute> = NativeStackScreenProps<
  ParamsByRoute,
  Name
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ParamsByRoute {}
  }
}
