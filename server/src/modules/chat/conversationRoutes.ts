import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../lib/schemas.ts';
import { getConversation } from './conversationQueries.ts';
import {
  assignConversation,
  claimConversation,
  publishTyping,
  rateResolution,
  reopenConversation,
  resolveConversation,
} from './conversationService.ts';
import { resolveParticipant } from './participant.ts';
import { advanceReadCursor } from './readCursorService.ts';
import {
  assignmentSchema,
  conversationQuerySchema,
  conversationSchema,
  newRatingSchema,
  readCursorSchema,
  resolutionQuerySchema,
  serviceMessageSchema,
} from './schemas.ts';

const CONVERSATION_ROUTE = {
  querystring: conversationQuerySchema,
  response: { 200: conversationSchema },
};

export const conversationRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/service/conversation',
    {
      config: { access: 'chat' },
      schema: { ...CONVERSATION_ROUTE, operationId: 'getConversation' },
    },
    async (request) => getConversation(context, await resolveParticipant(request)),
  );

  app.put(
    '/service/read-cursor',
    {
      config: { access: 'chat' },
      schema: { ...CONVERSATION_ROUTE, operationId: 'advanceReadCursor', body: readCursorSchema },
    },
    async (request) => {
      const reader = await resolveParticipant(request);
      await advanceReadCursor(context, reader, request.body.sequence);
      return getConversation(context, reader);
    },
  );

  app.post(
    '/service/typing',
    {
      config: { access: 'chat' },
      schema: {
        operationId: 'publishTyping',
        querystring: conversationQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await publishTyping(context, await resolveParticipant(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/service/ratings',
    {
      // Managers and dispatchers: everyone in the chat but the desk.
      config: { access: 'dispatch' },
      schema: {
        operationId: 'rateResolution',
        querystring: conversationQuerySchema,
        body: newRatingSchema,
        response: { 200: serviceMessageSchema, 201: serviceMessageSchema },
      },
    },
    async (request, reply) => {
      const customer = await resolveParticipant(request);
      const { statusCode, entity } = await rateResolution(context, customer, request.body);
      return reply.code(statusCode).send(entity);
    },
  );

  app.post(
    '/service/conversation/claim',
    {
      config: { access: 'desk' },
      schema: { ...CONVERSATION_ROUTE, operationId: 'claimConversation' },
    },
    async (request) => {
      const agent = await resolveParticipant(request);
      await claimConversation(context, agent);
      return getConversation(context, agent);
    },
  );

  app.put(
    '/service/conversation/assignee',
    {
      config: { access: 'desk' },
      schema: { ...CONVERSATION_ROUTE, operationId: 'assignConversation', body: assignmentSchema },
    },
    async (request) => {
      const agent = await resolveParticipant(request);
      await assignConversation(context, agent, request.body.assigneeId);
      return getConversation(context, agent);
    },
  );

  app.post(
    '/service/conversation/resolve',
    {
      config: { access: 'desk' },
      schema: {
        ...CONVERSATION_ROUTE,
        operationId: 'resolveConversation',
        querystring: resolutionQuerySchema,
      },
    },
    async (request) => {
      const agent = await resolveParticipant(request);
      await resolveConversation(context, agent, request.query.seenSequence);
      return getConversation(context, agent);
    },
  );

  app.post(
    '/service/conversation/reopen',
    {
      config: { access: 'desk' },
      schema: { ...CONVERSATION_ROUTE, operationId: 'reopenConversation' },
    },
    async (request) => {
      const agent = await resolveParticipant(request);
      await reopenConversation(context, agent);
      return getConversation(context, agent);
    },
  );
};
