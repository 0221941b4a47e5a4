import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function getPeriods(now: string, timeZone = 'Europe/Berlin') {
  server.now = new Date(now);
  const company = await createCompany(server, { timeZone });
  return (await company.dispatcher.get('/reports/periods')).body;
}

describe('preset periods', () => {
  it('takes today from the company time zone', async () => {
    const { today } = await getPeriods('2027-03-10T12:00:00Z', 'Pacific/Auckland');

    expect(today).toEqual({ from: '2027-03-11', to: '2027-03-11' });
  });

  it.each(['2027-03-08', '2027-03-14'])(
    'puts %s in the week from Monday to Sunday',
    async (date) => {
      const { week } = await getPeriods(`${date}T12:00:00Z`);

      expect(week).toEqual({ from: '2027-03-08', to: '2027-03-14' });
    },
  );

  it('lists whole months, the current one first', async () => {
    const { months } = await getPeriods('2028-03-31T12:00:00Z');

    expect(months.slice(0, 4)).toEqual([
      { from: '2028-03-01', to: '2028-03-31' },
      { from: '2028-02-01', to: '2028-02-29' },
      { from: '2028-01-01', to: '2028-01-31' },
      { from: '2027-12-01', to: '2027-12-31' },
    ]);
  });
});

describe('a custom period', () => {
  async function requestReport(from: string, to: string) {
    const company = await createCompany(server);
    return company.manager.get(`/reports?groupBy=grade&from=${from}&to=${to}`);
  }

  it('may have 366 days', async () => {
    expect((await requestReport('2028-01-01', '2028-12-31')).status).toBe(200);
  });

  it.each([
    ['2028-01-01', '2029-01-01', 'Choose a period of at most 366 days.'],
    ['2027-03-10', '2027-03-09', 'The last day can’t be before the first.'],
    ['2027-02-01', '2027-02-30', 'Enter a date as YYYY-MM-DD.'],
  ])('is refused from %s to %s', async (from, to, expectedMessage) => {
    expect((await requestReport(from, to)).body.fieldErrors).toEqual({ to: expectedMessage });
  });
});
