import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { Refusal } from '../lib/refusal.ts';

/** Counts per account or ingest key, so that an office or a fleet behind one address is not blocked. */
function getCounterKey({ actor, ingestClient, ip, routeOptions }: FastifyRequest): string {
  if (actor) return actor.user.id;
  if (ingestClient) return ingestClient.ingestKeyId;
  // A public route counts apart, so that a tracker with a revoked key cannot block sign-in.
  const group = routeOptions.config.access === 'public' ? routeOptions.url : 'refused';
  return `${group} ${normalizeIP(ip)}`;
}

export const rateLimitPlugin = fastifyPlugin(async (app) => {
  const { ACCOUNT_REQUESTS_PER_MINUTE, INGEST_REQUESTS_PER_MINUTE } = app.context.config;
  await app.register(fastifyRateLimit, {
    global: false,
    timeWindow: 60_000,
    keyGenerator: getCounterKey,
    allowList: (request) => request.routeOptions.config.rateLimit === false,
    max: (request) =>
      request.ingestClient ? INGEST_REQUESTS_PER_MINUTE : ACCOUNT_REQUESTS_PER_MINUTE,
    errorResponseBuilder: () =>
      new Refusal({
        statusCode: 429,
        code: 'rate_limited',
        userMessage: 'Too many requests. Wait a minute and try again.',
      }),
  });
  // Unlike the library's hook per route, this one also covers unknown addresses.
  app.addHook('onRequest', app.rateLimit());
});
