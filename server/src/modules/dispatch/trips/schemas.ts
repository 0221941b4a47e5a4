import { z } from 'zod';
import { STAGE_SOURCES, TRIP_STATUSES } from '../../../db/schema/dispatch.ts';
import { pageQuerySchema } from '../../../lib/pagination.ts';
import {
  createQuantitySchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from '../../../lib/schemas.ts';
import { CONCRETE_AGE_LEVELS, STAGES } from './stageRules.ts';

export const loadSchema = createQuantitySchema(999.9, 'm³');
const tripStatusSchema = z.enum(TRIP_STATUSES).meta({ id: 'TripStatus' });
const stageSchema = z.enum(STAGES).meta({ id: 'TripStage' });

const stageAuthorSchema = z
  .object({ source: z.enum(STAGE_SOURCES), userName: z.string().nullable() })
  .meta({ id: 'StageAuthor' });

const concreteAgeSchema = z
  .object({ minutes: z.number(), level: z.enum(CONCRETE_AGE_LEVELS) })
  .meta({ id: 'ConcreteAge' });

function createStatusMapSchema<Value extends z.ZodType>(
  valueSchema: Value,
): z.ZodObject<Record<(typeof TRIP_STATUSES)[number], z.ZodOptional<Value>>> {
  const shape = Object.fromEntries(TRIP_STATUSES.map((status) => [status, valueSchema.optional()]));
  return z.object(shape as Record<(typeof TRIP_STATUSES)[number], z.ZodOptional<Value>>);
}

const locationShape = { id: z.string(), name: z.string(), lat: z.number(), lng: z.number() };

export const tripSchema = z
  .object({
    id: z.string(),
    taskId: z.string(),
    vehicleId: z.string(),
    driverId: z.string(),
    loadM3: z.number(),
    status: tripStatusSchema,
    stageTimes: createStatusMapSchema(z.date()),
    stageAuthors: createStatusMapSchema(stageAuthorSchema),
    nextStage: stageSchema.nullable(),
    concreteAge: concreteAgeSchema.nullable(),
    estimatedArrivalAt: z.date().nullable(),
    seenAt: z
      .date()
      .nullable()
      .describe(
        'Null until the driver’s app has shown the trip’s current load, grade, site and plant',
      ),
    cancelReason: z.string().nullable(),
    refusedUnloadedAt: z.date().nullable().describe('An Unloaded that came after the cancellation'),
    signaturePhotoUrl: z.string().nullable(),
    canChangeLoad: z.boolean(),
    canCancel: z.boolean(),
    task: z.object({
      code: z.string(),
      grade: z.string(),
      pourPart: z.string(),
      slumpMm: z.number(),
      pump: z.boolean(),
      requiredAt: z.date(),
    }),
    site: z.object({ ...locationShape, customer: z.string(), radiusM: z.number() }),
    plant: z.object(locationShape),
    vehicle: z.object({ plate: z.string(), capacityM3: z.number() }),
    driver: z.object({ name: z.string(), phone: z.string().nullable() }),
  })
  .meta({ id: 'Trip' });

export const loadChangeSchema = z
  .object({ loadM3: loadSchema, confirmOverrun: z.boolean().optional() })
  .meta({ id: 'LoadChange' });

export const newTripSchema = loadChangeSchema
  .extend({ id: idSchema.optional(), taskId: idSchema, vehicleId: idSchema })
  .meta({ id: 'NewTrip' });

export const stageReportSchema = z
  .object({ status: stageSchema, at: instantSchema.optional() })
  .meta({ id: 'StageReport' });

export const tripCancellationSchema = z
  .object({ reason: createRequiredTextSchema(300), deactivateVehicle: z.boolean().optional() })
  .meta({ id: 'TripCancellation' });

export const deliveryReviewSchema = z
  .object({ isDelivered: z.boolean() })
  .meta({ id: 'DeliveryReview' });

export const tripListQuerySchema = pageQuerySchema.extend({
  taskId: idSchema.optional(),
  state: z.enum(['open', 'finished']).optional(),
});

export type Trip = z.infer<typeof tripSchema>;
export type NewTrip = z.infer<typeof newTripSchema>;
export type LoadChange = z.infer<typeof loadChangeSchema>;
export type StageReport = z.infer<typeof stageReportSchema>;
export type TripCancellation = z.infer<typeof tripCancellationSchema>;
export type DeliveryReview = z.infer<typeof deliveryReviewSchema>;
export type TripListQuery = z.infer<typeof tripListQuerySchema>;
