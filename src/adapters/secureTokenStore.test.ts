import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: jest.fn(),
}));

test('stores the token so that a background task can read it on a locked device', async () => {
  await secureTokenStore.write('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'after first unlock',
  });
});
