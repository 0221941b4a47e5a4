import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { ServerEvent } from '../../lib/events.ts';
import { findSession, getSessionExpiry } from '../../modules/auth/sessionService.ts';
import type { Subscriber, Subscriptions } from './subscriptions.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const CLOSE_CODE = { unauthorized: 4401, authenticationTimeout: 4408, tryAgainLater: 1013 };

const firstFrameSchema = z.object({ token: z.string() });

function parseToken(frame: string): string | undefined {
  try {
    return firstFrameSchema.parse(JSON.parse(frame)).token;
  } catch {
    return undefined;
  }
}

/** One `/events` connection. Its first frame carries the token, which only requests keep from expiring. */
export class SocketSubscriber implements Subscriber {
  private token: string | undefined;
  private expiresAt: Date | undefined;
  /** Chains authentications, so that an older result cannot overwrite a newer one. */
  private authentication = Promise.resolve();

  constructor(
    private readonly socket: WebSocket,
    private readonly context: ServerContext,
    private readonly subscriptions: Subscriptions,
  ) {}

  start(): void {
    const timeout = setTimeout(
      () => this.close(CLOSE_CODE.authenticationTimeout),
      AUTHENTICATION_TIMEOUT_MS,
    );
    this.socket.once('message', (frame) => {
      clearTimeout(timeout);
      this.token = parseToken(String(frame));
      // The first pass subscribes. The second catches a revocation published before that.
      this.authentication = this.authenticate();
      this.receiveEvent({ topic: 'resync' });
    });
    this.socket.once('close', () => {
      clearTimeout(timeout);
      this.subscriptions.unsubscribe(this);
    });
  }

  receiveEvent(event: ServerEvent): void {
    // The heartbeat is an event too, so a socket without other traffic also notices the expiry.
    const isExpiryDue = this.expiresAt !== undefined && this.expiresAt <= this.context.getNow();
    if (isExpiryDue || event.topic === 'account' || event.topic === 'resync') {
      this.authentication = this.authentication.then(() => this.authenticate());
    }
    void this.authentication.then(() => {
      if (this.isOpen()) this.socket.send(JSON.stringify(event));
    });
  }

  private async authenticate(): Promise<void> {
    if (!this.isOpen()) return;
    try {
      const session = this.token && (await findSession(this.context, this.token));
      if (!session) return this.close(CLOSE_CODE.unauthorized);
      this.expiresAt = getSessionExpiry(session);
      if (this.isOpen()) this.subscriptions.subscribe(this, session.actor);
    } catch {
      // The database is unavailable. This code makes the app reconnect instead of signing out.
      this.close(CLOSE_CODE.tryAgainLater);
    }
  }

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private close(code: number): void {
    this.subscriptions.unsubscribe(this);
    this.socket.close(code);
  }
}
