import {
  skipToken,
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSnackbar } from '../../components/ui';
import { useDependencies } from '../../context/dependencies';
import { useApiClient } from '../../context/session';
import { fetchReport, fetchReportPeriods } from '../../services/resources/reportsApi';
import type { Report, ReportPeriod, ReportPeriods } from '../../types/api';
import { buildReportDocument } from '../../utils/reports/reportDocument';
import { useScreenQuery } from '../useScreenQuery';

type GroupBy = Report['groupBy'];

function getReportKey(groupBy: GroupBy, period: ReportPeriod | undefined): unknown[] {
  return ['reports', groupBy, period];
}

export function useReportPeriods(): UseQueryResult<ReportPeriods> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['reports', 'periods'],
    queryFn: () => fetchReportPeriods(client),
    meta: { topics: ['company'] },
  });
}

/** It does not follow trip and tank events, which would sum the period again at every stage. */
export function useReport(
  groupBy: GroupBy,
  period: ReportPeriod | undefined,
): UseQueryResult<Report> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: getReportKey(groupBy, period),
    queryFn: period ? () => fetchReport(client, groupBy, period) : skipToken,
    meta: { topics: ['company'] },
  });
}

/** Returns a function that caches a period's report, and rejects if the server refuses the period. */
export function usePreloadReport(groupBy: GroupBy): (period: ReportPeriod) => Promise<Report> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return (period) =>
    queryClient.fetchQuery({
      queryKey: getReportKey(groupBy, period),
      queryFn: () => fetchReport(client, groupBy, period),
    });
}

export function useExportReport(): UseMutationResult<
  void,
  Error,
  { report: Report; fetchedAt: number }
> {
  const { sharePdf } = useDependencies();
  const snackbar = useSnackbar();
  return useMutation({
    mutationFn: ({ report, fetchedAt }) => sharePdf(buildReportDocument(report, fetchedAt)),
    onError: () => snackbar.showError('The PDF couldn’t be created. Try again.'),
  });
}
