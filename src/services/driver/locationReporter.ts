import { focusManager, QueryObserver, type QueryClient } from '@tanstack/react-query';

import type { Account, LocationSharing } from '../../types/api';
import type { KeyValueStorage, Unsubscribe } from '../../types/dependencies';
import type { DeviceFix, LocationGateway, LocationState } from '../../types/location';
import { createStore, type Store } from '../../utils/store';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';
import type { ApiClient } from '../api/apiClient';
import type { ServerClock } from '../api/serverClock';
import type { Outbox } from '../outbox/outbox';
import { fetchLocationSharing } from '../resources/trackingApi';
import { enqueueFixes, enqueuePermissionRefusal, LOCATION_SHARING_KEY } from './locationOutbox';

const STORAGE_KEY = 'locationSharing';
const FORMAT_VERSION = 1;
const ASSIGNMENT_POLL_INTERVAL_MS = 60_000;
/** Leaves time to get a fix within the minute. */
export const FIX_TIMEOUT_MS = 40_000;

/** Version 1 of the stored format. */
interface StoredState extends Pick<LocationState, 'isEnabled' | 'assignment'> {
  /** The vehicle for which the current refusal of the permission has been reported. */
  refusedVehicleId?: string;
}

interface LocationReporterOptions {
  gateway: LocationGateway;
  account: Store<Account>;
  client: ApiClient;
  clock: ServerClock;
  outbox: Outbox;
  queryClient: QueryClient;
  storage: KeyValueStorage;
}

/** Runs the device's location updates while the driver shares, and queues their fixes. */
export class LocationReporter {
  readonly state = createStore<LocationState & StoredState>({ isEnabled: false });
  private subscriptions: Unsubscribe[] = [];
  private lastTask = Promise.resolve();
  private fixTimer: ReturnType<typeof setInterval> | undefined;
  private isStopped = false;

  constructor(private readonly options: LocationReporterOptions) {}

  async restore(): Promise<void> {
    const text = await this.options.storage.getItem(STORAGE_KEY);
    this.updateState(parseRecord<StoredState>(FORMAT_VERSION, text) ?? {});
  }

  start(): void {
    // The permission can change in the system's settings, while the app is in the background.
    const unsubscribeFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) void this.reconcile();
    });
    this.subscriptions = [unsubscribeFocus, ...this.observeAssignment()];
    void this.reconcile();
  }

  /** The driver's choice stays stored, so sharing resumes if the account's data is kept. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await this.lastTask;
    await this.stopUpdates();
  }

  async enableSharing(): Promise<void> {
    await this.options.gateway.requestPermission();
    await this.reconcile({ isEnabled: true });
  }

  disableSharing(): Promise<void> {
    return this.reconcile({ isEnabled: false });
  }

  /** Resolves after one attempt to upload, so that a background task lasts that long. */
  async reportFixes(fixes: DeviceFix[]): Promise<void> {
    const { clock, outbox } = this.options;
    const vehicleId = this.getVehicleId();
    const { isEnabled, access } = this.state.get();
    if (!vehicleId || !isEnabled) return this.reconcile();

    const positions = fixes.map(({ timestampMs, ...fix }) => ({
      ...fix,
      at: clock.toServerTime(timestampMs).toISOString(),
    }));
    this.updateState({ lastFix: positions.at(-1) });
    if (this.fixTimer) this.restartFixTimer();
    if (access === 'services_off') void this.reconcile();
    await this.runInOrder(() => enqueueFixes(outbox, { vehicleId, positions }));
    await outbox.flush();
  }

  private isDriver(): boolean {
    return this.options.account.get().permissions.includes('drive');
  }

  /** The vehicle that this phone may report for. */
  private getVehicleId(): string | undefined {
    const { assignment } = this.state.get();
    return this.isDriver() && assignment?.shouldReport ? assignment.vehicle?.id : undefined;
  }

  private observeAssignment(): Unsubscribe[] {
    const { account, client, queryClient } = this.options;
    const observer = new QueryObserver<LocationSharing>(queryClient, {
      queryKey: LOCATION_SHARING_KEY,
      queryFn: () => fetchLocationSharing(client),
      enabled: this.isDriver(),
      refetchInterval: ASSIGNMENT_POLL_INTERVAL_MS,
      notifyOnChangeProps: ['data'],
      meta: { topics: ['account', 'vehicles', 'trips'], persist: false },
    });
    return [
      observer.subscribe(({ data: assignment }) => {
        if (assignment) void this.reconcile({ assignment });
      }),
      account.subscribe(() => {
        observer.setOptions({ ...observer.options, enabled: this.isDriver() });
        void this.reconcile();
      }),
    ];
  }

  /** Stores `changes`, then starts or stops the updates to match the state. It never rejects. */
  private reconcile(changes?: Partial<StoredState>): Promise<void> {
    return this.runInOrder(async () => {
      const { gateway } = this.options;
      if (changes) await this.saveState(changes);
      const vehicleId = this.getVehicleId();
      const access = vehicleId ? await gateway.getAccess() : undefined;
      this.updateState({ access });

      // Running updates resume by themselves when the device's location is switched back on.
      const mayRun = access === 'granted' || access === 'services_off';
      if (!mayRun || !this.state.get().isEnabled) await this.stopUpdates();
      else if (access === 'granted' && focusManager.isFocused()) await this.startUpdates();
      await this.reportRefusal(access === 'denied' ? vehicleId : undefined);
    });
  }

  private async startUpdates(): Promise<void> {
    try {
      await this.options.gateway.startUpdates();
      this.updateState({ hasStartFailed: false });
      this.restartFixTimer();
    } catch (error) {
      console.warn('Could not start the location updates', error);
      this.updateState({ hasStartFailed: true });
    }
  }

  private async stopUpdates(): Promise<void> {
    clearInterval(this.fixTimer);
    this.fixTimer = undefined;
    this.updateState({ hasStartFailed: false, lastFix: undefined });
    await this.options.gateway.stopUpdates();
  }

  /** iOS promises no update to a stationary device, so a fix is requested when none has come. */
  private restartFixTimer(): void {
    clearInterval(this.fixTimer);
    this.fixTimer = setInterval(() => {
      this.options.gateway.getCurrentFix().then(
        (fix) => this.reportFixes([fix]),
        () => this.reconcile(),
      );
    }, FIX_TIMEOUT_MS);
  }

  private async reportRefusal(refusedVehicleId: string | undefined): Promise<void> {
    if (refusedVehicleId === this.state.get().refusedVehicleId) return;
    if (refusedVehicleId) await enqueuePermissionRefusal(this.options.outbox);
    await this.saveState({ refusedVehicleId });
  }

  /** No task starts after `stop`: the device's updates may belong to the next session by then. */
  private runInOrder(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask
      .then(() => (this.isStopped ? undefined : task()))
      .catch(console.warn);
    return this.lastTask;
  }

  private updateState(changes: Partial<LocationState & StoredState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }

  /** A failed write must not keep the updates running after the driver has stopped them. */
  private async saveState(changes: Partial<StoredState>): Promise<void> {
    this.updateState(changes);
    const { isEnabled, assignment, refusedVehicleId } = this.state.get();
    const storedState: StoredState = { isEnabled, assignment, refusedVehicleId };
    const text = serializeRecord(FORMAT_VERSION, storedState);
    await this.options.storage.setItem(STORAGE_KEY, text).catch(console.warn);
  }
}
