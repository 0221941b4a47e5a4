import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../lib/schemas.ts';
import { getActor } from '../../plugins/authentication.ts';
import { userSchema } from '../auth/schemas.ts';
import { changePassword } from './passwordService.ts';
import { passwordChangeSchema, profileChangesSchema } from './schemas.ts';
import { updateUser } from './userService.ts';

export const profileRoutes: FastifyPluginAsyncZod = async (app) => {
  app.patch(
    '/profile',
    {
      config: { access: 'signed_in' },
      schema: {
        operationId: 'updateProfile',
        body: profileChangesSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateUser(app.context, undefined, getActor(request).user.id, request.body),
  );

  app.put(
    '/profile/password',
    {
      config: { access: 'signed_in' },
      schema: {
        operationId: 'changePassword',
        body: passwordChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await changePassword(app.context, getActor(request), request.body);
      return reply.code(204).send();
    },
  );
};
