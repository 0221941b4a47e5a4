import { z } from 'zod';
import { dayVolumesSchema } from '../dispatch/tasks/schemas.ts';

export const homeSummarySchema = z
  .object({
    date: z.string().describe('Today in the company’s time zone'),
    tasks: dayVolumesSchema,
    tasksNeedingVehicleCount: z.number(),
    vehicleCounts: z
      .object({
        onTrip: z.number(),
        waiting: z.number().describe('Without an open trip, offline ones included'),
        waitingOffline: z.number(),
        online: z.number(),
        offline: z.number(),
        unlocated: z.number().describe('Without a position, so neither online nor offline'),
        expiring: z.number(),
      })
      .describe('Active vehicles'),
    tankAlarmCount: z.number(),
    unreadReplyCount: z.number(),
    setup: z
      .object({ hasDriver: z.boolean(), hasVehicle: z.boolean(), hasTask: z.boolean() })
      .describe('What a company needs before it can assign its first trip'),
  })
  .meta({ id: 'HomeSummary' });

export type HomeSummary = z.infer<typeof homeSummarySchema>;
