import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getCompanyActor, getIngestClient } from '../../plugins/authentication.ts';
import { getTankChart } from './chartQueries.ts';
import { historyRoutes } from './historyRoutes.ts';
import { ingestReadings } from './ingestService.ts';
import {
  newTankSchema,
  readingBatchResultSchema,
  readingBatchSchema,
  tankChangesSchema,
  tankChartSchema,
  tankListQuerySchema,
  tankPageSchema,
  tankSchema,
} from './schemas.ts';
import { getTank, listTanks } from './tankQueries.ts';
import { createTank, updateTank } from './tankService.ts';

export const tankRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  await app.register(historyRoutes);

  app.get(
    '/tanks',
    {
      config: { access: 'view_tanks' },
      schema: {
        operationId: 'listTanks',
        querystring: tankListQuerySchema,
        response: { 200: tankPageSchema },
      },
    },
    (request) => listTanks(context, getCompanyActor(request).company.id, request.query),
  );

  app.post(
    '/tanks',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'createTank',
        body: newTankSchema,
        response: { 200: tankSchema, 201: tankSchema },
      },
    },
    async (request, reply) => {
      const { company } = getCompanyActor(request);
      const { statusCode, entity } = await createTank(context, company.id, request.body);
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/tanks/:id',
    {
      config: { access: 'view_tanks' },
      schema: { operationId: 'getTank', params: idParamsSchema, response: { 200: tankSchema } },
    },
    (request) =>
      getTank(context.db, getCompanyActor(request).company.id, request.params.id, context.getNow()),
  );

  app.patch(
    '/tanks/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'updateTank',
        params: idParamsSchema,
        body: tankChangesSchema,
        response: { 200: tankSchema },
      },
    },
    (request) =>
      updateTank(context, getCompanyActor(request).company.id, request.params.id, request.body),
  );

  app.get(
    '/tanks/:id/chart',
    {
      config: { access: 'view_tanks' },
      schema: {
        operationId: 'getTankChart',
        params: idParamsSchema,
        response: { 200: tankChartSchema },
      },
    },
    (request) => getTankChart(context, getCompanyActor(request).company.id, request.params.id),
  );

  app.post(
    '/ingest/tank-readings',
    {
      config: { access: 'ingest_key' },
      schema: {
        operationId: 'ingestTankReadings',
        body: readingBatchSchema,
        response: { 200: readingBatchResultSchema },
      },
    },
    (request) => ingestReadings(context, getIngestClient(request).companyId, request.body.readings),
  );
};
