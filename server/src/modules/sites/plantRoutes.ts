import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import { createPlant, listPlants, requirePlant, updatePlant } from './plantService.ts';
import {
  newPlantSchema,
  plantChangesSchema,
  plantPageSchema,
  plantSchema,
  siteQuerySchema,
} from './schemas.ts';

export const plantRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/plants',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'listPlants',
        querystring: siteQuerySchema,
        response: { 200: plantPageSchema },
      },
    },
    (request) => listPlants(app.context.db, getCompanyActor(request).company.id, request.query),
  );

  app.post(
    '/plants',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'createPlant',
        body: newPlantSchema,
        response: { 200: plantSchema, 201: plantSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await createPlant(
        app.context,
        getCompanyActor(request).company.id,
        request.body,
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/plants/:id',
    {
      config: { access: 'dispatch' },
      schema: { operationId: 'getPlant', params: idParamsSchema, response: { 200: plantSchema } },
    },
    (request) =>
      requirePlant(app.context.db, getCompanyActor(request).company.id, request.params.id),
  );

  app.patch(
    '/plants/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'updatePlant',
        params: idParamsSchema,
        body: plantChangesSchema,
        response: { 200: plantSchema },
      },
    },
    (request) =>
      updatePlant(
        app.context,
        getCompanyActor(request).company.id,
        request.params.id,
        request.body,
      ),
  );
};
