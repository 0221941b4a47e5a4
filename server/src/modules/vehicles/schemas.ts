import { z } from 'zod';
import { OPEN_TRIP_STATUSES } from '../../db/schema/dispatch.ts';
import { POSITION_SOURCES } from '../../db/schema/vehicles.ts';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import {
  createCodeSchema,
  createQuantitySchema,
  createTextSchema,
  idSchema,
  searchSchema,
} from '../../lib/schemas.ts';
import { UNAVAILABLE_REASONS, VEHICLE_STATUSES } from './vehicleRules.ts';

const vehicleStatusSchema = z.enum(VEHICLE_STATUSES).meta({ id: 'VehicleStatus' });

export const positionSchema = z
  .object({
    at: z.date(),
    lat: z.number(),
    lng: z.number(),
    speedKmh: z.number().nullable(),
    headingDeg: z.number().nullable(),
    ignition: z.boolean().nullable(),
    source: z.enum(POSITION_SOURCES),
  })
  .meta({ id: 'Position' });

export const vehicleSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    plate: z.string(),
    trackerId: z.string().nullable(),
    capacityM3: z.number(),
    active: z.boolean(),
    plantId: z.string(),
    plantName: z.string(),
    driverId: z.string().nullable(),
    driver: z
      .object({
        id: z.string(),
        name: z.string(),
        phone: z.string().nullable(),
        active: z.boolean(),
      })
      .nullable(),
    serviceExpiry: z.string(),
    serviceDaysLeft: z.number().describe('0 on the expiry day, negative once expired'),
    isServiceExpiring: z.boolean().describe('Expired, or expires within 14 days'),
    status: vehicleStatusSchema,
    workStatus: vehicleStatusSchema.exclude(['offline', 'inactive']).meta({ id: 'WorkStatus' }),
    unavailableReason: z.enum(UNAVAILABLE_REASONS).meta({ id: 'UnavailableReason' }).nullable(),
    waitingSince: z.date(),
    lastPosition: positionSchema.nullable(),
    offlineAt: z.date().nullable().describe('It is offline after this time, unless a fix arrives'),
    openTrip: z
      .object({ id: z.string(), taskId: z.string(), status: z.enum(OPEN_TRIP_STATUSES) })
      .nullable(),
  })
  .meta({ id: 'Vehicle' });

const vehicleCountsSchema = z.object({
  all: z.number(),
  active: z.number(),
  on_trip: z.number(),
  offline: z.number(),
  expiring: z.number(),
  inactive: z.number(),
});

const vehicleGroupSchema = vehicleCountsSchema.keyof().meta({ id: 'VehicleGroup' });

export const vehicleQuerySchema = pageQuerySchema.extend({
  search: searchSchema.describe('Matches the plate, the tracker id or the driver’s name'),
  group: vehicleGroupSchema.default('all'),
});

export const vehiclePageSchema = createPageSchema(vehicleSchema)
  .extend({
    counts: vehicleCountsSchema.describe('Matches of `search` in each group'),
  })
  .meta({ id: 'VehiclePage' });

const vehicleFieldsSchema = z.object({
  plate: createCodeSchema(20),
  capacityM3: createQuantitySchema(100, 'm³'),
  plantId: idSchema,
  driverId: idSchema.nullish(),
  trackerId: createTextSchema(64)
    .transform((trackerId) => trackerId || null)
    .nullish(),
});

export const newVehicleSchema = vehicleFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'NewVehicle' });

export const vehicleChangesSchema = vehicleFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
  .meta({ id: 'VehicleChanges' });

export type VehicleGroup = z.infer<typeof vehicleGroupSchema>;
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;
export type VehiclePage = z.infer<typeof vehiclePageSchema>;
export type NewVehicle = z.infer<typeof newVehicleSchema>;
export type VehicleChanges = z.infer<typeof vehicleChangesSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
