import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { FakeNotifier } from '../../../dev/fakes/fakeNotifier';
import { FakePushGateway } from '../../../dev/fakes/fakePushGateway';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildPushMessage } from '../../../dev/testing/factories/notifications';
import { startTestSession } from '../../../dev/testing/testServices';
import { AppProviders } from '../../context/AppProviders';
import { SessionProvider } from '../../context/session';
import { UiProvider } from '../ui';
import { PushHost } from './PushHost';

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = [
  'Home',
  'ServiceChat',
  'DeskConversation',
  'CurrentTrip',
  'TankDetail',
  'DeskTopUps',
  'TopUpDetail',
];

async function renderHost({ account = buildAccount(), notifier = new FakeNotifier() } = {}) {
  const gateway = new FakePushGateway();
  const { dependencies, services, session } = await startTestSession({
    account,
    dependencies: { notifier, createPushGateway: () => gateway },
  });
  const container = createNavigationContainerRef();
  const app = (
    <AppProviders dependencies={dependencies} services={services}>
      <SessionProvider session={session}>
        <NavigationContainer ref={container}>
          <UiProvider>
            <Stack.Navigator>
              {ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name}>
                  {() => null}
                </Stack.Screen>
              ))}
            </Stack.Navigator>
            <PushHost />
          </UiProvider>
        </NavigationContainer>
      </SessionProvider>
    </AppProviders>
  );
  render(app);
  await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
  const emitMessage = (overrides) => act(() => gateway.emit(buildPushMessage(overrides)));
  return { app, container, gateway, session, emitMessage };
}

test.each([
  ['manager', 'service_message', 'ServiceChat', undefined],
  ['desk', 'service_message', 'DeskConversation', { companyId: 'subject' }],
  ['driver', 'trip_assigned', 'CurrentTrip', undefined],
  ['driver', 'trip_cancelled', 'CurrentTrip', undefined],
  ['manager', 'tank_alarm', 'TankDetail', { tankId: 'subject' }],
  ['desk', 'topup_submitted', 'DeskTopUps', undefined],
  ['manager', 'topup_decided', 'TopUpDetail', { orderId: 'subject' }],
])('a %s’s %s banner opens %s', async (role, type, name, params) => {
  const { container, emitMessage } = await renderHost({ account: buildAccount(role) });
  await emitMessage({ type, subjectId: 'subject', title: 'News' });

  fireEvent.press(screen.getByText('News'));

  expect(container.getCurrentRoute()).toMatchObject({ name, params });
  expect(screen.queryByText('News')).toBeNull();
});

test('drops a chat banner only for the open thread', async () => {
  const { container, emitMessage } = await renderHost({ account: buildAccount('desk') });
  act(() => container.navigate('DeskConversation', { companyId: 'open' }));

  await emitMessage({ type: 'service_message', subjectId: 'open', title: 'Open thread' });
  await emitMessage({ type: 'service_message', subjectId: 'other', title: 'Other thread' });

  expect(screen.queryByText('Open thread')).toBeNull();
  expect(screen.getByText('Other thread')).toBeOnTheScreen();
});

test('shows the next banner when one is dismissed', async () => {
  const { emitMessage } = await renderHost();
  await emitMessage({ title: 'First' });
  await emitMessage({ title: 'Second' });

  fireEvent.press(screen.getByLabelText('Dismiss notification'));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('opens the subject of the tap that launched the app, above the start screen', async () => {
  const account = buildAccount();
  const notifier = new FakeNotifier();
  notifier.emitTap({ type: 'tank_alarm', subjectId: 'tank', userId: account.user.id });

  const { container } = await renderHost({ account, notifier });

  expect(container.getRootState().routes).toMatchObject([
    { name: 'Home' },
    { name: 'TankDetail', params: { tankId: 'tank' } },
  ]);
});

test('ignores a tap on another account’s notification', async () => {
  const notifier = new FakeNotifier();
  notifier.emitTap({ type: 'tank_alarm', subjectId: 'tank', userId: 'another user' });

  const { container } = await renderHost({ notifier });

  expect(container.getCurrentRoute().name).toBe('Home');
});

test('the fake gateway alarms once per drop', async () => {
  const { gateway } = await renderHost();
  const handler = jest.fn();
  gateway.onMessage(handler);
  const tank = { id: 'tank', code: 'MT-03', capacityT: 30, lowAlarmPct: 15 };

  for (const levelT of [4.5, 4, 3, 4.7, 4.4, 4.8, 2])
    await act(() => gateway.reportTankLevel(tank, levelT));

  expect(handler.mock.calls.map(([{ body }]) => body)).toEqual([
    '4.0 t left (13%).',
    '2.0 t left (6%).',
  ]);
});

describe('the permission prompt', () => {
  const createNotifier = () => Object.assign(new FakeNotifier(), { permission: 'requestable' });

  test('leads to the system’s prompt', async () => {
    const notifier = createNotifier();
    await renderHost({ notifier });

    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

    await waitFor(() => expect(notifier.permission).toBe('granted'));
  });

  test('does not return after "Not now"', async () => {
    const { app, session } = await renderHost({ notifier: createNotifier() });
    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
    screen.unmount();

    render(app);
    await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));

    expect(screen.queryByText('Turn on notifications?')).toBeNull();
  });
});
