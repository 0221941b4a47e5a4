import type { GradeReport, ProjectReport, ReportPeriods, TankReport } from '../../../src/types/api';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const HEADING = { ...JANUARY, companyName: 'Harbor Ready-Mix', timeZone: 'America/Los_Angeles' };

export const REPORT_PERIODS: ReportPeriods = {
  today: { from: '2027-01-10', to: '2027-01-10' },
  week: { from: '2027-01-04', to: '2027-01-10' },
  months: [JANUARY, { from: '2026-12-01', to: '2026-12-31' }],
};

/** Each project has one trip of 8 m³. */
export function buildProjectReport(names = ['Riverside Tower']): ProjectReport {
  return {
    ...HEADING,
    groupBy: 'project',
    items: names.map((name) => ({
      projectId: name,
      name,
      customer: 'Northline Civil',
      deliveredM3: 8,
      tripCount: 1,
    })),
    totals: { deliveredM3: 8 * names.length, tripCount: names.length },
  };
}

export function buildGradeReport(): GradeReport {
  return {
    ...HEADING,
    groupBy: 'grade',
    items: [
      { grade: 'C30', deliveredM3: 32, tripCount: 3 },
      { grade: 'C40', deliveredM3: 10, tripCount: 1 },
    ],
    totals: { deliveredM3: 42, tripCount: 4 },
  };
}

export function buildTankReport(totals = { refillT: 20.5, consumptionT: 12.25 }): TankReport {
  const tank = { tankId: 'tank-1', code: 'MT-03', projectName: 'Riverside Tower', material: 'M10' };
  return { ...HEADING, groupBy: 'tank', items: [{ ...tank, ...totals }], totals };
}
