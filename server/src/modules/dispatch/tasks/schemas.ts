import { z } from 'zod';
import { TASK_STATUSES } from '../../../db/schema/dispatch.ts';
import { pageQuerySchema } from '../../../lib/pagination.ts';
import {
  calendarDateSchema,
  createCodeSchema,
  createIntegerSchema,
  createQuantitySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  searchSchema,
} from '../../../lib/schemas.ts';

const taskStatusSchema = z.enum(TASK_STATUSES).meta({ id: 'TaskStatus' });

export const taskSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    code: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    customer: z.string(),
    plantId: z.string(),
    plantName: z.string(),
    grade: z.string(),
    pourPart: z.string(),
    orderedM3: z.number(),
    slumpMm: z.number(),
    requiredAt: z.date(),
    pump: z.boolean(),
    loadIntervalMinutes: z.number().nullable(),
    status: taskStatusSchema,
    sentM3: z.number().describe('The loads of all trips that are not cancelled'),
    producedM3: z.number(),
    deliveredM3: z.number(),
    toSendM3: z.number().describe('0 for a completed or cancelled task'),
    progressPct: z.number(),
    notLoadedTripCount: z.number().describe('Trips that completing the task offers to cancel'),
    openTripCount: z.number().describe('Trips that cancelling the task cancels'),
    nextLoadDueAt: z.date().nullable(),
    canAddTrip: z.boolean(),
    canComplete: z.boolean(),
    canCancel: z.boolean(),
    canEdit: z.boolean(),
    canEditMix: z.boolean().describe('Whether grade, projectId and plantId can change'),
  })
  .meta({ id: 'Task' });

const taskFieldsSchema = z.object({
  projectId: idSchema,
  plantId: idSchema,
  grade: createCodeSchema(20),
  pourPart: createTextSchema(120),
  orderedM3: createQuantitySchema(99_999.9, 'm³'),
  slumpMm: createIntegerSchema(0, 900),
  requiredAt: instantSchema,
  pump: z.boolean().optional(),
  loadIntervalMinutes: createIntegerSchema(1, 600).nullable().optional(),
});

export const newTaskSchema = taskFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'NewTask' });

export const taskChangesSchema = taskFieldsSchema.partial().meta({ id: 'TaskChanges' });

export const taskCompletionSchema = z
  .object({ cancelNotLoadedTrips: z.boolean().optional() })
  .meta({ id: 'TaskCompletion' });

export const taskFilterSchema = z.object({
  today: z.stringbool().optional().describe('Required today, or still active'),
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  status: z.enum(TASK_STATUSES).optional(),
  projectId: idSchema.optional(),
  search: searchSchema,
});

export const taskListQuerySchema = taskFilterSchema.extend(pageQuerySchema.shape);

export const taskTotalsQuerySchema = taskFilterSchema.extend({
  maxCount: z.coerce
    .number()
    .pipe(createIntegerSchema(1, 1_000_000))
    .optional()
    .describe('Stops counting after this many tasks, which bounds the time taken'),
});

export const taskTotalsSchema = z
  .object({
    taskCount: z.number().describe('At most `maxCount`'),
    orderedM3: z
      .number()
      .nullable()
      .describe(
        'Without cancelled tasks, unless the filter asks for them. Null if more than `maxCount` tasks match',
      ),
  })
  .meta({ id: 'TaskTotals' });

export const gradeListSchema = z.object({ items: z.array(z.string()) }).meta({ id: 'GradeList' });

export const dayVolumesSchema = z
  .object({
    taskCount: z.number(),
    plannedM3: z.number().describe('The ordered volume of planned tasks'),
    activeM3: z.number().describe('The ordered volume of active tasks'),
    doneM3: z.number().describe('The delivered volume of completed tasks'),
    orderedM3: z.number(),
    producedM3: z.number(),
    deliveredM3: z.number(),
  })
  .meta({ id: 'DayVolumes' });

export type Task = z.infer<typeof taskSchema>;
export type NewTask = z.infer<typeof newTaskSchema>;
export type TaskChanges = z.infer<typeof taskChangesSchema>;
export type TaskCompletion = z.infer<typeof taskCompletionSchema>;
export type TaskFilter = z.infer<typeof taskFilterSchema>;
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;
export type TaskTotalsQuery = z.infer<typeof taskTotalsQuerySchema>;
export type TaskTotals = z.infer<typeof taskTotalsSchema>;
export type DayVolumes = z.infer<typeof dayVolumesSchema>;
