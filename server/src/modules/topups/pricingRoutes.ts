import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.ts';
import {
  getCompanyPrice,
  getPricing,
  listCurrencies,
  savePricing,
  setCompanyPrice,
} from './pricingService.ts';
import {
  companyPriceChangeSchema,
  companyPriceSchema,
  currencySchema,
  pricingSchema,
} from './schemas.ts';

export const pricingRoutes: FastifyPluginAsyncZod = async (app) => {
  const { db } = app.context;

  app.get(
    '/desk/currencies',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'listCurrencies',
        response: { 200: z.object({ items: z.array(currencySchema) }) },
      },
    },
    () => ({ items: listCurrencies() }),
  );

  app.get(
    '/desk/pricing',
    {
      config: { access: 'desk' },
      schema: { operationId: 'getPricing', response: { 200: pricingSchema } },
    },
    () => getPricing(db),
  );

  app.put(
    '/desk/pricing',
    {
      config: { access: 'desk' },
      schema: { operationId: 'savePricing', body: pricingSchema, response: { 200: pricingSchema } },
    },
    (request) => savePricing(db, request.body),
  );

  app.get(
    '/desk/companies/:id/price',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'getCompanyPrice',
        params: idParamsSchema,
        response: { 200: companyPriceSchema },
      },
    },
    (request) => getCompanyPrice(db, request.params.id),
  );

  app.patch(
    '/desk/companies/:id',
    {
      config: { access: 'desk' },
      schema: {
        operationId: 'setCompanyPrice',
        params: idParamsSchema,
        body: companyPriceChangeSchema,
        response: { 200: companyPriceSchema },
      },
    },
    (request) => setCompanyPrice(db, request.params.id, request.body.packagePrice),
  );
};
