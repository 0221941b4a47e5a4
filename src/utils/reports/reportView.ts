import type { GradeReport, ProjectReport, Report, TankReport } from '../../types/api';
import { formatCount, formatFixedNumber, formatNumber } from '../numberFormat';

interface ReportRow {
  key: string;
  name: string;
  detail?: string;
  /** One per `ReportView.series`. */
  values: number[];
  /** One per `ReportView.columnHeadings`. */
  cells: string[];
}

/** A report in the form that the screen and the PDF both draw. */
export interface ReportView {
  title: string;
  unit: string;
  /** Formats a total or a bar's value. */
  formatValue: (value: number) => string;
  series: { label: string; total: number }[];
  summary: string;
  nameHeading: string;
  columnHeadings: string[];
  rows: ReportRow[];
  totalCells: string[];
}

export interface ChartData {
  rows: ReportRow[];
  maxValue: number;
  formatValue: ReportView['formatValue'];
  /** Set when `rows` omits some. */
  caption?: string;
}

const formatM3Cell = (volumeM3: number): string => formatFixedNumber(volumeM3, 1);
const formatTonnesCell = (massT: number): string => formatFixedNumber(massT, 2);

function formatShare(value: number, total: number): string {
  const percentage = (value / total) * 100;
  return percentage < 1 ? '<1%' : `${Math.round(percentage)}%`;
}

function describeDeliveries({
  totals,
}: ProjectReport | GradeReport): Pick<ReportView, 'unit' | 'formatValue' | 'series' | 'summary'> {
  return {
    unit: 'm³',
    formatValue: (volumeM3) => formatNumber(volumeM3),
    series: [{ label: 'Delivered', total: totals.deliveredM3 }],
    summary: formatCount(totals.tripCount, 'trip'),
  };
}

function buildProjectView(report: ProjectReport): ReportView {
  const getCells = ({ tripCount, deliveredM3 }: ProjectReport['totals']): string[] => [
    formatNumber(tripCount),
    formatM3Cell(deliveredM3),
  ];
  return {
    ...describeDeliveries(report),
    title: 'Deliveries by project',
    nameHeading: 'Project',
    columnHeadings: ['Trips', 'Delivered m³'],
    rows: report.items.map((item) => ({
      key: item.projectId,
      name: item.name,
      detail: item.customer,
      values: [item.deliveredM3],
      cells: getCells(item),
    })),
    totalCells: getCells(report.totals),
  };
}

function buildGradeView(report: GradeReport): ReportView {
  const totalM3 = report.totals.deliveredM3;
  return {
    ...describeDeliveries(report),
    title: 'Deliveries by grade',
    nameHeading: 'Grade',
    columnHeadings: ['Share', 'Delivered m³'],
    rows: report.items.map(({ grade, deliveredM3 }) => ({
      key: grade,
      name: grade,
      values: [deliveredM3],
      cells: [formatShare(deliveredM3, totalM3), formatM3Cell(deliveredM3)],
    })),
    totalCells: ['', formatM3Cell(totalM3)],
  };
}

function buildTankView({ items, totals }: TankReport): ReportView {
  const getCells = ({ refillT, consumptionT }: TankReport['totals']): string[] =>
    [refillT, consumptionT].map(formatTonnesCell);
  return {
    title: 'Mortar by tank',
    unit: 't',
    formatValue: formatTonnesCell,
    series: [
      { label: 'Consumed', total: totals.consumptionT },
      { label: 'Refilled', total: totals.refillT },
    ],
    summary: formatCount(items.length, 'tank'),
    nameHeading: 'Tank',
    columnHeadings: ['Refilled t', 'Consumed t'],
    rows: items.map((item) => ({
      key: item.tankId,
      name: item.code,
      detail: `${item.projectName} · ${item.material}`,
      values: [item.consumptionT, item.refillT],
      cells: getCells(item),
    })),
    totalCells: getCells(totals),
  };
}

export function buildReportView(report: Report): ReportView {
  switch (report.groupBy) {
    case 'project':
      return buildProjectView(report);
    case 'grade':
      return buildGradeView(report);
    case 'tank':
      return buildTankView(report);
  }
}

/** Keeps the first rows that fit in `maxBarCount` bars. The server sorts the largest first. */
export function getChartData(view: ReportView, maxBarCount: number): ChartData {
  const nonZeroRows = view.rows.filter((row) => row.values.some((value) => value > 0));
  const rows = nonZeroRows.slice(0, Math.floor(maxBarCount / view.series.length));
  const totalText = formatCount(view.rows.length, view.nameHeading.toLowerCase());
  return {
    rows,
    formatValue: view.formatValue,
    maxValue: Math.max(0, ...rows.flatMap((row) => row.values)),
    caption: rows.length < nonZeroRows.length ? `Top ${rows.length} of ${totalText}` : undefined,
  };
}

/** A bar's length in percent. Any value above zero stays visible. */
export function getBarPercentage(value: number, maxValue: number): number {
  return value > 0 ? Math.max(1, (value / maxValue) * 100) : 0;
}
