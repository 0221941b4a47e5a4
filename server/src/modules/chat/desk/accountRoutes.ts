import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { IS_DESK_USER, users } from '../../../db/schema/users.ts';
import { idParamsSchema, noContentSchema } from '../../../lib/schemas.ts';
import { getActor } from '../../../plugins/authentication.ts';
import { userSchema } from '../../auth/schemas.ts';
import { DESK_GRANTS, FIRST_MANAGER_GRANTS } from '../../users/accountService.ts';
import { resetPassword } from '../../users/passwordService.ts';
import { newAccountSchema, passwordResetSchema } from '../../users/schemas.ts';
import {
  createAccount,
  IS_PENDING_MANAGER,
  listAccounts,
  setDeskAccountActive,
} from './accountService.ts';
import { accountPageSchema, activationSchema, deskListQuerySchema } from './schemas.ts';

/** The two kinds of account that the desk administers. */
const ACCOUNT_RESOURCES = [
  {
    path: '/desk/accounts',
    grants: DESK_GRANTS,
    listScope: IS_DESK_USER,
    operationIds: {
      list: 'listDeskAccounts',
      create: 'createDeskAccount',
      reset: 'resetDeskAccountPassword',
    },
  },
  {
    path: '/desk/managers',
    grants: FIRST_MANAGER_GRANTS,
    // A company's managers are listed in its summary.
    listScope: IS_PENDING_MANAGER,
    operationIds: {
      list: 'listPendingManagers',
      create: 'createFirstManager',
      reset: 'resetManagerPassword',
    },
  },
];

export const deskAccountRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  for (const { path, grants, listScope, operationIds } of ACCOUNT_RESOURCES) {
    app.get(
      path,
      {
        config: { access: 'desk' },
        schema: {
          operationId: operationIds.list,
          querystring: deskListQuerySchema,
          response: { 200: accountPageSchema },
        },
      },
      (request) => listAccounts(context.db, listScope, request.query),
    );

    app.post(
      path,
      {
        config: { access: 'desk' },
        schema: {
          operationId: operationIds.create,
          body: newAccountSchema,
          response: { 200: userSchema, 201: userSchema },
        },
      },
      async (request, reply) => {
        const { statusCode, entity } = await createAccount(context, request.body, grants);
        return reply.code(statusCode).send(entity);
      },
    );

    app.put(
      `${path}/:id/password`,
      {
        config: { access: 'desk' },
        schema: {
          operationId: operationIds.reset,
          params: idParamsSchema,
          body: passwordResetSchema,
          response: { 204: noContentSchema },
        },
      },
      async (request, reply) => {
        const { params, body } = request;
        const scope = eq(users.role, grants.role);
        await resetPassword(context, getActor(request), scope, params.id, body.password);
        return reply.code(204).send();
      },
    );
  }

  app.patch(
    '/desk/accounts/:id',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'updateDeskAccount',
        params: idParamsSchema,
        body: activationSchema,
        response: { 200: userSchema },
      },
    },
    (request) =>
      setDeskAccountActive(
        context,
        getActor(request).user.id,
        request.params.id,
        request.body.active,
      ),
  );
};
