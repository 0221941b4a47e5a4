import { Socket } from 'node:net';
import type pg from 'pg';
import type { Config } from '../config.ts';

export type ConnectionConfig = Pick<Config, 'DATABASE_URL' | 'DATABASE_TIMEOUT_MS'>;

export const CONNECTION_TIMEOUT_MS = 3_000;
/** Lets PostgreSQL report its own timeout first. */
const SOCKET_TIMEOUT_MARGIN_MS = 1_000;

/**
 * A socket that fails after `timeoutMs` without traffic. The driver's `query_timeout` would keep
 * the connection, and the ROLLBACK and every later query on it would wait as long again.
 */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL sent nothing for timeoutMs=${timeoutMs}`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

/** Bounds every wait in both directions: for PostgreSQL, and PostgreSQL's for this process. */
export function getConnectionOptions(config: ConnectionConfig): pg.ClientConfig {
  const timeoutMs = config.DATABASE_TIMEOUT_MS;
  return {
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: () => createSocket(timeoutMs + SOCKET_TIMEOUT_MARGIN_MS),
    statement_timeout: timeoutMs,
    // Releases the locks of a process that hangs, or whose host disappears, inside a transaction.
    idle_in_transaction_session_timeout: timeoutMs,
  };
}
