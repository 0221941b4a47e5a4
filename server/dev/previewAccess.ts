import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** The browser preview is served from another port, so it needs CORS. The phone app does not. */
export async function allowPreviewOrigin(app: FastifyInstance): Promise<void> {
  await app.register(fastifyCors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time', 'retry-after'],
    maxAge: 3_600,
  });
}
