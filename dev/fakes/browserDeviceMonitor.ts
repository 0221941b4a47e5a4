import { FakeDeviceMonitor } from './fakeDeviceMonitor';

/** Follows the browser's network state and the visibility of its tab. */
export const browserDeviceMonitor = new FakeDeviceMonitor();

function updateState(): void {
  browserDeviceMonitor.isConnected.set(navigator.onLine);
  browserDeviceMonitor.isForeground.set(!document.hidden);
}

updateState();
for (const type of ['online', 'offline', 'visibilitychange']) addEventListener(type, updateState);
