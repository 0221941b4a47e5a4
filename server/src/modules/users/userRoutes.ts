import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { getActor, getCompanyActor } from '../../plugins/authentication.ts';
import { resetPassword } from './passwordService.ts';
import {
  companyUserSchema,
  newUserSchema,
  passwordResetSchema,
  userChangesSchema,
  userPageSchema,
  userQuerySchema,
} from './schemas.ts';
import { getCompanyScope, listUsers, requireUser } from './userQueries.ts';
import { createUser, updateUser } from './userService.ts';

function getScope(request: FastifyRequest): SQL | undefined {
  return getCompanyScope(getCompanyActor(request).company.id);
}

export const userRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/users',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'listUsers',
        querystring: userQuerySchema,
        response: { 200: userPageSchema },
      },
    },
    (request) => listUsers(app.context.db, getScope(request), request.query),
  );

  app.post(
    '/users',
    {
      config: { access: 'manage_users' },
      schema: {
        operationId: 'createUser',
        body: newUserSchema,
        response: { 200: companyUserSchema, 201: companyUserSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await createUser(
        app.context,
        getCompanyActor(request).company.id,
        request.body,
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/users/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'getUser',
        params: idParamsSchema,
        response: { 200: companyUserSchema },
      },
    },
    (request) => requireUser(app.context.db, getScope(request), request.params.id),
  );

  app.patch(
    '/users/:id',
    {
      config: { access: 'manage_users' },
      schema: {
        operationId: 'updateUser',
        params: idParamsSchema,
        body: userChangesSchema,
        response: { 200: companyUserSchema },
      },
    },
    (request) => updateUser(app.context, getScope(request), request.params.id, request.body),
  );

  app.put(
    '/users/:id/password',
    {
      config: { access: 'manage_users' },
      schema: {
        operationId: 'resetUserPassword',
        params: idParamsSchema,
        body: passwordResetSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await resetPassword(
        app.context,
        getActor(request),
        getScope(request),
        request.params.id,
        request.body.password,
      );
      return reply.code(204).send();
    },
  );
};
