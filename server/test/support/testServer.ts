import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { buildApp } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';

export const START_TIME = new Date('2027-03-10T09:00:00Z');

/** The real app on its own database, with a clock that only the test moves. */
export class TestServer {
  app!: FastifyInstance;
  now = START_TIME;
  logLines: string[] = [];
  readonly databaseUrl = getDatabaseUrl(`drumway_test_${randomUUID().slice(0, 8)}`);

  get db() {
    return this.app.context.db;
  }

  async start(environment = {}) {
    this.app = await buildApp({
      config: loadConfig({
        DATABASE_URL: this.databaseUrl,
        DATABASE_POOL_SIZE: '5',
        DATABASE_TIMEOUT_MS: '60000',
        ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
        ...environment,
      }),
      getNow: () => this.now,
      logStream: { write: (line) => this.logLines.push(line) },
    });
    await this.app.listen({ host: '127.0.0.1', port: 0 });
  }

  advanceClock({ days = 0, minutes = 0, seconds = 0 }) {
    this.now = new Date(this.now.getTime() + ((days * 24 * 60 + minutes) * 60 + seconds) * 1000);
  }

  /** A client whose methods resolve to `{ status, body, headers }`. */
  createClient(token?: string) {
    const send = async (method, url: string, payload?, extraHeaders = {}) => {
      const headers = { ...(token && { authorization: `Bearer ${token}` }), ...extraHeaders };
      const response = await this.app.inject({ method, url, payload, headers });
      const isJson = String(response.headers['content-type']).includes('json');
      return {
        status: response.statusCode,
        body: isJson ? response.json() : response.rawPayload,
        headers: response.headers,
      };
    };
    return {
      token,
      send,
      get: (url: string) => send('GET', url),
      post: (url: string, body?) => send('POST', url, body),
      put: (url: string, body?) => send('PUT', url, body),
      patch: (url: string, body?) => send('PATCH', url, body),
      delete: (url: string) => send('DELETE', url),
    };
  }
}

/** Starts one server for the test file. Tests stay independent by each creating their own company. */
export function setUpTestServer(environment = {}) {
  const server = new TestServer();
  beforeAll(async () => {
    await createDatabase(server.databaseUrl, inject('templateUrl'));
    await server.start(environment);
  });
  beforeEach(() => {
    server.now = START_TIME;
    server.logLines = [];
  });
  afterAll(async () => {
    await server.app.close();
    await dropDatabase(server.databaseUrl);
  });
  return server;
}
