import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  photoQuerySchema,
  photoResponseSchema,
  photoUploadSchema,
  sendPhoto,
} from '../../../lib/photos.ts';
import { idParamsSchema, idSchema } from '../../../lib/schemas.ts';
import { getCompanyActor } from '../../../plugins/authentication.ts';
import { tripSchema } from './schemas.ts';
import { requireSignatureAccess, saveSignaturePhoto } from './signatureService.ts';

export const signatureRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.post(
    '/trips/:id/signature',
    {
      config: { access: 'view_trips' },
      schema: {
        operationId: 'saveSignaturePhoto',
        consumes: ['multipart/form-data'],
        params: idParamsSchema,
        body: z.object({ photo: photoUploadSchema }),
        response: { 200: tripSchema },
      },
    },
    (request) =>
      saveSignaturePhoto(context, getCompanyActor(request), request.params.id, request.body.photo),
  );

  app.get(
    '/trips/:id/signature/:photoId',
    {
      config: { access: 'view_trips' },
      schema: {
        operationId: 'getSignaturePhoto',
        params: idParamsSchema.extend({ photoId: idSchema }),
        querystring: photoQuerySchema,
        response: { 200: photoResponseSchema },
      },
    },
    async (request, reply) => {
      await requireSignatureAccess(context.db, getCompanyActor(request), request.params);
      return sendPhoto(context.db, reply, request.params.photoId, request.query.size);
    },
  );
};
