import '../../dev/testing/nativeModules';

import { readdirSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Children, type ReactElement } from 'react';

import { createPopulatedApi, RECORD_ID as id } from '../../dev/fakes/api/populatedApi';
import { buildAccount } from '../../dev/testing/factories/accounts';
import { connectNetwork } from '../../dev/testing/nativeNetwork';
import { createTestServices } from '../../dev/testing/testServices';
import { nativeDependencies } from '../adapters/nativeDependencies';
import { UiProvider } from '../components/ui';
import { AppProviders } from '../context/AppProviders';
import { SessionProvider } from '../context/session';
import type { Account } from '../types/api';
import { CompanySetupStack } from './CompanySetupStack';
import { DeskStack } from './DeskStack';
import { DriverStack } from './DriverStack';
import { OfficeStack } from './OfficeStack';
import { SignedOutStack } from './SignedOutStack';

const STACKS = [
  { Stack: SignedOutStack, account: buildAccount('manager') },
  { Stack: CompanySetupStack, account: buildAccount('manager', { company: null }) },
  { Stack: OfficeStack, account: buildAccount('manager') },
  { Stack: DriverStack, account: buildAccount('driver') },
  { Stack: DeskStack, account: buildAccount('desk') },
];

/** For each route: text that shows once it has loaded, and its parameters. */
const ROUTE_CASES: Record<string, [expectedText: string, params?: object]> = {
  SignIn: ['Phone number or user name'],
  CompanySetup: ['Plant location'],
  Settings: ['Change password'],
  CompanySettings: ['Time zone'],
  IngestKeys: ['Trackers'],
  NotificationSettings: ['Tank alarms'],
  Home: ['164'],
  Tasks: ['Riverside Tower'],
  TaskDetail: ['HR-2207', { taskId: id }],
  TaskEdit: ['Slump', { taskId: id }],
  TripDetail: ['Slump', { tripId: id }],
  DispatchBoard: ['Canal Road Bridge'],
  LiveMap: ['Call driver', { vehicleId: id }],
  VehicleTrack: ['No signal', { vehicleId: id }],
  Vehicles: ['HR-2207'],
  VehicleDetail: ['Ken Ito', { vehicleId: id }],
  VehicleEdit: ['Capacity', { vehicleId: id }],
  People: ['Ken Ito'],
  PersonEdit: ['Reset password', { userId: id }],
  Projects: ['Riverside Tower'],
  ProjectEdit: ['Site radius', { projectId: id }],
  Plants: ['North Plant'],
  PlantEdit: ['Plant location', { plantId: id }],
  Tanks: ['MT-03'],
  TankDetail: ['Last 7 days', { tankId: id }],
  TankEdit: ['Material', { tankId: id }],
  Reports: ['Riverside Tower'],
  TopUps: ['HR-2207'],
  TopUpCreate: ['12 months', { vehicleId: id }],
  TopUpDetail: ['HR-2207', { orderId: id }],
  ServiceChat: ['Message 3'],
  CurrentTrip: ['Load at North Plant'],
  DriverTrips: ['Riverside Tower'],
  DeskInbox: ['Summit Concrete'],
  DeskConversation: ['Message 3', { companyId: id }],
  DeskSearch: ['Search'],
  DeskTopUps: ['HR-2207'],
  Prices: ['Currency'],
  DeskCustomers: ['Summit Concrete'],
  CustomerDetail: ['Monthly price', { companyId: id }],
  CustomerCreate: ['User name'],
  DeskAccounts: ['Nadia Okafor'],
  DeskAccountCreate: ['User name'],
  OpeningHours: ['Monday'],
  SavedReplies: ['tracker-restart'],
  SavedReplyEdit: ['Shortcut'],
};

function listRouteNames(Stack: () => ReactElement): string[] {
  return Children.toArray(Stack().props.children).map((route) => route.props.name);
}

async function renderRoute(Stack: () => ReactElement, account: Account, route: object) {
  await AsyncStorage.clear();
  const services = createTestServices(nativeDependencies);
  await services.sessionManager.signIn({ identifier: account.user.username, password: 'any' });
  const session = await services.sessionManager.restore();
  render(
    <AppProviders dependencies={nativeDependencies} services={services}>
      <SessionProvider session={session}>
        <NavigationContainer initialState={{ routes: [route] }}>
          <UiProvider>
            <Stack />
          </UiProvider>
        </NavigationContainer>
      </SessionProvider>
    </AppProviders>,
  );
  return session;
}

/** A map mounts its markers only after this event. */
function emitMapReady() {
  screen.UNSAFE_queryAllByType('RNMapsMapView').forEach((map) => fireEvent(map, 'mapReady', {}));
}

/** Text outside a Text element is an error on a phone, and invisible to the test renderer. */
function findBareTexts(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareTexts);
}

/** VoiceOver cannot reach a control inside an accessible element. */
function findNestedControls(node, isNested = false): string[] {
  if (typeof node === 'string') return [];
  const { accessible, onClick, role } = node.props;
  if (isNested && accessible && onClick) return [node.props.accessibilityLabel ?? role];
  return (node.children ?? []).flatMap((child) =>
    findNestedControls(child, isNested || accessible),
  );
}

test('every stack is listed', () => {
  const stackFileNames = readdirSync(__dirname).filter((name) => name.endsWith('Stack.tsx'));

  expect(STACKS.map(({ Stack }) => `${Stack.name}.tsx`).sort()).toEqual(stackFileNames.sort());
});

test('every registered route has a case', () => {
  const routeNames = STACKS.flatMap(({ Stack }) => listRouteNames(Stack));

  expect(new Set(Object.keys(ROUTE_CASES))).toEqual(new Set(routeNames));
});

describe.each(STACKS)('$Stack.name on the production adapters', ({ Stack, account }) => {
  test.each(listRouteNames(Stack))('renders %s', async (name) => {
    const [expectedText, params] = ROUTE_CASES[name];
    const failedRequests = connectNetwork(createPopulatedApi(account));

    const session = await renderRoute(Stack, account, { name, params });
    const matches = await screen.findAllByText(expectedText, { exact: false });
    await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
    emitMapReady();
    const tree = screen.toJSON();

    expect(matches).not.toHaveLength(0);
    expect(findBareTexts(tree)).toEqual([]);
    expect(findNestedControls(tree)).toEqual([]);
    expect(failedRequests).toEqual([]);
  });
});
