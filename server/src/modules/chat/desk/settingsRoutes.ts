import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { pageQuerySchema } from '../../../lib/pagination.ts';
import { idParamsSchema, noContentSchema } from '../../../lib/schemas.ts';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  updateSavedReply,
} from './savedReplyService.ts';
import {
  deskSettingsSchema,
  deskSettingsUpdateSchema,
  newSavedReplySchema,
  savedReplyChangesSchema,
  savedReplyPageSchema,
  savedReplySchema,
} from './schemas.ts';
import { getDeskSettings, saveDeskSettings } from './settingsService.ts';

export const deskSettingsRoutes: FastifyPluginAsyncZod = async (app) => {
  const { db } = app.context;

  app.get(
    '/desk/settings',
    {
      config: { access: 'desk' },
      schema: { operationId: 'getDeskSettings', response: { 200: deskSettingsSchema } },
    },
    () => getDeskSettings(db),
  );

  app.put(
    '/desk/settings',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'saveDeskSettings',
        body: deskSettingsUpdateSchema,
        response: { 200: deskSettingsSchema },
      },
    },
    (request) => saveDeskSettings(db, request.body),
  );

  app.get(
    '/desk/saved-replies',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'listSavedReplies',
        querystring: pageQuerySchema,
        response: { 200: savedReplyPageSchema },
      },
    },
    (request) => listSavedReplies(db, request.query),
  );

  app.post(
    '/desk/saved-replies',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'createSavedReply',
        body: newSavedReplySchema,
        response: { 200: savedReplySchema, 201: savedReplySchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await createSavedReply(db, request.body);
      return reply.code(statusCode).send(entity);
    },
  );

  app.patch(
    '/desk/saved-replies/:id',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'updateSavedReply',
        params: idParamsSchema,
        body: savedReplyChangesSchema,
        response: { 200: savedReplySchema },
      },
    },
    (request) => updateSavedReply(db, request.params.id, request.body),
  );

  app.delete(
    '/desk/saved-replies/:id',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'deleteSavedReply',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteSavedReply(db, request.params.id);
      return reply.code(204).send();
    },
  );
};
