import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import {
  newVehicleSchema,
  vehicleChangesSchema,
  vehiclePageSchema,
  vehicleQuerySchema,
  vehicleSchema,
} from './schemas.ts';
import { listVehicles } from './vehicleListQueries.ts';
import { requireVehicle } from './vehicleQueries.ts';
import { createVehicle, updateVehicle } from './vehicleService.ts';

export const vehicleRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/vehicles',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'listVehicles',
        querystring: vehicleQuerySchema,
        response: { 200: vehiclePageSchema },
      },
    },
    (request) => listVehicles(app.context, getCompanyActor(request).company, request.query),
  );

  app.post(
    '/vehicles',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'createVehicle',
        body: newVehicleSchema,
        response: { 200: vehicleSchema, 201: vehicleSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await createVehicle(
        app.context,
        getCompanyActor(request).company,
        request.body,
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/vehicles/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'getVehicle',
        params: idParamsSchema,
        response: { 200: vehicleSchema },
      },
    },
    (request) =>
      requireVehicle(
        app.context.db,
        getCompanyActor(request).company,
        app.context.getNow(),
        request.params.id,
      ),
  );

  app.patch(
    '/vehicles/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'updateVehicle',
        params: idParamsSchema,
        body: vehicleChangesSchema,
        response: { 200: vehicleSchema },
      },
    },
    (request) =>
      updateVehicle(app.context, getCompanyActor(request).company, request.params.id, request.body),
  );
};
