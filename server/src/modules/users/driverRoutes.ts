import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import {
  companyUserSchema,
  driverQuerySchema,
  newAccountSchema,
  userChangesSchema,
  userPageSchema,
} from './schemas.ts';
import { getCompanyScope, listUsers, requireUser } from './userQueries.ts';
import { createUser, updateUser } from './userService.ts';

function getScope(request: FastifyRequest): SQL | undefined {
  return getCompanyScope(getCompanyActor(request).company.id, 'driver');
}

export const driverRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/drivers',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'listDrivers',
        querystring: driverQuerySchema,
        response: { 200: userPageSchema },
      },
    },
    (request) => listUsers(app.context.db, getScope(request), request.query),
  );

  app.post(
    '/drivers',
    {
      config: { access: 'manage_users' },
      schema: {
        operationId: 'createDriver',
        body: newAccountSchema,
        response: { 200: companyUserSchema, 201: companyUserSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await createUser(
        app.context,
        getCompanyActor(request).company.id,
        { ...request.body, role: 'driver', tankPermission: false },
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/drivers/:id',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'getDriver',
        params: idParamsSchema,
        response: { 200: companyUserSchema },
      },
    },
    (request) => requireUser(app.context.db, getScope(request), request.params.id),
  );

  app.patch(
    '/drivers/:id',
    {
      config: { access: 'manage_users' },
      schema: {
        operationId: 'updateDriver',
        params: idParamsSchema,
        body: userChangesSchema,
        response: { 200: companyUserSchema },
      },
    },
    (request) => updateUser(app.context, getScope(request), request.params.id, request.body),
  );
};
