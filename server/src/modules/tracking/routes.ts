import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import { compileBulkSerializer } from '../../plugins/validation.ts';
import { scheduleMaintenance } from '../../plugins/maintenance.ts';
import { createIngestLoader } from './ingestLoader.ts';
import { ingestRoutes } from './ingestRoutes.ts';
import { getLiveMap } from './liveMapService.ts';
import { getLocationSharing, ingestPhoneBatch, recordPermissionRefusal } from './phoneService.ts';
import { deleteExpiredPositions } from './retentionService.ts';
import {
  ingestResultSchema,
  liveMapSchema,
  locationSharingSchema,
  phoneBatchSchema,
  trackQuerySchema,
  trackSchema,
} from './schemas.ts';
import { getTrack } from './trackService.ts';

export const trackingRoutes: FastifyPluginAsyncZod = async (app) => {
  const ingestLoader = createIngestLoader(app.context);
  // Two log lines per fix would bury all others. Failures are still logged.
  const { LOG_LEVEL } = app.context.config;
  const logLevel = LOG_LEVEL === 'info' ? 'warn' : LOG_LEVEL;
  await app.register(ingestRoutes, { ingestLoader, logLevel });
  scheduleMaintenance(app, deleteExpiredPositions);

  app.post(
    '/positions',
    {
      config: { access: 'drive' },
      schema: {
        operationId: 'reportPositions',
        body: phoneBatchSchema,
        response: { 200: ingestResultSchema },
      },
    },
    (request) =>
      ingestPhoneBatch(app.context, ingestLoader, getCompanyActor(request), request.body),
  );

  app.get(
    '/positions/sharing',
    {
      config: { access: 'drive' },
      schema: { operationId: 'getLocationSharing', response: { 200: locationSharingSchema } },
    },
    (request) => getLocationSharing(app.context, getCompanyActor(request)),
  );

  app.post(
    '/positions/permission-refusal',
    {
      config: { access: 'drive' },
      schema: { operationId: 'reportPermissionRefusal', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await recordPermissionRefusal(app.context, getCompanyActor(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/vehicles/:id/positions',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'getTrack',
        params: idParamsSchema,
        querystring: trackQuerySchema,
        response: { 200: trackSchema },
      },
      serializerCompiler: compileBulkSerializer,
    },
    (request) =>
      getTrack(
        app.context,
        getCompanyActor(request).company,
        request.params.id,
        request.query.hours,
      ),
  );

  app.get(
    '/map',
    {
      config: { access: 'dispatch' },
      schema: { operationId: 'getLiveMap', response: { 200: liveMapSchema } },
      serializerCompiler: compileBulkSerializer,
    },
    (request) => getLiveMap(app.context, getCompanyActor(request).company),
  );
};
