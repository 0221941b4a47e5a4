import type { LocationSharing } from './api';

/** `services_off`: location is switched off for the whole device. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'services_off';

export interface DeviceFix {
  /** Epoch milliseconds on the device's clock. */
  timestampMs: number;
  lat: number;
  lng: number;
  speedKmh: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

export type FixHandler = (fixes: DeviceFix[]) => Promise<void>;

/** The entry point passes the fixes of the running updates to `Services.receiveFixes`. */
export interface LocationGateway {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt, unless it has been answered. */
  requestPermission(): Promise<void>;
  /** Must be called in the foreground. The updates continue in the background. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
  getCurrentFix(): Promise<DeviceFix>;
}

export interface LocationState {
  /** The driver's choice. */
  isEnabled: boolean;
  /** The server's last answer about the driver's vehicle. */
  assignment?: LocationSharing;
  access?: LocationAccess;
  hasStartFailed?: boolean;
  lastFix?: { at: string; lat: number; lng: number; accuracyM: number | null };
}
