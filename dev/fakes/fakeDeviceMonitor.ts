import type { DeviceMonitor, Unsubscribe } from '../../src/types/dependencies';
import { createStore, type Store } from '../../src/utils/store';

function observeStore(store: Store<boolean>, listener: (value: boolean) => void): Unsubscribe {
  listener(store.get());
  return store.subscribe(() => listener(store.get()));
}

export class FakeDeviceMonitor implements DeviceMonitor {
  readonly isConnected = createStore(true);
  readonly isForeground = createStore(true);

  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
    return observeStore(this.isConnected, listener);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return observeStore(this.isForeground, listener);
  }
}
