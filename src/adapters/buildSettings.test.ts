import Constants from 'expo-constants';

import { getBuildSettings } from './buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.0' } }));

test('reads the API address from the Expo config, without a trailing slash', () => {
  Constants.expoConfig.extra = { apiUrl: 'https://api.drumway.test/' };

  expect(getBuildSettings()).toEqual({ apiUrl: 'https://api.drumway.test', appVersion: '1.2.0' });
});

test('names the variable when the API address is missing', () => {
  Constants.expoConfig.extra = {};

  expect(getBuildSettings).toThrow('EXPO_PUBLIC_API_URL');
});
