import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema } from '../../lib/pagination.ts';
import { idParamsSchema, idSchema } from '../../lib/schemas.ts';
import { getActor, getCompanyActor } from '../../plugins/authentication.ts';
import { decideOrder } from './decisionService.ts';
import { countOrders, getOrder, listOrders } from './orderQueries.ts';
import {
  newTopUpOrderSchema,
  topUpCountsSchema,
  topUpFilterSchema,
  topUpOrderSchema,
  topUpQuerySchema,
  topUpQuoteSchema,
  topUpRejectionSchema,
} from './schemas.ts';
import { getQuote, submitOrder } from './submissionService.ts';

export const topUpRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/topups',
    {
      config: { access: 'view_topups' },
      schema: {
        operationId: 'listTopUpOrders',
        querystring: topUpQuerySchema,
        response: { 200: createPageSchema(topUpOrderSchema).meta({ id: 'TopUpOrderPage' }) },
      },
    },
    (request) => listOrders(context, getActor(request), request.query),
  );

  app.get(
    '/topups/counts',
    {
      config: { access: 'view_topups' },
      schema: {
        operationId: 'countTopUpOrders',
        querystring: topUpFilterSchema,
        response: { 200: topUpCountsSchema },
      },
    },
    (request) => countOrders(context.db, getActor(request), request.query),
  );

  app.get(
    '/topups/quote',
    {
      config: { access: 'top_up' },
      schema: {
        operationId: 'getTopUpQuote',
        querystring: z.object({ vehicleId: idSchema }),
        response: { 200: topUpQuoteSchema },
      },
    },
    (request) => {
      const { company } = getCompanyActor(request);
      return getQuote(context.db, company, request.query.vehicleId, context.getNow());
    },
  );

  app.post(
    '/topups',
    {
      config: { access: 'top_up' },
      schema: {
        operationId: 'submitTopUpOrder',
        body: newTopUpOrderSchema,
        response: { 200: topUpOrderSchema, 201: topUpOrderSchema },
      },
    },
    async (request, reply) => {
      const creation = await submitOrder(context, getCompanyActor(request), request.body);
      return reply.code(creation.statusCode).send(creation.entity);
    },
  );

  app.get(
    '/topups/:id',
    {
      config: { access: 'view_topups' },
      schema: {
        operationId: 'getTopUpOrder',
        params: idParamsSchema,
        response: { 200: topUpOrderSchema },
      },
    },
    (request) => getOrder(context.db, getActor(request), request.params.id, context.getNow()),
  );

  app.post(
    '/topups/:id/confirm-payment',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'confirmTopUpPayment',
        params: idParamsSchema,
        response: { 200: topUpOrderSchema },
      },
    },
    (request) => decideOrder(context, getActor(request), request.params.id, { status: 'applied' }),
  );

  app.post(
    '/topups/:id/reject',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'rejectTopUpOrder',
        params: idParamsSchema,
        body: topUpRejectionSchema,
        response: { 200: topUpOrderSchema },
      },
    },
    (request) =>
      decideOrder(context, getActor(request), request.params.id, {
        status: 'rejected',
        rejectionReason: request.body.reason,
      }),
  );
};
