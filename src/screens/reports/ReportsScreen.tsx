import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CustomPeriodSheet } from '../../components/reports/CustomPeriodSheet';
import { PeriodChips } from '../../components/reports/PeriodChips';
import { ReportContent } from '../../components/reports/ReportContent';
import {
  Button,
  QueryBoundary,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SegmentedControl,
  StaleDataNotice,
  type Option,
} from '../../components/ui';
import {
  useExportReport,
  usePreloadReport,
  useReport,
  useReportPeriods,
} from '../../hooks/reports/useReports';
import { spacing } from '../../theme';
import type { Report, ReportPeriod } from '../../types/api';
import {
  formatPeriod,
  resolvePeriod,
  type PeriodSelection,
} from '../../utils/reports/reportPeriod';

const GROUP_OPTIONS: Option<Report['groupBy']>[] = [
  { value: 'project', label: 'By project' },
  { value: 'grade', label: 'By grade' },
  { value: 'tank', label: 'By tank' },
];

export function ReportsScreen(): ReactElement {
  const [groupBy, setGroupBy] = useState<Report['groupBy']>('project');
  const [selection, setSelection] = useState<PeriodSelection>({ kind: 'month', monthIndex: 0 });
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);

  const presetsQuery = useReportPeriods();
  const period = resolvePeriod(selection, presetsQuery.data);
  const reportQuery = useReport(groupBy, period);
  const preloadReport = usePreloadReport(groupBy);
  const exportReport = useExportReport();
  const { data: report, dataUpdatedAt: fetchedAt } = reportQuery;

  const selectCustomPeriod = async (customPeriod: ReportPeriod): Promise<void> => {
    await preloadReport(customPeriod);
    setSelection({ kind: 'custom', period: customPeriod });
  };
  const refetchReport = (): Promise<unknown> =>
    Promise.all([presetsQuery.refetch(), reportQuery.refetch()]);

  return (
    <Screen>
      <ScreenHeader
        title="Reports"
        subtitle={period && formatPeriod(period)}
        actions={
          <Button
            label="PDF"
            aria-label="Export PDF"
            icon="share-outline"
            variant="secondary"
            size="small"
            isDisabled={!report}
            isLoading={exportReport.isPending}
            onPress={() => report && exportReport.mutate({ report, fetchedAt })}
          />
        }
      >
        <SegmentedControl
          label="Report"
          options={GROUP_OPTIONS}
          value={groupBy}
          onChange={setGroupBy}
          style={styles.tabs}
        />
      </ScreenHeader>
      {report && <StaleDataNotice query={reportQuery} />}
      <QueryBoundary query={presetsQuery} placeholder="detail" hasStaleNotice={false}>
        {({ months }) => (
          <>
            <PeriodChips
              months={months}
              selection={selection}
              onSelect={setSelection}
              onPressCustom={() => setIsCustomSheetOpen(true)}
            />
            <QueryBoundary query={reportQuery} placeholder="detail" hasStaleNotice={false}>
              {(loadedReport) => (
                <ScreenScroll key={groupBy} onRefresh={refetchReport} contentStyle={styles.content}>
                  <ReportContent report={loadedReport} />
                </ScreenScroll>
              )}
            </QueryBoundary>
          </>
        )}
      </QueryBoundary>
      {period && (
        <CustomPeriodSheet
          isVisible={isCustomSheetOpen}
          initialPeriod={period}
          onSubmit={selectCustomPeriod}
          onClose={() => setIsCustomSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.xl, marginVertical: spacing.xs },
  content: { paddingTop: spacing.xs },
});
