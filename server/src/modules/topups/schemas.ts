import { z } from 'zod';
import { TOP_UP_STATUSES } from '../../db/schema/topups.ts';
import { pageQuerySchema } from '../../lib/pagination.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  searchSchema,
} from '../../lib/schemas.ts';
import { MAX_PACKAGE_PRICE, PACKAGE_MONTHS } from './topUpRules.ts';

export const CURRENCY_CODES = Intl.supportedValuesOf('currency');

const topUpStatusSchema = z.enum(TOP_UP_STATUSES).meta({ id: 'TopUpStatus' });

export const topUpOrderSchema = z
  .object({
    id: z.string(),
    reference: z.string(),
    companyId: z.string(),
    companyName: z.string(),
    vehicleId: z.string(),
    plate: z.string(),
    months: z.number(),
    amount: z.number(),
    currency: z.string(),
    status: topUpStatusSchema,
    createdAt: z.date(),
    newExpiry: z
      .string()
      .nullable()
      .describe('While submitted, the expiry that a payment today would give; null if rejected'),
    rejectionReason: z.string().nullable(),
    paymentInstructions: z.string(),
    history: z.array(
      z
        .object({ status: topUpStatusSchema, at: z.date(), userName: z.string().nullable() })
        .meta({ id: 'TopUpStep' }),
    ),
  })
  .meta({ id: 'TopUpOrder' });

export const topUpFilterSchema = z.object({
  search: searchSchema,
  companyId: idSchema.optional().describe('The desk selects one customer with it'),
});

export const topUpQuerySchema = pageQuerySchema.extend({
  vehicleId: idSchema.optional(),
  status: topUpStatusSchema.optional(),
  ...topUpFilterSchema.shape,
});

export const topUpCountsSchema = z
  .object({ submitted: z.number(), applied: z.number(), rejected: z.number() })
  .meta({ id: 'TopUpCounts' });

export const topUpQuoteSchema = z
  .object({
    vehicleId: z.string(),
    currency: z.string(),
    packagePrice: z.number().nullable(),
    packages: z
      .array(
        z
          .object({ months: z.number(), amount: z.number(), newExpiry: z.string() })
          .meta({ id: 'TopUpPackage' }),
      )
      .describe('Empty while the company has no price'),
    submittedOrderId: z.string().nullable(),
  })
  .meta({ id: 'TopUpQuote' });

export const newTopUpOrderSchema = z
  .object({
    id: idSchema.optional(),
    vehicleId: idSchema,
    months: z.literal(PACKAGE_MONTHS, { error: 'Choose 1, 3, 6, 12 or 24 months.' }),
    quotedAmount: z
      .number()
      .optional()
      .describe('The amount that the user saw; the order is refused if it no longer applies'),
    quotedCurrency: z.string().max(3).optional().describe('The currency of `quotedAmount`'),
  })
  .meta({ id: 'NewTopUpOrder' });

export const topUpRejectionSchema = z
  .object({ reason: createRequiredTextSchema(500) })
  .meta({ id: 'TopUpRejection' });

const packagePriceSchema = z
  .number({ error: 'Enter a price.' })
  .min(0.01, { error: 'Enter more than 0.', abort: true })
  .max(MAX_PACKAGE_PRICE, `Enter at most ${MAX_PACKAGE_PRICE.toLocaleString('en')}.`)
  .refine((price) => Number(price.toFixed(2)) === price, 'Use at most two decimals.')
  .nullable()
  .describe('Per vehicle and month');

export const pricingSchema = z
  .object({
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .refine((code) => CURRENCY_CODES.includes(code), 'Use a currency code such as USD or EUR.'),
    paymentInstructions: createTextSchema(2_000),
    defaultPackagePrice: packagePriceSchema,
  })
  .meta({ id: 'Pricing' });

export const currencySchema = z
  .object({ code: z.string(), name: z.string() })
  .meta({ id: 'Currency' });

export const companyPriceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    currency: z.string(),
    packagePrice: z.number().nullable().describe('Null when the default price applies'),
    defaultPackagePrice: z.number().nullable(),
  })
  .meta({ id: 'CompanyPrice' });

export const companyPriceChangeSchema = z
  .object({ packagePrice: packagePriceSchema })
  .meta({ id: 'CompanyPriceChange' });

export type TopUpOrder = z.infer<typeof topUpOrderSchema>;
export type TopUpFilter = z.infer<typeof topUpFilterSchema>;
export type TopUpQuery = z.infer<typeof topUpQuerySchema>;
export type TopUpCounts = z.infer<typeof topUpCountsSchema>;
export type TopUpQuote = z.infer<typeof topUpQuoteSchema>;
export type NewTopUpOrder = z.infer<typeof newTopUpOrderSchema>;
export type Pricing = z.infer<typeof pricingSchema>;
export type Currency = z.infer<typeof currencySchema>;
export type CompanyPrice = z.infer<typeof companyPriceSchema>;
