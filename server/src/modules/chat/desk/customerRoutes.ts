import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../../lib/schemas.ts';
import { getCustomerSummary, listCustomers } from './customerQueries.ts';
import { customerPageSchema, customerSummarySchema, deskListQuerySchema } from './schemas.ts';

export const customerRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/desk/companies',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'listCustomers',
        querystring: deskListQuerySchema,
        response: { 200: customerPageSchema },
      },
    },
    (request) => listCustomers(app.context.db, request.query),
  );

  app.get(
    '/desk/companies/:id',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'getCustomerSummary',
        params: idParamsSchema,
        response: { 200: customerSummarySchema },
      },
    },
    (request) => getCustomerSummary(app.context, request.params.id),
  );
};
