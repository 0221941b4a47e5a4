import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getActor } from '../../../plugins/authentication.ts';
import { getDeskOverview, listInbox } from './inboxQueries.ts';
import { deskOverviewSchema, inboxPageSchema, inboxQuerySchema } from './schemas.ts';

export const inboxRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/desk/inbox',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'listInbox',
        description: 'Longest wait first, then latest activity. `search` matches the company name.',
        querystring: inboxQuerySchema,
        response: { 200: inboxPageSchema },
      },
    },
    (request) => listInbox(app.context.db, getActor(request).user.id, request.query),
  );

  app.get(
    '/desk/overview',
    {
      config: { access: 'desk' },
      schema: { operationId: 'getDeskOverview', response: { 200: deskOverviewSchema } },
    },
    (request) => getDeskOverview(app.context.db, getActor(request).user.id),
  );
};
