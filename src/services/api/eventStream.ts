import { focusManager, onlineManager } from '@tanstack/react-query';

import type { AppDependencies, Socket, Unsubscribe } from '../../types/dependencies';
import type { ServerEvent } from '../../types/events';
import { getBackoffMs } from '../../utils/backoff';
import type { Connectivity } from './connectivity';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds; this allows one to be late. */
const IDLE_TIMEOUT_MS = 40_000;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** `resync` follows every connect, since events may have been missed. */
export type StreamEvent = ServerEvent | { topic: 'resync' };

interface EventStreamOptions {
  dependencies: Pick<AppDependencies, 'apiUrl' | 'openSocket'>;
  connectivity: Connectivity;
  token: string;
  onUnauthorized: () => void;
}

/**
 * Keeps the `/events` socket open while the app is in the foreground. Each failed connection
 * triggers a health check, so the reconnect loop also detects the end of an outage.
 */
export class EventStream {
  private readonly listeners = new Set<(event: StreamEvent) => void>();
  private socket: Socket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: EventStreamOptions) {}

  subscribe(listener: (event: StreamEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the function that stops the stream. */
  start(): Unsubscribe {
    const unsubscribeFocus = focusManager.subscribe((isFocused) =>
      isFocused ? this.connect() : this.disconnect(),
    );
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
      if (isOnline) this.connect();
      else if (this.socket) this.scheduleReconnect();
    });
    this.connect();
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
      this.disconnect();
    };
  }

  private connect(): void {
    if (this.socket || !focusManager.isFocused()) return;
    const { dependencies, token, onUnauthorized } = this.options;
    const url = `${dependencies.apiUrl.replace(/^http/, 'ws')}/events`;
    const socket: Socket = dependencies.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (data) => {
        if (socket === this.socket) this.handleMessage(data);
      },
      onClose: (code) => {
        if (socket !== this.socket) return;
        if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
        else this.handleFailure();
      },
    });
    this.socket = socket;
    this.setTimer(CONNECT_TIMEOUT_MS, () => this.handleFailure());
  }

  private handleMessage(data: string): void {
    this.failureCount = 0;
    this.setTimer(IDLE_TIMEOUT_MS, () => this.handleFailure());
    if (!onlineManager.isOnline()) void this.options.connectivity.checkHealth();

    const event = JSON.parse(data) as StreamEvent | { topic: 'heartbeat' };
    if (event.topic !== 'heartbeat') this.listeners.forEach((listener) => listener(event));
  }

  private handleFailure(): void {
    this.scheduleReconnect();
    void this.options.connectivity.checkHealth();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.setTimer(getBackoffMs(this.failureCount, MAX_RECONNECT_DELAY_MS), () => this.connect());
  }

  private disconnect(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.close();
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
