import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import {
  getConnectionOptions,
  startSocketTimeout,
  type ConnectionConfig,
} from '../../db/connection.ts';
import { NOTIFY_CHANNEL, type EventEnvelope } from '../../lib/events.ts';

const RECONNECT_DELAY_MS = 1_000;

interface ListenerOptions {
  config: ConnectionConfig;
  log: FastifyBaseLogger;
  onEnvelope: (envelope: EventEnvelope) => void;
  /** Events published while the listener was disconnected are lost. */
  onConnect: () => void;
  onDisconnect: () => void;
}

/** Holds one LISTEN connection, and reopens it until `stop` is called. */
export class EventListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private probeTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly options: ListenerOptions) {}

  async connect(): Promise<void> {
    const { config, log, onEnvelope, onConnect } = this.options;
    const client = new pg.Client(getConnectionOptions(config));
    this.client = client;
    client.on('notification', ({ payload }) =>
      onEnvelope(JSON.parse(payload ?? '') as EventEnvelope),
    );
    client.on('error', (error) => log.warn({ err: error }, 'Event listener lost its connection'));
    client.once('end', () => this.scheduleReconnect());
    try {
      await client.connect();
      startSocketTimeout(client, config);
      await client.query(`listen ${NOTIFY_CHANNEL}`);
      onConnect();
      this.scheduleProbe(client);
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

  /** Only a connection that answers these queries stays within its socket's inactivity timeout. */
  private scheduleProbe(client: pg.Client): void {
    this.probeTimer = setTimeout(() => {
      client.query('select 1').then(
        () => this.scheduleProbe(client),
        () => client.end(),
      );
    }, this.options.config.DATABASE_TIMEOUT_MS / 2);
  }

  private scheduleReconnect(): void {
    clearTimeout(this.probeTimer);
    if (this.isStopped) return;
    this.options.onDisconnect();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
