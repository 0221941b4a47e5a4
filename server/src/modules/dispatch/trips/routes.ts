import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../../lib/pagination.ts';
import { idParamsSchema } from '../../../lib/schemas.ts';
import { getCompanyActor } from '../../../plugins/authentication.ts';
import {
  deliveryReviewSchema,
  loadChangeSchema,
  newTripSchema,
  stageReportSchema,
  tripCancellationSchema,
  tripListQuerySchema,
  tripSchema,
} from './schemas.ts';
import { recordStage, reviewRefusedUnloaded } from './stageService.ts';
import { getTrip, listTrips } from './tripQueries.ts';
import { assignTrip, cancelTrip, changeLoad, markTripSeen } from './tripService.ts';

const singleTripSchema = { params: idParamsSchema, response: { 200: tripSchema } };

export const tripRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/trips',
    {
      config: { access: 'view_trips' },
      schema: {
        operationId: 'listTrips',
        querystring: tripListQuerySchema,
        response: { 200: createPageSchema(tripSchema).meta({ id: 'TripPage' }) },
      },
    },
    (request) => listTrips(context, getCompanyActor(request), request.query),
  );

  app.post(
    '/trips',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'assignTrip',
        body: newTripSchema,
        response: { 200: tripSchema, 201: tripSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await assignTrip(
        context,
        getCompanyActor(request),
        request.body,
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/trips/:id',
    { config: { access: 'view_trips' }, schema: { operationId: 'getTrip', ...singleTripSchema } },
    (request) => getTrip(context.db, getCompanyActor(request), context.getNow(), request.params.id),
  );

  app.patch(
    '/trips/:id',
    {
      config: { access: 'dispatch' },
      schema: { operationId: 'changeLoad', body: loadChangeSchema, ...singleTripSchema },
    },
    (request) => changeLoad(context, getCompanyActor(request), request.params.id, request.body),
  );

  app.post(
    '/trips/:id/stages',
    {
      config: { access: 'view_trips' },
      schema: { operationId: 'recordStage', body: stageReportSchema, ...singleTripSchema },
    },
    (request) => recordStage(context, getCompanyActor(request), request.params.id, request.body),
  );

  app.post(
    '/trips/:id/seen',
    { config: { access: 'drive' }, schema: { operationId: 'markTripSeen', ...singleTripSchema } },
    (request) => markTripSeen(context, getCompanyActor(request), request.params.id),
  );

  app.post(
    '/trips/:id/cancel',
    {
      config: { access: 'dispatch' },
      schema: { operationId: 'cancelTrip', body: tripCancellationSchema, ...singleTripSchema },
    },
    (request) => cancelTrip(context, getCompanyActor(request), request.params.id, request.body),
  );

  app.post(
    '/trips/:id/delivery-review',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'reviewRefusedUnloaded',
        body: deliveryReviewSchema,
        ...singleTripSchema,
      },
    },
    (request) =>
      reviewRefusedUnloaded(context, getCompanyActor(request), request.params.id, request.body),
  );
};
