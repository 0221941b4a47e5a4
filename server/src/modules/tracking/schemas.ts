import { z } from 'zod';
import {
  createIntegerSchema,
  deviceTimeSchema,
  idSchema,
  sanitizeText,
} from '../../lib/schemas.ts';
import { positionSchema, vehicleSchema } from '../vehicles/schemas.ts';
import { DISCARD_REASONS, type ReportedFix } from './fixRules.ts';

const MAX_BATCH_SIZE = 500;
const BATCH_SIZE_ERROR = `Send at most ${MAX_BATCH_SIZE} positions at once.`;

export const trackerIdSchema = z.string({ error: 'Send the tracker ID.' }).overwrite(sanitizeText);

// Ranges are not checked here: a fix outside them is discarded, and the rest of its batch is stored.
const reportedFixSchema = z.object({
  at: deviceTimeSchema,
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  speedKmh: z.number().nullish(),
  headingDeg: z.number().nullish(),
  accuracyM: z.number().nullish(),
});

export const trackerBatchSchema = z
  .object({
    positions: z
      .array(
        reportedFixSchema.extend({ trackerId: trackerIdSchema, ignition: z.boolean().nullish() }),
      )
      .max(MAX_BATCH_SIZE, BATCH_SIZE_ERROR),
  })
  .meta({ id: 'TrackerBatch' });

export const phoneBatchSchema = z
  .object({
    vehicleId: idSchema,
    positions: z
      .array(reportedFixSchema.meta({ id: 'PhoneFix' }))
      .max(MAX_BATCH_SIZE, BATCH_SIZE_ERROR),
  })
  .meta({ id: 'PhoneBatch' });

export const ingestResultSchema = z
  .object({
    storedCount: z.number(),
    discardedItems: z.array(z.object({ index: z.number(), reason: z.enum(DISCARD_REASONS) })),
  })
  .meta({ id: 'IngestResult' });

export const locationSharingSchema = z
  .object({
    vehicle: vehicleSchema
      .pick({ id: true, plate: true, active: true })
      .extend({ isServiceExpired: z.boolean().describe('It cannot be assigned until a top-up') })
      .nullable(),
    shouldReport: z.boolean().describe('The driver has an active vehicle without a tracker'),
  })
  .meta({ id: 'LocationSharing' });

export const trackQuerySchema = z.object({
  hours: z.coerce.number().pipe(createIntegerSchema(1, 72)).default(12),
});

export const trackSchema = z
  .object({
    plate: z.string(),
    items: z.array(
      positionSchema
        .extend({
          vehicleId: z.string(),
          trackerId: z.string().nullable(),
          isAfterGap: z.boolean().describe('The vehicle was offline before this fix'),
        })
        .meta({ id: 'TrackPoint' }),
    ),
  })
  .meta({ id: 'Track' });

const liveTripSchema = z
  .object({
    id: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    grade: z.string(),
    loadM3: z.number(),
    assignedAt: z.date(),
    estimatedArrivalAt: z.date().nullable(),
  })
  .meta({ id: 'LiveTrip' });

const liveVehicleSchema = vehicleSchema
  .pick({
    id: true,
    plate: true,
    plantName: true,
    driver: true,
    status: true,
    lastPosition: true,
    offlineAt: true,
  })
  .extend({ trip: liveTripSchema.nullable() })
  .meta({ id: 'LiveVehicle' });

export const liveMapSchema = z
  .object({
    vehicles: z.array(liveVehicleSchema),
    plants: z.array(
      z.object({ id: z.string(), name: z.string(), lat: z.number(), lng: z.number() }),
    ),
    sites: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        siteLat: z.number(),
        siteLng: z.number(),
        siteRadiusM: z.number(),
      }),
    ),
  })
  .meta({ id: 'LiveMap' });

export type TrackerFix = ReportedFix & { trackerId: string };
export type PhoneBatch = z.infer<typeof phoneBatchSchema>;
export type IngestResult = z.infer<typeof ingestResultSchema>;
export type LocationSharing = z.infer<typeof locationSharingSchema>;
export type Track = z.infer<typeof trackSchema>;
export type LiveTrip = z.infer<typeof liveTripSchema>;
export type LiveMap = z.infer<typeof liveMapSchema>;
