import { buildProjectReport, buildTankReport } from '../../../dev/testing/factories/reports';
import { buildReportView, getBarPercentage, getChartData } from './reportView';

test('a chart of too many rows keeps the first ones and says so', () => {
  const chart = getChartData(buildReportView(buildProjectReport(['A', 'B', 'C'])), 2);

  expect(chart).toMatchObject({
    rows: [{ name: 'A' }, { name: 'B' }],
    caption: 'Top 2 of 3 projects',
  });
});

test('a chart omits a tank without refills and consumption', () => {
  const view = buildReportView(buildTankReport({ refillT: 0, consumptionT: 0 }));

  expect(getChartData(view, 10).rows).toEqual([]);
});

test.each([
  [0, 0],
  [0.1, 1],
  [500, 50],
])('a value of %d in 1,000 has a bar of %d percent', (value, expectedPercentage) => {
  expect(getBarPercentage(value, 1_000)).toBe(expectedPercentage);
});
