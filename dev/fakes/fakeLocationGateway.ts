import type { DeviceFix, LocationAccess, LocationGateway } from '../../src/types/location';
import { buildFix } from '../testing/factories/driver';

/** A test delivers the fixes itself, through `services.receiveFixes`. */
export class FakeLocationGateway implements LocationGateway {
  access: LocationAccess = 'undetermined';
  /** The user's answer to the system's prompt. */
  promptAnswer: LocationAccess = 'granted';
  isRunning = false;

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestPermission(): Promise<void> {
    if (this.access === 'undetermined') this.access = this.promptAnswer;
  }

  async startUpdates(): Promise<void> {
    this.isRunning = true;
  }

  async stopUpdates(): Promise<void> {
    this.isRunning = false;
  }

  async getCurrentFix(): Promise<DeviceFix> {
    return buildFix();
  }
}
