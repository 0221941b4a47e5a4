import Constants from 'expo-constants';

import type { AppDependencies } from '../types/dependencies';

/** Returns the values that app.config.ts fixed when the app was built. */
export function getBuildSettings(): Pick<AppDependencies, 'apiUrl' | 'appVersion'> {
  const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  const appVersion = Constants.expoConfig?.version;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  if (!appVersion) throw new Error('The Expo config has no version');
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion };
}
