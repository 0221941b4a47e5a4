import type { ReactElement } from 'react';

import type { Report } from '../../types/api';
import { buildReportView } from '../../utils/reports/reportView';
import { EmptyState } from '../ui';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';

export function ReportContent({ report }: { report: Report }): ReactElement {
  if (report.items.length === 0) {
    return report.groupBy === 'tank' ? (
      <EmptyState
        icon="silo"
        title="No tanks yet"
        hint="Add a mortar tank to see its refills and consumption here."
      />
    ) : (
      <EmptyState
        icon="bar-chart-outline"
        title="No deliveries in this period"
        hint="A trip counts on the day it is unloaded. Try another period."
      />
    );
  }
  const view = buildReportView(report);
  return (
    <>
      <ReportSummary view={view} />
      <ReportTable view={view} />
    </>
  );
}
