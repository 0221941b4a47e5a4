import type { KeyValueStorage } from '../../types/dependencies';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';

const STORAGE_KEY = 'clockOffsetMs';
const FORMAT_VERSION = 1;
const MAX_ROUND_TRIP_MS = 5_000;
const TOLERANCE_MS = 20;

/** The server's time, estimated from the device clock and a measured offset. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Loads the last offset, so that a launch without a network also uses corrected times. */
  async restore(): Promise<void> {
    const text = await this.storage.getItem(STORAGE_KEY);
    this.offsetMs = parseRecord<number>(FORMAT_VERSION, text) ?? 0;
  }

  getNow(): Date {
    return this.toServerTime(Date.now());
  }

  /** Converts a device timestamp in epoch milliseconds. */
  toServerTime(deviceTimeMs: number): Date {
    return new Date(deviceTimeMs + this.offsetMs);
  }

  /** `serverTimeMs` was read on the server between the device times `sentAtMs` and `receivedAtMs`. */
  recordSample(serverTimeMs: number, sentAtMs: number, receivedAtMs: number): void {
    const roundTripMs = receivedAtMs - sentAtMs;
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return;

    // The offset changes only when a sample contradicts it, so latency does not jitter the clock.
    const sampleOffsetMs = serverTimeMs - (sentAtMs + roundTripMs / 2);
    if (Math.abs(sampleOffsetMs - this.offsetMs) <= roundTripMs / 2 + TOLERANCE_MS) return;

    this.offsetMs = Math.round(sampleOffsetMs);
    this.storage
      .setItem(STORAGE_KEY, serializeRecord(FORMAT_VERSION, this.offsetMs))
      .catch(console.warn);
  }
}
