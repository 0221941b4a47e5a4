import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../lib/schemas.ts';
import { getActor } from '../../plugins/authentication.ts';
import { scheduleMaintenance } from '../../plugins/maintenance.ts';
import { accountSchema, credentialsSchema, signInResultSchema } from './schemas.ts';
import { deleteExpiredSessions, endSession } from './sessionService.ts';
import { deleteExpiredFailures } from './signInLockService.ts';
import { signIn } from './signInService.ts';

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  scheduleMaintenance(app, deleteExpiredSessions);
  scheduleMaintenance(app, deleteExpiredFailures);

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'signIn',
        body: credentialsSchema,
        response: { 200: signInResultSchema },
      },
    },
    (request) => signIn(app.context, request.body),
  );

  app.get(
    '/auth/account',
    {
      config: { access: 'signed_in' },
      schema: { operationId: 'getAccount', response: { 200: accountSchema } },
    },
    (request) => getActor(request),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'signed_in' },
      schema: { operationId: 'signOut', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await endSession(app.context, getActor(request));
      return reply.code(204).send();
    },
  );
};
