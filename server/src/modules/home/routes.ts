import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getCompanyActor } from '../../plugins/authentication.ts';
import { getHomeSummary } from './homeService.ts';
import { homeSummarySchema } from './schemas.ts';

export const homeRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/home',
    {
      config: { access: 'dispatch' },
      schema: { operationId: 'getHomeSummary', response: { 200: homeSummarySchema } },
    },
    (request) => getHomeSummary(app.context, getCompanyActor(request)),
  );
};
