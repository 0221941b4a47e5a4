// Import this file first in a test of the production adapters. It replaces the native modules that
// jest-expo and setup.ts do not cover.
import './nativeNetwork';

import { NativeModules } from 'react-native';

Object.assign(NativeModules, {
  RNMapsAirModule: {},
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://api.drumway.test' } } },
}));

// jest-expo also mocks the module by which libraries recognise Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
