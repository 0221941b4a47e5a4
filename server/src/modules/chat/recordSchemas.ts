import { z } from 'zod';
import { REFERENCE_TYPES } from '../../db/schema/chat.ts';
import { TASK_STATUSES } from '../../db/schema/dispatch.ts';
import { TOP_UP_STATUSES } from '../../db/schema/topups.ts';
import { idSchema } from '../../lib/schemas.ts';
import { tankSchema } from '../tanks/schemas.ts';
import { vehicleSchema } from '../vehicles/schemas.ts';

export const referenceTypeSchema = z.enum(REFERENCE_TYPES).meta({ id: 'ReferenceType' });

export const recordReferenceSchema = z.object({ type: referenceTypeSchema, id: idSchema });

const vehicleCardSchema = vehicleSchema
  .pick({
    id: true,
    plate: true,
    status: true,
    offlineAt: true,
    trackerId: true,
    serviceExpiry: true,
    serviceDaysLeft: true,
  })
  .extend({ type: z.literal('vehicle'), lastPositionAt: z.date().nullable() });

const taskCardSchema = z.object({
  type: z.literal('task'),
  id: z.string(),
  code: z.string(),
  projectName: z.string(),
  grade: z.string(),
  status: z.enum(TASK_STATUSES),
  orderedM3: z.number(),
  deliveredM3: z.number(),
});

const tankCardSchema = tankSchema
  .pick({
    id: true,
    code: true,
    projectName: true,
    material: true,
    capacityT: true,
    remainingT: true,
    remainingPct: true,
    alarm: true,
    sensorStatus: true,
    lastReadingAt: true,
  })
  .extend({ type: z.literal('tank') });

const topUpCardSchema = z.object({
  type: z.literal('topup'),
  id: z.string(),
  plate: z.string(),
  months: z.number(),
  amount: z.number(),
  currency: z.string(),
  status: z.enum(TOP_UP_STATUSES),
});

/** All that the desk sees of an attached record. */
export const recordCardSchema = z
  .discriminatedUnion('type', [vehicleCardSchema, taskCardSchema, tankCardSchema, topUpCardSchema])
  .meta({ id: 'RecordCard' });

export type RecordReference = z.infer<typeof recordReferenceSchema>;
export type RecordCard = z.infer<typeof recordCardSchema>;
