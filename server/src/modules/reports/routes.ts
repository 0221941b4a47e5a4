import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getLocalDate } from '../../lib/calendar.ts';
import { getCompanyActor } from '../../plugins/authentication.ts';
import { getPresetPeriods } from './periodRules.ts';
import { getReport } from './reportService.ts';
import { reportPeriodsSchema, reportQuerySchema, reportSchema } from './schemas.ts';

export const reportRoutes: FastifyPluginAsyncZod = async (app) => {
  const { db, getNow } = app.context;

  app.get(
    '/reports',
    {
      config: { access: 'dispatch' },
      schema: {
        operationId: 'getReport',
        querystring: reportQuerySchema,
        response: { 200: reportSchema },
      },
    },
    (request) => getReport(db, getCompanyActor(request).company, request.query),
  );

  app.get(
    '/reports/periods',
    {
      config: { access: 'dispatch' },
      schema: { operationId: 'getReportPeriods', response: { 200: reportPeriodsSchema } },
    },
    (request) =>
      getPresetPeriods(getLocalDate(getNow(), getCompanyActor(request).company.timeZone)),
  );
};
