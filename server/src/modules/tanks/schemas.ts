import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import {
  createCodeSchema,
  createIntegerSchema,
  createQuantitySchema,
  createRequiredTextSchema,
  createTextSchema,
  deviceTimeSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  searchSchema,
} from '../../lib/schemas.ts';
import { SENSOR_STATUSES } from './levelRules.ts';
import { DISCARD_REASONS } from './readingRules.ts';

const MAX_CAPACITY_T = 1_000;
const MAX_SENSOR_ID_LENGTH = 100;
const MAX_BATCH_SIZE = 500;

export const tankSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    code: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    material: z.string(),
    capacityT: z.number(),
    offsetT: z.number(),
    lowAlarmPct: z.number(),
    sensorId: z.string().nullable(),
    lastReadingAt: z.date().nullable(),
    lastRawT: z.number().nullable(),
    remainingT: z.number().nullable().describe('Null until the sensor has reported'),
    remainingPct: z.number().nullable().describe('Rounded down to a whole number'),
    alarm: z.boolean(),
    sensorStatus: z.enum(SENSOR_STATUSES).meta({ id: 'SensorStatus' }),
    isReadingStale: z.boolean().describe('The last reading is over 15 minutes old'),
    isAwaitingSensor: z.boolean().describe('No reading has followed the last refill'),
  })
  .meta({ id: 'Tank' });

const tankFieldsSchema = z.object({
  code: createCodeSchema(30),
  projectId: idSchema,
  material: nameSchema,
  capacityT: createQuantitySchema(MAX_CAPACITY_T, 't'),
  lowAlarmPct: createIntegerSchema(0, 90).optional(),
  sensorId: createTextSchema(MAX_SENSOR_ID_LENGTH)
    .nullable()
    .transform((sensorId) => sensorId || null)
    .optional(),
});

export const newTankSchema = tankFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'NewTank' });
export const tankChangesSchema = tankFieldsSchema.partial().meta({ id: 'TankChanges' });

export const tankListQuerySchema = pageQuerySchema.extend({
  group: z.enum(['all', 'alarm', 'no_signal']).meta({ id: 'TankGroup' }).default('all'),
  search: searchSchema,
});

export const tankPageSchema = createPageSchema(tankSchema)
  .extend({ counts: z.object({ all: z.number(), alarm: z.number(), noSignal: z.number() }) })
  .meta({ id: 'TankPage' });

const weightSchema = z
  .number({ error: 'Enter a number.' })
  .multipleOf(0.001, 'Use at most three decimals.');

export const newRefillSchema = z
  .object({ id: idSchema.optional(), addedT: weightSchema.min(0.001, 'Enter more than 0 t.') })
  .meta({ id: 'NewTankRefill' });

export const newCalibrationSchema = z
  .object({ id: idSchema.optional(), actualT: weightSchema.min(0, 'Enter 0 t or more.') })
  .meta({ id: 'NewTankCalibration' });

export const refillParamsSchema = idParamsSchema.extend({ refillId: idSchema });

const historyEntrySchema = z.object({
  id: z.string(),
  tankId: z.string(),
  at: z.date(),
  userId: z.string(),
  userName: z.string(),
});

export const refillSchema = historyEntrySchema
  .extend({ addedT: z.number() })
  .meta({ id: 'TankRefill' });

export const calibrationSchema = historyEntrySchema
  .extend({ rawT: z.number(), actualT: z.number(), newOffsetT: z.number() })
  .meta({ id: 'TankCalibration' });

export const refillPageSchema = createPageSchema(refillSchema).meta({ id: 'TankRefillPage' });
export const calibrationPageSchema = createPageSchema(calibrationSchema).meta({
  id: 'TankCalibrationPage',
});

export const tankChartSchema = z
  .object({
    from: z.date(),
    to: z.date(),
    points: z
      .array(z.object({ at: z.date(), remainingT: z.number() }))
      .describe('The lowest and highest level of each hour and the latest level, oldest first'),
    refills: z.array(refillSchema.pick({ id: true, at: true, addedT: true })),
  })
  .meta({ id: 'TankChart' });

export const readingBatchSchema = z
  .object({
    readings: z
      .array(
        z.object({
          sensorId: createRequiredTextSchema(MAX_SENSOR_ID_LENGTH),
          at: deviceTimeSchema,
          rawT: z.number({ error: 'Enter a number.' }),
        }),
      )
      .max(MAX_BATCH_SIZE, `Send at most ${MAX_BATCH_SIZE} readings at once.`),
  })
  .meta({ id: 'TankReadingBatch' });

export const readingBatchResultSchema = z
  .object({
    storedCount: z.number(),
    discardedItems: z.array(z.object({ index: z.number(), reason: z.enum(DISCARD_REASONS) })),
  })
  .meta({ id: 'TankReadingBatchResult' });

export type Tank = z.infer<typeof tankSchema>;
export type NewTank = z.infer<typeof newTankSchema>;
export type TankChanges = z.infer<typeof tankChangesSchema>;
export type TankListQuery = z.infer<typeof tankListQuerySchema>;
export type TankPage = z.infer<typeof tankPageSchema>;
export type NewRefill = z.infer<typeof newRefillSchema>;
export type NewCalibration = z.infer<typeof newCalibrationSchema>;
export type Refill = z.infer<typeof refillSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
export type TankChart = z.infer<typeof tankChartSchema>;
export type ReadingBatch = z.infer<typeof readingBatchSchema>;
export type ReadingBatchResult = z.infer<typeof readingBatchResultSchema>;
