import type { Socket } from 'node:net';
import type pg from 'pg';
import type { Config } from '../config.ts';

export type ConnectionConfig = Pick<Config, 'DATABASE_URL' | 'DATABASE_TIMEOUT_MS'>;

export const CONNECTION_TIMEOUT_MS = 3_000;
/** Lets PostgreSQL report its own timeout first. */
const SOCKET_TIMEOUT_MARGIN_MS = 1_000;

/** Bounds the wait for a connection, and PostgreSQL's waits for locks and for this process. */
export function getConnectionOptions(config: ConnectionConfig): pg.ClientConfig {
  const timeoutMs = config.DATABASE_TIMEOUT_MS;
  return {
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    // Releases the locks of a process that hangs, or whose host disappears, inside a transaction.
    idle_in_transaction_session_timeout: timeoutMs,
  };
}

function getSocket(client: pg.Client): Socket {
  return client.connection.stream as Socket;
}

function failSocket(this: Socket): void {
  const error = new Error(`PostgreSQL sent nothing for timeoutMs=${this.timeout}`);
  this.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
}

/**
 * Makes a connected client fail when it has no traffic. The driver's `query_timeout` would keep the
 * connection, and the ROLLBACK and every later query on it would wait as long again.
 */
export function startSocketTimeout(client: pg.Client, config: ConnectionConfig): void {
  getSocket(client).setTimeout(config.DATABASE_TIMEOUT_MS + SOCKET_TIMEOUT_MARGIN_MS, failSocket);
}

export function stopSocketTimeout(client: pg.Client): void {
  getSocket(client).setTimeout(0, failSocket);
}
