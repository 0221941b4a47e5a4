import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../../db/client.ts';
import { NOTIFY_CHANNEL, type EventEnvelope } from '../../lib/events.ts';

const RECONNECT_DELAY_MS = 1_000;

interface ListenerOptions {
  databaseUrl: string;
  log: FastifyBaseLogger;
  onEnvelope: (envelope: EventEnvelope) => void;
  /** Events published while the listener was disconnected are lost. */
  onConnect: () => void;
}

/** Holds one LISTEN connection, and reopens it until `stop` is called. */
export class EventListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly options: ListenerOptions) {}

  async connect(): Promise<void> {
    const { databaseUrl, log, onEnvelope, onConnect } = this.options;
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    this.client = client;
    client.on('notification', ({ payload }) =>
      onEnvelope(JSON.parse(payload ?? '') as EventEnvelope),
    );
    client.on('error', (error) => log.warn({ err: error }, 'Event listener lost its connection'));
    client.once('end', () => this.scheduleReconnect());
    try {
      await client.connect();
      await client.query(`listen ${NOTIFY_CHANNEL}`);
      onConnect();
    } catch (error) {
      log.warn({ err: error }, 'Event listener failed to connect');
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
