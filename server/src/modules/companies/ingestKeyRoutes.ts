import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { pageQuerySchema } from '../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import { createIngestKey, listIngestKeys, revokeIngestKey } from './ingestKeyService.ts';
import { createdIngestKeySchema, ingestKeyPageSchema, newIngestKeySchema } from './schemas.ts';

export const ingestKeyRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/company/ingest-keys',
    {
      config: { access: 'manage_company' },
      schema: {
        operationId: 'listIngestKeys',
        querystring: pageQuerySchema,
        response: { 200: ingestKeyPageSchema },
      },
    },
    (request) => listIngestKeys(app.context.db, getCompanyActor(request).company.id, request.query),
  );

  app.post(
    '/company/ingest-keys',
    {
      config: { access: 'manage_company' },
      schema: {
        operationId: 'createIngestKey',
        body: newIngestKeySchema,
        response: { 200: createdIngestKeySchema, 201: createdIngestKeySchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await createIngestKey(
        app.context,
        getCompanyActor(request).company.id,
        request.body,
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.delete(
    '/company/ingest-keys/:id',
    {
      config: { access: 'manage_company' },
      schema: {
        operationId: 'revokeIngestKey',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeIngestKey(app.context, getCompanyActor(request).company.id, request.params.id);
      return reply.code(204).send();
    },
  );
};
