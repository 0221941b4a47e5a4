import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { authRoutes } from './auth/routes.ts';

export const areaRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(authRoutes);
};
