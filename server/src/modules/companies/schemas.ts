import { z } from 'zod';
import { createPageSchema } from '../../lib/pagination.ts';
import { createIntegerSchema, createTextSchema, idSchema, nameSchema } from '../../lib/schemas.ts';
import { plantFieldsSchema } from '../sites/schemas.ts';
import { normalizeTimeZone } from './timeZoneRules.ts';

export const timeZoneSchema = createTextSchema(64)
  .transform(normalizeTimeZone)
  .pipe(z.string({ error: 'Choose a time zone from the list, such as Europe/Berlin.' }));

export const timeZoneListSchema = createPageSchema(
  z.object({ id: z.string(), name: z.string() }).meta({ id: 'TimeZone' }),
).meta({ id: 'TimeZoneList' });

export const newCompanySchema = z
  .object({
    id: idSchema.optional(),
    name: nameSchema,
    timeZone: timeZoneSchema,
    plant: plantFieldsSchema,
  })
  .meta({ id: 'NewCompany' });

export const companyChangesSchema = z
  .object({
    name: nameSchema,
    timeZone: timeZoneSchema,
    concreteAgeLimitMinutes: createIntegerSchema(10, 600),
  })
  .partial()
  .meta({ id: 'CompanyChanges' });

const ingestKeySchema = z
  .object({ id: z.string(), name: z.string(), createdAt: z.date() })
  .meta({ id: 'IngestKey' });

export const ingestKeyPageSchema = createPageSchema(ingestKeySchema).meta({ id: 'IngestKeyPage' });

export const newIngestKeySchema = z
  .object({ id: idSchema.optional(), name: nameSchema })
  .meta({ id: 'NewIngestKey' });

export const createdIngestKeySchema = ingestKeySchema
  .extend({
    ingestKey: z
      .string()
      .nullable()
      .describe('Null on a repeated request, since only its hash is stored'),
  })
  .meta({ id: 'CreatedIngestKey' });

export type NewCompany = z.infer<typeof newCompanySchema>;
export type CompanyChanges = z.infer<typeof companyChangesSchema>;
export type IngestKey = z.infer<typeof ingestKeySchema>;
export type NewIngestKey = z.infer<typeof newIngestKeySchema>;
export type CreatedIngestKey = z.infer<typeof createdIngestKeySchema>;
