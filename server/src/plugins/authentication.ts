import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { refuseAccess, refuseCredentials } from '../lib/refusal.ts';
import { hashSecret } from '../lib/secrets.ts';
import { createIngestKeyLoader, type IngestClient } from '../modules/auth/ingestKeyLoader.ts';
import type { Permission } from '../modules/auth/permissionRules.ts';
import {
  authenticateToken,
  type Actor,
  type CompanyActor,
} from '../modules/auth/sessionService.ts';

export type RouteAccess = Permission | 'public' | 'ingest_key';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    actor: Actor | undefined;
    ingestClient: IngestClient | undefined;
  }
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function getActor(request: FastifyRequest): Actor {
  if (request.actor === undefined) throw refuseCredentials();
  return request.actor;
}

export function getCompanyActor(request: FastifyRequest): CompanyActor {
  const actor = getActor(request);
  if (actor.company === null) throw refuseAccess();
  return { ...actor, company: actor.company };
}

export function getIngestClient(request: FastifyRequest): IngestClient {
  if (request.ingestClient === undefined)
    throw refuseCredentials('This ingest key is missing, wrong or revoked.');
  return request.ingestClient;
}

/**
 * Identifies the caller on request, and enforces the route's `config.access` before the body is read.
 * The rate limit runs between the two. A route without `config.access` fails at startup.
 */
export const authenticationPlugin = fastifyPlugin(async (app) => {
  const ingestKeyLoader = createIngestKeyLoader(app.context.db);
  app.decorateRequest('actor');
  app.decorateRequest('ingestClient');

  app.addHook('onRoute', (route) => {
    if (route.config?.access === undefined) {
      throw new Error(`Route method=${String(route.method)} url=${route.url} has no config.access`);
    }
  });

  app.addHook<{ Params: { ingestKey?: string } }>('onRequest', async (request) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access === 'ingest_key') {
      const ingestKey = request.params.ingestKey ?? getBearerToken(request);
      if (ingestKey) request.ingestClient = await ingestKeyLoader.load(hashSecret(ingestKey));
    } else if (access !== 'public') {
      const token = getBearerToken(request);
      if (token) request.actor = await authenticateToken(app.context, token);
    }
  });

  app.addHook('preParsing', async (request) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access === 'ingest_key') getIngestClient(request);
    else if (access !== 'public' && !getActor(request).permissions.includes(access)) {
      throw refuseAccess();
    }
  });
});
