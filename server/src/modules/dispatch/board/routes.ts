import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../../lib/schemas.ts';
import { getCompanyActor } from '../../../plugins/authentication.ts';
import { compileBulkSerializer } from '../../../plugins/validation.ts';
import { getBoard, suggestVehicles } from './boardService.ts';
import { boardSchema, suggestionQuerySchema, suggestionsSchema } from './schemas.ts';

export const boardRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/dispatch/board',
    {
      config: { access: 'dispatch' },
      schema: { operationId: 'getBoard', response: { 200: boardSchema } },
      serializerCompiler: compileBulkSerializer,
    },
    (request) => getBoard(app.context, getCompanyActor(request)),
  );

  app.get(
    '/tasks/:id/suggestions',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'suggestVehicles',
        params: idParamsSchema,
        querystring: suggestionQuerySchema,
        response: { 200: suggestionsSchema },
      },
    },
    (request) => {
      const { company } = getCompanyActor(request);
      return suggestVehicles(app.context, company, request.params.id, request.query.loadM3);
    },
  );
};
