import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';

import type { AppDependencies } from '../types/dependencies';
import { getBuildSettings } from './buildSettings';
import { deviceMonitor } from './deviceMonitor';
import { clearFileCache } from './fileCache';
import { NativeMapSurface } from './map/NativeMapSurface';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeLocationGateway } from './nativeLocation';
import { nativePhotoGateway } from './nativePhotoGateway';
import { openWebSocket } from './openWebSocket';
import { nativeNotifier } from './push/nativeNotifier';
import { ServerPushGateway } from './push/serverPushGateway';
import { secureTokenStore } from './secureTokenStore';
import { sharePdf } from './sharePdf';

export const nativeDependencies: AppDependencies = {
  ...getBuildSettings(),
  // Unlike fetch, XMLHttpRequest uploads `{ uri }` form parts and reports progress.
  httpAdapter: getAdapter('xhr'),
  openSocket: openWebSocket,
  device: deviceMonitor,
  tokenStore: secureTokenStore,
  storage: AsyncStorage,
  photos: nativePhotoGateway,
  location: nativeLocationGateway,
  createPushGateway: (backend) => new ServerPushGateway(backend),
  notifier: nativeNotifier,
  sharePdf,
  clearFileCache,
  DateTimeInput: NativeDateTimeInput,
  MapSurface: NativeMapSurface,
};
