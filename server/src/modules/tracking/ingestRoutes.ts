import fastifyFormbody from '@fastify/formbody';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { refuseUnknown } from '../../lib/refusal.ts';
import { getIngestClient } from '../../plugins/authentication.ts';
import { osmandBodySchema, osmandParametersSchema, parseOsmandRequest } from './formats/osmand.ts';
import { parseTraccarForward, traccarForwardSchema } from './formats/traccar.ts';
import type { IngestLoader } from './ingestLoader.ts';
import {
  ingestResultSchema,
  trackerBatchSchema,
  type IngestResult,
  type TrackerFix,
} from './schemas.ts';

const config = { access: 'ingest_key' } as const;
const response = { 200: ingestResultSchema };
const osmandSchema = {
  params: z.object({ ingestKey: z.string() }),
  querystring: osmandParametersSchema,
  response,
};

export const ingestRoutes: FastifyPluginAsyncZod<{ ingestLoader: IngestLoader }> = async (
  app,
  { ingestLoader },
) => {
  const { getNow } = app.context;
  await app.register(fastifyFormbody);

  function ingestBatch(request: FastifyRequest, fixes: TrackerFix[]): Promise<IngestResult> {
    const { companyId } = getIngestClient(request);
    return ingestLoader.load({ source: 'tracker', companyId, fixes });
  }

  async function ingestSingleFix(request: FastifyRequest, fix: TrackerFix): Promise<IngestResult> {
    const result = await ingestBatch(request, [fix]);
    if (result.discardedItems[0]?.reason === 'unknown_tracker') throw refuseUnknown('tracker ID');
    return result;
  }

  app.post(
    '/ingest/positions',
    { config, schema: { operationId: 'ingestPositions', body: trackerBatchSchema, response } },
    (request) => ingestBatch(request, request.body.positions),
  );

  app.get(
    '/ingest/osmand/:ingestKey',
    { config, schema: { operationId: 'ingestOsmandQuery', ...osmandSchema } },
    (request) => ingestSingleFix(request, parseOsmandRequest(request.query, null, getNow())),
  );

  app.post(
    '/ingest/osmand/:ingestKey',
    {
      config,
      schema: {
        operationId: 'ingestOsmandBody',
        consumes: ['application/json', 'application/x-www-form-urlencoded'],
        body: osmandBodySchema,
        ...osmandSchema,
      },
    },
    (request) =>
      ingestSingleFix(request, parseOsmandRequest(request.query, request.body, getNow())),
  );

  app.post(
    '/ingest/traccar',
    {
      config,
      schema: { operationId: 'ingestTraccarForward', body: traccarForwardSchema, response },
    },
    (request) => ingestSingleFix(request, parseTraccarForward(request.body, getNow())),
  );
};
