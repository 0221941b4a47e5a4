import { z } from 'zod';
import { countDaysBetween } from '../../lib/calendar.ts';
import { calendarDateSchema } from '../../lib/schemas.ts';

const MAX_PERIOD_DAYS = 366;

export const reportQuerySchema = z
  .object({
    groupBy: z.enum(['project', 'grade', 'tank'], { error: 'Group by project, grade or tank.' }),
    from: calendarDateSchema,
    to: calendarDateSchema,
  })
  .check(({ value: { from, to }, issues }) => {
    if (issues.length > 0) return;
    const dayCount = countDaysBetween(from, to) + 1;
    if (dayCount >= 1 && dayCount <= MAX_PERIOD_DAYS) return;
    const message =
      dayCount < 1
        ? 'The last day can’t be before the first.'
        : `Choose a period of at most ${MAX_PERIOD_DAYS} days.`;
    issues.push({ code: 'custom', path: ['to'], input: to, message });
  });

const periodSchema = z
  .object({ from: z.string(), to: z.string() })
  .meta({ id: 'ReportPeriod', description: 'Inclusive dates in the company time zone' });

export const reportPeriodsSchema = z
  .object({
    today: periodSchema,
    week: periodSchema,
    months: z.array(periodSchema).describe('The current month first'),
  })
  .meta({ id: 'ReportPeriods' });

const reportBaseSchema = periodSchema.extend({ companyName: z.string(), timeZone: z.string() });
const deliveryTotalsSchema = z.object({ deliveredM3: z.number(), tripCount: z.number() });
const tankTotalsSchema = z.object({ refillT: z.number(), consumptionT: z.number() });

const projectReportSchema = reportBaseSchema
  .extend({
    groupBy: z.literal('project'),
    items: z.array(
      deliveryTotalsSchema.extend({
        projectId: z.string(),
        name: z.string(),
        customer: z.string(),
      }),
    ),
    totals: deliveryTotalsSchema,
  })
  .meta({ id: 'ProjectReport' });

const gradeReportSchema = reportBaseSchema
  .extend({
    groupBy: z.literal('grade'),
    items: z.array(deliveryTotalsSchema.extend({ grade: z.string() })),
    totals: deliveryTotalsSchema,
  })
  .meta({ id: 'GradeReport' });

const tankReportSchema = reportBaseSchema
  .extend({
    groupBy: z.literal('tank'),
    items: z.array(
      tankTotalsSchema.extend({
        tankId: z.string(),
        code: z.string(),
        material: z.string(),
        projectName: z.string(),
      }),
    ),
    totals: tankTotalsSchema,
  })
  .meta({ id: 'TankReport' });

export const reportSchema = z
  .discriminatedUnion('groupBy', [projectReportSchema, gradeReportSchema, tankReportSchema])
  .meta({ id: 'Report' });

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportPeriods = z.infer<typeof reportPeriodsSchema>;
export type ProjectReport = z.infer<typeof projectReportSchema>;
export type GradeReport = z.infer<typeof gradeReportSchema>;
export type Report = z.infer<typeof reportSchema>;
