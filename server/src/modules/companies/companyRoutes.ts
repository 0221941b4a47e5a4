import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getActor, getCompanyActor } from '../../plugins/authentication.ts';
import { companySchema } from '../auth/schemas.ts';
import { setUpCompany, updateCompany } from './companyService.ts';
import { companyChangesSchema, newCompanySchema, timeZoneListSchema } from './schemas.ts';
import { listTimeZones } from './timeZoneService.ts';

export const companyRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/company',
    {
      config: { access: 'set_up_company' },
      schema: {
        operationId: 'setUpCompany',
        body: newCompanySchema,
        response: { 200: companySchema, 201: companySchema },
      },
    },
    async (request, reply) => {
      const { statusCode, entity } = await setUpCompany(
        app.context,
        getActor(request).user.id,
        request.body,
      );
      return reply.code(statusCode).send(entity);
    },
  );

  app.get(
    '/company',
    {
      config: { access: 'view_company' },
      schema: { operationId: 'getCompany', response: { 200: companySchema } },
    },
    (request) => getCompanyActor(request).company,
  );

  app.patch(
    '/company',
    {
      config: { access: 'manage_company' },
      schema: {
        operationId: 'updateCompany',
        body: companyChangesSchema,
        response: { 200: companySchema },
      },
    },
    (request) => updateCompany(app.context, getCompanyActor(request).company.id, request.body),
  );

  app.get(
    '/time-zones',
    {
      config: { access: 'signed_in' },
      schema: { operationId: 'listTimeZones', response: { 200: timeZoneListSchema } },
    },
    async () => ({ items: await listTimeZones(), nextCursor: null }),
  );
};
