import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import pg from 'pg';
import type { Config } from '../config.ts';
import { unwrapQueryError } from '../db/errors.ts';

export interface LogStream {
  write: (line: string) => void;
}

type LoggedError = { type: string; message: string; stack: string };

/** PostgreSQL and Drizzle quote parameter values in their messages, so only identifiers are logged. */
function serializeError(error: Error): LoggedError {
  const cause = unwrapQueryError(error);
  const stack = (error.stack ?? '').split(error.message).at(-1) ?? '';
  if (cause instanceof pg.DatabaseError) {
    const message = `sqlState=${cause.code} table=${cause.table} constraint=${cause.constraint} routine=${cause.routine}`;
    return { type: 'DatabaseError', message, stack };
  }
  return { type: error.name, message: cause instanceof Error ? cause.message : '', stack };
}

/** Logs the route pattern, because a URL can hold an ingest key or search text. */
function serializeRequest(request: FastifyRequest): {
  method: string;
  url?: string;
  remoteAddress: string;
} {
  return { method: request.method, url: request.routeOptions.url, remoteAddress: request.ip };
}

export function getLoggerOptions(
  config: Config,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream,
    // @fastify/websocket logs the whole URL as `path` when a client upgrades another route.
    redact: ['path'],
    serializers: { err: serializeError, req: serializeRequest },
  };
}
