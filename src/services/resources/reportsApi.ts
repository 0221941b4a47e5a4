import type { Report, ReportPeriod, ReportPeriods } from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export function fetchReportPeriods(client: ApiClient): Promise<ReportPeriods> {
  return client.get('/reports/periods');
}

export function fetchReport(
  client: ApiClient,
  groupBy: Report['groupBy'],
  period: ReportPeriod,
): Promise<Report> {
  return client.get('/reports', { groupBy, ...period });
}
