import { z } from 'zod';
import { positionSchema, vehicleSchema } from '../../vehicles/schemas.ts';
import { taskSchema } from '../tasks/schemas.ts';
import { loadSchema, tripSchema } from '../trips/schemas.ts';

const boardTripSchema = tripSchema
  .pick({ id: true, loadM3: true, status: true, concreteAge: true, estimatedArrivalAt: true })
  .extend({
    projectName: z.string(),
    isAwaitingDriver: z.boolean().describe('The driver’s app has not shown this new trip'),
    isBackWithoutUnloaded: z.boolean(),
  })
  .meta({ id: 'BoardTrip' });

const boardVehicleSchema = vehicleSchema
  .pick({
    id: true,
    plate: true,
    trackerId: true,
    capacityM3: true,
    plantId: true,
    driver: true,
    status: true,
    workStatus: true,
    unavailableReason: true,
    offlineAt: true,
  })
  .extend({
    lastPosition: positionSchema.pick({ lat: true, lng: true }).nullable(),
    statusSince: z.date().describe('The time of the trip’s latest stage, or when the wait began'),
    trip: boardTripSchema.nullable(),
  })
  .meta({ id: 'BoardVehicle' });

const boardTaskSchema = taskSchema
  .omit({
    customer: true,
    plantName: true,
    sentM3: true,
    progressPct: true,
    loadIntervalMinutes: true,
    notLoadedTripCount: true,
    openTripCount: true,
    canAddTrip: true,
    canComplete: true,
    canCancel: true,
    canEdit: true,
    canEditMix: true,
  })
  .meta({ id: 'BoardTask' });

export const boardSchema = z
  .object({
    plants: z.array(tripSchema.shape.plant),
    vehicles: z
      .array(boardVehicleSchema)
      .describe('Active vehicles, longest in their status first'),
    tasks: z.array(boardTaskSchema).describe('Tasks that need a vehicle, most urgent first'),
    tripsToReview: z.array(tripSchema).describe('Cancelled trips with a refused Unloaded'),
  })
  .meta({ id: 'Board' });

const candidateSchema = vehicleSchema
  .pick({
    id: true,
    plate: true,
    capacityM3: true,
    plantId: true,
    driver: true,
    unavailableReason: true,
    waitingSince: true,
  })
  .extend({
    defaultLoadM3: z.number(),
    distanceM: z.number().nullable().describe('To the task’s plant; null without a position'),
    isAtPlant: z.boolean(),
  })
  .meta({ id: 'VehicleCandidate' });

export const suggestionQuerySchema = z.object({
  loadM3: z.coerce.number({ error: 'Enter a number.' }).pipe(loadSchema).optional(),
});

export const suggestionsSchema = z
  .object({
    items: z.array(candidateSchema).describe('Assignable and large enough; the first is suggested'),
    nextCursor: z.null(),
    otherVehicles: z.array(candidateSchema).describe('Too small, then not assignable'),
  })
  .meta({ id: 'Suggestions' });

export type Board = z.infer<typeof boardSchema>;
export type BoardVehicle = z.infer<typeof boardVehicleSchema>;
export type VehicleCandidate = z.infer<typeof candidateSchema>;
export type Suggestions = z.infer<typeof suggestionsSchema>;
