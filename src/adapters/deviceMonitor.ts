import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceMonitor } from '../types/dependencies';

// The app checks its own API. NetInfo's reachability test would poll a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceMonitor: DeviceMonitor = {
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  // iOS reports `inactive` under a system dialog, while the app is still visible.
  subscribeToForeground: (listener) => {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
