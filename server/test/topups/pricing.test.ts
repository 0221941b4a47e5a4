import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { pricingSettings } from '../../src/db/schema/topups.ts';
import { createCompany, createDeskUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createPricedCompany } from './support.ts';

const server = setUpTestServer();
const PRICING = {
  currency: 'EUR',
  paymentInstructions: 'Pay to DE02 1203',
  defaultPackagePrice: 30,
};

beforeEach(async () => {
  await server.db.delete(pricingSettings);
});

async function getQuote(manager, vehicle) {
  return (await manager.get(`/topups/quote?vehicleId=${vehicle.id}`)).body;
}

describe('the quote', () => {
  it('lists each package with its amount and new expiry', async () => {
    const { manager, vehicle } = await createPricedCompany(server);

    expect((await getQuote(manager, vehicle)).packages).toEqual([
      { months: 1, amount: 25, newExpiry: '2027-05-15' },
      { months: 3, amount: 75, newExpiry: '2027-07-15' },
      { months: 6, amount: 150, newExpiry: '2027-10-15' },
      { months: 12, amount: 300, newExpiry: '2028-04-15' },
      { months: 24, amount: 600, newExpiry: '2029-04-15' },
    ]);
  });

  it('prefers the company’s price to the default', async () => {
    const { manager, desk, vehicle } = await createPricedCompany(server);
    await desk.put('/desk/pricing', PRICING);

    expect(await getQuote(manager, vehicle)).toMatchObject({ currency: 'EUR', packagePrice: 25 });
  });

  it('uses the default price once the company’s price is removed', async () => {
    const { company, manager, desk, vehicle } = await createPricedCompany(server);
    await desk.put('/desk/pricing', PRICING);
    await desk.patch(`/desk/companies/${company.id}`, { packagePrice: null });

    expect((await getQuote(manager, vehicle)).packagePrice).toBe(30);
  });

  it('has no packages without a price', async () => {
    const company = await createCompany(server);

    const quote = await getQuote(company.manager, await company.createVehicle());

    expect(quote).toMatchObject({ packagePrice: null, packages: [] });
  });

  it('names the order that is waiting for payment', async () => {
    const { manager, vehicle, submitOrder } = await createPricedCompany(server);
    const order = (await submitOrder()).body;

    expect((await getQuote(manager, vehicle)).submittedOrderId).toBe(order.id);
  });
});

describe('prices', () => {
  it('returns the last saved settings', async () => {
    const desk = await createDeskUser(server);
    await desk.put('/desk/pricing', PRICING);
    await desk.put('/desk/pricing', { ...PRICING, currency: ' gbp' });

    expect((await desk.get('/desk/pricing')).body).toEqual({ ...PRICING, currency: 'GBP' });
  });

  it('refuses an unknown currency', async () => {
    const desk = await createDeskUser(server);

    const response = await desk.put('/desk/pricing', { ...PRICING, currency: 'EURO' });

    expect(response.body.fieldErrors).toHaveProperty('currency');
  });

  it('lists currencies by code and name, without superseded ones', async () => {
    const desk = await createDeskUser(server);

    const { items } = (await desk.get('/desk/currencies')).body;

    expect(items).toContainEqual({ code: 'EUR', name: 'Euro' });
    expect(items).not.toContainEqual(expect.objectContaining({ code: 'AOK' }));
  });

  it.each([0, -5, 19.999, 4_000_001])('refuses packagePrice=%d', async (packagePrice) => {
    const { company, desk } = await createPricedCompany(server);

    const response = await desk.patch(`/desk/companies/${company.id}`, { packagePrice });

    expect(response.body.fieldErrors).toHaveProperty('packagePrice');
  });

  it('returns 404 for the price of an unknown company', async () => {
    const desk = await createDeskUser(server);

    const response = await desk.patch(`/desk/companies/${randomUUID()}`, { packagePrice: 5 });

    expect(response.status).toBe(404);
  });

  it('keeps an order’s amount and currency when prices change', async () => {
    const { company, manager, desk, submitOrder } = await createPricedCompany(server);
    const order = (await submitOrder()).body;
    await desk.put('/desk/pricing', PRICING);
    await desk.patch(`/desk/companies/${company.id}`, { packagePrice: 99 });

    const { body } = await manager.get(`/topups/${order.id}`);

    expect(body).toMatchObject({ amount: 300, currency: 'USD' });
  });

  it('shows the current payment instructions on an order', async () => {
    const { desk, submitOrder } = await createPricedCompany(server);
    await desk.put('/desk/pricing', PRICING);

    expect((await submitOrder()).body.paymentInstructions).toBe(PRICING.paymentInstructions);
  });
});
