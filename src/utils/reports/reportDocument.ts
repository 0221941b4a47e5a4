import { escapeUTF8 as escapeHtml } from 'entities/escape';

import { colors, seriesGradients } from '../../theme';
import type { Report } from '../../types/api';
import type { PdfDocument } from '../../types/dependencies';
import { formatLocalDate, formatTime } from '../dateFormat';
import { type Instant } from '../timeZone';
import { formatPeriod } from './reportPeriod';
import { buildReportView, getBarPercentage, getChartData, type ReportView } from './reportView';

const MAX_BAR_COUNT = 12;
const A4_PAGE = { widthPt: 595, heightPt: 842, marginPt: 40 };

const STYLES = `
  @page { size: ${A4_PAGE.widthPt}pt ${A4_PAGE.heightPt}pt; margin: ${A4_PAGE.marginPt}pt; }
  @page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); color: ${colors.muted}; font: 8.5pt sans-serif; } }
  body { margin: 0; color: ${colors.text}; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { padding-bottom: 12pt; border-bottom: 2pt solid ${colors.primary}; }
  h1 { margin: 2pt 0 4pt; font-size: 22pt; }
  p { margin: 0; }
  small, .muted, th { color: ${colors.muted}; }
  small { display: block; font-size: 8.5pt; }
  .company { color: ${colors.primary}; font-size: 12pt; font-weight: 700; }
  .figures { display: flex; gap: 32pt; margin: 16pt 0 12pt; }
  .figures strong { font-size: 22pt; }
  .summary { margin: auto 0 4pt auto; }
  .chart { display: grid; grid-template-columns: fit-content(35%) 1fr; align-items: center; gap: 7pt 12pt; margin-bottom: 7pt; }
  .chart > p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .bar { display: flex; align-items: center; font-size: 9pt; font-weight: 700; }
  .bar svg { flex: 1; width: 0; height: 10pt; }
  .bar span { width: 64pt; text-align: right; }
  table { width: 100%; margin-top: 18pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 0; border-bottom: 0.5pt solid ${colors.borderStrong}; text-align: left; }
  th { font-size: 9pt; }
  th + th, td + td { width: 90pt; text-align: right; white-space: nowrap; }
  .total { break-before: avoid; font-weight: 700; }
  .total td { border-top: 1pt solid ${colors.text}; border-bottom: 0; }
`;

/** Shapes are SVG, because print engines drop CSS backgrounds. */
function renderShape(seriesIndex: number, width: string, attributes = ''): string {
  const fill = seriesGradients[seriesIndex]?.[0];
  return `<svg ${attributes}><rect width="${width}" height="100%" rx="2" fill="${fill}"/></svg>`;
}

function renderFigures({ series, unit, formatValue, summary }: ReportView): string {
  const figures = series.map(({ label, total }, index) => {
    const legend = series.length > 1 ? renderShape(index, '100%', 'width="9" height="9"') : '';
    return `<div><p class="muted">${legend} ${label}</p><strong>${formatValue(total)}</strong> ${unit}</div>`;
  });
  return `<section class="figures">${figures.join('')}<p class="muted summary">${summary}</p></section>`;
}

function renderChart(view: ReportView): string {
  const { rows, maxValue, formatValue, caption = '' } = getChartData(view, MAX_BAR_COUNT);
  const groups = rows.map(({ name, values }) => {
    const bars = values.map((value, index) => {
      const shape = renderShape(index, `${getBarPercentage(value, maxValue)}%`);
      return `<div class="bar">${shape}<span>${formatValue(value)}</span></div>`;
    });
    return `<p>${escapeHtml(name)}</p><div>${bars.join('')}</div>`;
  });
  return `<section class="chart">${groups.join('')}</section><small>${caption}</small>`;
}

function renderCells(tagName: 'th' | 'td', texts: string[]): string {
  return texts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join('');
}

/** The total is a body row, since a `tfoot` would repeat on every page and read as a subtotal. */
function renderTable({ nameHeading, columnHeadings, rows, totalCells }: ReportView): string {
  const bodyRows = rows.map(
    ({ name, detail = '', cells }) =>
      `<tr><td>${escapeHtml(name)}<small>${escapeHtml(detail)}</small></td>${renderCells('td', cells)}</tr>`,
  );
  return `<table>
    <thead><tr>${renderCells('th', [nameHeading, ...columnHeadings])}</tr></thead>
    <tbody>${bodyRows.join('')}<tr class="total">${renderCells('td', ['Total', ...totalCells])}</tr></tbody>
  </table>`;
}

/** `fetchedAt` is printed, because a cached report can be exported offline. */
export function buildReportDocument(report: Report, fetchedAt: Instant): PdfDocument {
  const view = buildReportView(report);
  const { companyName, timeZone, groupBy, from, to } = report;
  const fetchedDate = formatLocalDate(fetchedAt, timeZone);
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${view.title}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <p class="company">${escapeHtml(companyName)}</p>
    <h1>${view.title}</h1>
    <p>${formatPeriod(report)}</p>
    <small>Time zone ${escapeHtml(timeZone.replaceAll('_', ' '))} · Figures as of ${fetchedDate}, ${formatTime(fetchedAt, timeZone)}</small>
  </header>
  ${renderFigures(view)}
  ${renderChart(view)}
  ${renderTable(view)}
</body>
</html>`;
  return { fileName: `report-by-${groupBy}-${from}-to-${to}.pdf`, html, page: A4_PAGE };
}
