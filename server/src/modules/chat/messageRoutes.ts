import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { photoQuerySchema, photoResponseSchema, sendPhoto } from '../../lib/photos.ts';
import { refuseUnknown } from '../../lib/refusal.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getActor } from '../../plugins/authentication.ts';
import { getEntryRow, listMessages } from './messageQueries.ts';
import { removeMessage, sendMessage } from './messageService.ts';
import { getConversationScope, resolveParticipant, resolveReadScope } from './participant.ts';
import { getRecordCard } from './recordCardQueries.ts';
import { recordCardSchema, recordReferenceSchema } from './recordSchemas.ts';
import {
  conversationQuerySchema,
  messagePageQuerySchema,
  messagePageSchema,
  newMessageSchema,
  searchPageSchema,
  searchQuerySchema,
  serviceMessageSchema,
} from './schemas.ts';
import { searchMessages } from './searchQueries.ts';

export const messageRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/service/messages',
    {
      config: { access: 'chat' },
      schema: {
        operationId: 'listMessages',
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async (request) => {
      const page = await listMessages(context, getConversationScope(request), request.query);
      // Saves the most frequent request a query: only an empty page can be of an unknown company.
      if (page.items.length === 0) await resolveParticipant(request);
      return page;
    },
  );

  app.post(
    '/service/messages',
    {
      config: { access: 'chat' },
      schema: {
        operationId: 'sendMessage',
        description: 'A photo needs multipart, in which `reference` and `isPrivate` are JSON text.',
        consumes: ['application/json', 'multipart/form-data'],
        querystring: conversationQuerySchema,
        body: newMessageSchema,
        response: { 200: serviceMessageSchema, 201: serviceMessageSchema },
      },
    },
    async (request, reply) => {
      const author = await resolveParticipant(request);
      const { statusCode, entity } = await sendMessage(context, author, request.body);
      return reply.code(statusCode).send(entity);
    },
  );

  app.delete(
    '/service/messages/:id',
    {
      config: { access: 'chat' },
      schema: {
        operationId: 'removeMessage',
        params: idParamsSchema,
        querystring: conversationQuerySchema,
        response: { 200: serviceMessageSchema },
      },
    },
    async (request) => {
      const scope = await resolveReadScope(request);
      return removeMessage(context, scope, getActor(request).user.id, request.params.id);
    },
  );

  app.get(
    '/service/messages/:id/photo',
    {
      config: { access: 'chat' },
      schema: {
        operationId: 'getMessagePhoto',
        params: idParamsSchema,
        querystring: conversationQuerySchema.extend(photoQuerySchema.shape),
        response: { 200: photoResponseSchema },
      },
    },
    async (request, reply) => {
      const scope = await resolveReadScope(request);
      const { photoId } = await getEntryRow(context.db, scope, request.params.id);
      if (photoId === null) throw refuseUnknown('photo');
      return sendPhoto(context.db, reply, photoId, request.query.size);
    },
  );

  app.get(
    '/service/search',
    {
      config: { access: 'chat' },
      schema: {
        operationId: 'searchMessages',
        description: 'Newest first. Without `companyId`, the desk searches every conversation.',
        querystring: searchQuerySchema,
        response: { 200: searchPageSchema },
      },
    },
    async (request) => searchMessages(context, await resolveReadScope(request), request.query),
  );

  app.get(
    '/service/records/:type/:id',
    {
      config: { access: 'chat' },
      schema: {
        operationId: 'getRecordCard',
        params: recordReferenceSchema,
        querystring: conversationQuerySchema,
        response: { 200: recordCardSchema },
      },
    },
    async (request) =>
      getRecordCard(
        context.db,
        await resolveParticipant(request),
        request.params,
        context.getNow(),
      ),
  );
};
