import fastifyRateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { Refusal } from '../lib/refusal.ts';

/** Counts per account or ingest key, so that an office or a fleet behind one address is not blocked. */
export const rateLimitPlugin = fastifyPlugin(async (app) => {
  const { ACCOUNT_REQUESTS_PER_MINUTE, INGEST_REQUESTS_PER_MINUTE } = app.context.config;
  await app.register(fastifyRateLimit, {
    // Runs after authentication and before the body is read.
    hook: 'preParsing',
    timeWindow: 60_000,
    keyGenerator: (request) =>
      request.actor?.user.id ?? request.ingestClient?.ingestKeyId ?? request.ip,
    max: (request) =>
      request.ingestClient ? INGEST_REQUESTS_PER_MINUTE : ACCOUNT_REQUESTS_PER_MINUTE,
    errorResponseBuilder: () =>
      new Refusal({
        statusCode: 429,
        code: 'rate_limited',
        userMessage: 'Too many requests. Wait a minute and try again.',
      }),
  });
});
