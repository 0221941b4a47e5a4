import { buildGradeReport, buildProjectReport } from '../../../dev/testing/factories/reports';
import { buildReportDocument } from './reportDocument';

const FETCHED_AT = '2027-01-10T03:30:00Z';

test('dates the figures in the company time zone', () => {
  const { html } = buildReportDocument(buildGradeReport(), FETCHED_AT);

  expect(html).toContain('Time zone America/Los Angeles · Figures as of 9 Jan 2027, 19:30');
});

test('names the file after the grouping and the period', () => {
  const { fileName } = buildReportDocument(buildGradeReport(), FETCHED_AT);

  expect(fileName).toBe('report-by-grade-2027-01-01-to-2027-01-31.pdf');
});

test('escapes the company, project and customer names', () => {
  const markup = '<b>A & B</b>';
  const report = buildProjectReport([markup]);
  const items = report.items.map((item) => ({ ...item, customer: markup }));

  const { html } = buildReportDocument({ ...report, items, companyName: markup }, FETCHED_AT);

  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});
