import type { Queryable } from '../../db/client.ts';
import { getPeriodBounds } from '../../lib/calendar.ts';
import type { Company } from '../auth/schemas.ts';
import { findTankTotals } from '../tanks/totalsQueries.ts';
import { findGradeTotals, findProjectTotals } from './deliveryQueries.ts';
import type { GradeReport, Report, ReportQuery } from './schemas.ts';

const DECIMAL_SCALE = 1_000;

/** Adds scaled integers, so that the total has no floating-point error. */
function sumField<Field extends string>(items: Record<Field, number>[], field: Field): number {
  const scaledSum = items.reduce((sum, item) => sum + Math.round(item[field] * DECIMAL_SCALE), 0);
  return scaledSum / DECIMAL_SCALE;
}

function sumDeliveries(items: GradeReport['totals'][]): GradeReport['totals'] {
  return { deliveredM3: sumField(items, 'deliveredM3'), tripCount: sumField(items, 'tripCount') };
}

/** Items come largest first. */
export async function getReport(
  db: Queryable,
  company: Company,
  { groupBy, from, to }: ReportQuery,
): Promise<Report> {
  const interval = getPeriodBounds(from, to, company.timeZone);
  const heading = { from, to, companyName: company.name, timeZone: company.timeZone };

  switch (groupBy) {
    case 'project': {
      const items = await findProjectTotals(db, company.id, interval);
      return { ...heading, groupBy, items, totals: sumDeliveries(items) };
    }
    case 'grade': {
      const items = await findGradeTotals(db, company.id, interval);
      return { ...heading, groupBy, items, totals: sumDeliveries(items) };
    }
    case 'tank': {
      const items = await findTankTotals(db, company.id, interval);
      items.sort((first, second) => second.consumptionT - first.consumptionT);
      const totals = {
        refillT: sumField(items, 'refillT'),
        consumptionT: sumField(items, 'consumptionT'),
      };
      return { ...heading, groupBy, items, totals };
    }
  }
}
