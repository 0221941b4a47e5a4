import Constants from 'expo-constants';

import type { AppDependencies } from '../types/dependencies';

/** Returns the values that are fixed when the bundle is built. */
export function getBuildSettings(): Pick<AppDependencies, 'apiUrl' | 'appVersion'> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const appVersion = Constants.expoConfig?.version;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  if (!appVersion) throw new Error('The Expo config has no version');
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion };
}
