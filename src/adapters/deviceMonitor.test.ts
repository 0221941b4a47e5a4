import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { deviceMonitor } from './deviceMonitor';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  deviceMonitor.subscribeToNetwork(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the app state %s as isForeground=%s', (state, expected) => {
  const listener = jest.fn();
  deviceMonitor.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
