import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { boardRoutes } from './board/routes.ts';
import { taskRoutes } from './tasks/routes.ts';
import { tripRoutes } from './trips/routes.ts';
import { signatureRoutes } from './trips/signatureRoutes.ts';

export const dispatchRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(taskRoutes);
  await app.register(tripRoutes);
  await app.register(signatureRoutes);
  await app.register(boardRoutes);
};
