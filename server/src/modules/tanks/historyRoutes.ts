import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { pageQuerySchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import { calibrationHistory, listHistory, refillHistory } from './historyQueries.ts';
import { calibrateTank, deleteRefill, recordRefill } from './operationService.ts';
import {
  calibrationPageSchema,
  calibrationSchema,
  newCalibrationSchema,
  newRefillSchema,
  refillPageSchema,
  refillParamsSchema,
  refillSchema,
} from './schemas.ts';

export const historyRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/tanks/:id/refills',
    {
      config: { access: 'view_tanks' },
      schema: {
        operationId: 'listTankRefills',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: refillPageSchema },
      },
    },
    (request) => {
      const { company } = getCompanyActor(request);
      return listHistory(context, refillHistory, company.id, request.params.id, request.query);
    },
  );

  app.post(
    '/tanks/:id/refills',
    {
      config: { access: 'operate_tanks' },
      schema: {
        operationId: 'recordTankRefill',
        params: idParamsSchema,
        body: newRefillSchema,
        response: { 200: refillSchema, 201: refillSchema },
      },
    },
    async (request, reply) => {
      const creation = await recordRefill(
        context,
        getCompanyActor(request),
        request.params.id,
        request.body,
      );
      return reply.code(creation.statusCode).send(creation.entity);
    },
  );

  app.delete(
    '/tanks/:id/refills/:refillId',
    {
      config: { access: 'operate_tanks' },
      schema: {
        operationId: 'deleteTankRefill',
        params: refillParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { company } = getCompanyActor(request);
      await deleteRefill(context, company.id, request.params.id, request.params.refillId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/tanks/:id/calibrations',
    {
      config: { access: 'view_tanks' },
      schema: {
        operationId: 'listTankCalibrations',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: calibrationPageSchema },
      },
    },
    (request) => {
      const { company } = getCompanyActor(request);
      return listHistory(context, calibrationHistory, company.id, request.params.id, request.query);
    },
  );

  app.post(
    '/tanks/:id/calibrations',
    {
      config: { access: 'operate_tanks' },
      schema: {
        operationId: 'calibrateTank',
        params: idParamsSchema,
        body: newCalibrationSchema,
        response: { 200: calibrationSchema, 201: calibrationSchema },
      },
    },
    async (request, reply) => {
      const creation = await calibrateTank(
        context,
        getCompanyActor(request),
        request.params.id,
        request.body,
      );
      return reply.code(creation.statusCode).send(creation.entity);
    },
  );
};
