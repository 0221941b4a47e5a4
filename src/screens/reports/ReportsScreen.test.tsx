import { act, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import {
  buildGradeReport,
  buildProjectReport,
  buildTankReport,
  REPORT_PERIODS,
} from '../../../dev/testing/factories/reports';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import {
  fillFields,
  pressButton,
  pressByRole,
  selectOption,
} from '../../../dev/testing/userActions';
import { ReportsScreen } from './ReportsScreen';

async function renderReports(projectReport = buildProjectReport()) {
  const reports = [projectReport, buildGradeReport(), buildTankReport()];
  const api = new FakeApi();
  api.on('GET', '/reports/periods', () => REPORT_PERIODS);
  api.on('GET', '/reports', ({ query }) =>
    reports.find(({ groupBy }) => groupBy === query.groupBy),
  );
  const rendered = await renderScreen(ReportsScreen, { api });
  await screen.findByText(/^(Total|No deliveries.*)$/);
  return { ...rendered, getLastQuery: () => api.getRequests('GET', '/reports').at(-1)?.query };
}

async function submitCustomPeriod(lastDay: string) {
  await pressByRole('radio', 'Custom');
  await pressButton(/^Last day/);
  await fillFields({ 'Picker value': `${lastDay}T12:00:00Z` });
  await pressButton('Show report');
}

test('opens on the current month by project', async () => {
  const { getLastQuery } = await renderReports();

  expect(screen.getByText('1–31 January 2027')).toBeOnTheScreen();
  expect(getLastQuery()).toEqual({ groupBy: 'project', from: '2027-01-01', to: '2027-01-31' });
});

test.each([
  ['By grade', ['76%', '32.0', '10.0', '42.0']],
  ['By tank', ['Riverside Tower · M10', '20.50', '12.25']],
])('shows the figures %s', async (tabName, expectedTexts) => {
  await renderReports();

  await pressByRole('tab', tabName);

  for (const text of expectedTexts) expect(await screen.findAllByText(text)).not.toHaveLength(0);
});

test('requests an earlier month with the server’s bounds', async () => {
  const { getLastQuery } = await renderReports();

  await selectOption('Month', 'December 2026');

  expect(getLastQuery()).toMatchObject({ from: '2026-12-01', to: '2026-12-31' });
});

test('shows a custom period', async () => {
  await renderReports();

  await submitCustomPeriod('2027-01-05');

  expect(await screen.findByText('1–5 January 2027')).toBeOnTheScreen();
});

test('shows the server’s refusal of a custom period on the form', async () => {
  const { api } = await renderReports();
  const message = 'Choose a period of at most 366 days.';
  api.on('GET', '/reports', () => replyWithError(400, 'invalid_input', message, { to: message }));

  await submitCustomPeriod('2029-01-05');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('says when a period has no deliveries', async () => {
  await renderReports(buildProjectReport([]));

  expect(screen.getByText('No deliveries in this period')).toBeOnTheScreen();
});

test('shows a long table in pages', async () => {
  await renderReports(
    buildProjectReport(Array.from({ length: 31 }, (_, index) => `Site ${index}`)),
  );
  expect(screen.queryByText('Site 30')).toBeNull();

  await pressButton('Show more (1 left)');

  expect(screen.getByText('Site 30')).toBeOnTheScreen();
});

test('exports the report on the screen while offline', async () => {
  const { dependencies } = await renderReports();
  await act(async () => setOnline(dependencies, false));

  await pressButton('Export PDF');

  expect(dependencies.sharePdf).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('Riverside Tower') }),
  );
});

test('reports a failed export', async () => {
  const { dependencies } = await renderReports();
  jest.mocked(dependencies.sharePdf).mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export PDF');

  expect(await screen.findByText('The PDF couldn’t be created. Try again.')).toBeOnTheScreen();
});
