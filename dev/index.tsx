import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { version } from '../package.json';
import { openWebSocket } from '../src/adapters/openWebSocket';
import { createServices } from '../src/services/createServices';
import type { AppDependencies } from '../src/types/dependencies';
import { BrowserDateTimeInput } from './fakes/BrowserDateTimeInput';
import { browserDeviceMonitor } from './fakes/browserDeviceMonitor';
import { createBrowserLocationGateway } from './fakes/browserLocationGateway';
import { browserPhotoGateway } from './fakes/browserPhotoGateway';
import { downloadPdfSource } from './fakes/downloadPdfSource';
import { FakeNotifier } from './fakes/fakeNotifier';
import { createFakeTokenStore } from './fakes/fakeTokenStore';
import { SchematicMapSurface } from './fakes/map/SchematicMapSurface';
import { createPreviewPushGateway, exposeTankAlarm } from './fakes/previewPush';

const parameters = new URLSearchParams(location.search);

// The query parameter lets one export of the preview run against any server.
const apiUrl = parameters.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL, or open the preview with ?apiUrl=');

// A phone's multiline input grows with its text; a textarea needs this rule to do the same.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
// Without an icon, the browser requests /favicon.ico and logs the 404.
document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">');

// `?denied=camera&denied=notifications` simulates permissions that the user has refused.
const deniedPermissions = parameters.getAll('denied');
const notifier = new FakeNotifier();
if (deniedPermissions.includes('notifications')) notifier.permission = 'blocked';

const dependencies: AppDependencies = {
  apiUrl,
  appVersion: version,
  httpAdapter: getAdapter('xhr'),
  openSocket: openWebSocket,
  device: browserDeviceMonitor,
  tokenStore: createFakeTokenStore(AsyncStorage),
  storage: AsyncStorage,
  photos: {
    ...browserPhotoGateway,
    pick: async (origin, maxCount) =>
      deniedPermissions.includes(origin)
        ? { status: 'permission_denied' }
        : browserPhotoGateway.pick(origin, maxCount),
  },
  location: createBrowserLocationGateway((fixes) => services.receiveFixes(fixes)),
  createPushGateway: createPreviewPushGateway,
  notifier,
  sharePdf: downloadPdfSource,
  // A page can delete neither its downloads nor the browser's HTTP cache.
  clearFileCache: () => Promise.resolve(),
  DateTimeInput: BrowserDateTimeInput,
  MapSurface: SchematicMapSurface,
};
const services = createServices(dependencies);
exposeTankAlarm(services.sessionManager);

registerRootComponent(() => <App dependencies={dependencies} services={services} />);
