import { focusManager, onlineManager } from '@tanstack/react-query';
import { create, type AxiosInstance } from 'axios';

import type { AppDependencies } from '../../types/dependencies';

const HEALTH_TIMEOUT_MS = 5_000;

/**
 * Drives TanStack Query's `onlineManager` and `focusManager`, which the rest of the app reads.
 * The app is online while the device has a network and the API is reachable. One failed request
 * does not prove an outage, so only a failed health check marks the API unreachable.
 */
export class Connectivity {
  private readonly http: AxiosInstance;
  private hasNetwork = true;
  private isReachable = true;
  private isChecking = false;

  constructor({ apiUrl, httpAdapter, device }: AppDependencies) {
    this.http = create({ baseURL: apiUrl, adapter: httpAdapter, timeout: HEALTH_TIMEOUT_MS });
    focusManager.setEventListener((setFocused) => device.subscribeToForeground(setFocused));
    onlineManager.setEventListener(() =>
      device.subscribeToNetwork((isConnected) => {
        const hasReconnected = isConnected && !this.hasNetwork;
        this.hasNetwork = isConnected;
        this.setReachable(this.isReachable || hasReconnected);
      }),
    );
  }

  markReachable(): void {
    this.setReachable(true);
  }

  async checkHealth(): Promise<void> {
    if (this.isChecking) return;
    this.isChecking = true;
    const isHealthy = await this.http.get('/health').then(
      () => true,
      () => false,
    );
    this.isChecking = false;
    this.setReachable(isHealthy);
  }

  private setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    onlineManager.setOnline(this.hasNetwork && isReachable);
  }
}
