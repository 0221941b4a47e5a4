import { describe, expect, it } from 'vitest';
import { createDeskUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createPricedCompany } from './support.ts';

const server = setUpTestServer();

async function createSubmittedOrder(vehicleValues = {}) {
  const fixture = await createPricedCompany(server, vehicleValues);
  const order = (await fixture.submitOrder()).body;
  return {
    ...fixture,
    confirmPayment: (user = fixture.desk) => user.post(`/topups/${order.id}/confirm-payment`),
    rejectOrder: (reason = 'No payment arrived') =>
      fixture.desk.post(`/topups/${order.id}/reject`, { reason }),
  };
}

describe('confirming a payment', () => {
  it('extends the expiry by the order’s months', async () => {
    const { confirmPayment, getServiceExpiry } = await createSubmittedOrder();

    await confirmPayment();

    expect(await getServiceExpiry()).toBe('2028-04-15');
  });

  it('records the paid and applied steps', async () => {
    const { confirmPayment } = await createSubmittedOrder();
    server.advanceClock({ minutes: 30 });

    expect((await confirmPayment()).body.history).toEqual([
      { status: 'submitted', at: '2027-03-10T09:00:00.000Z', userName: 'Test Manager' },
      { status: 'paid', at: '2027-03-10T09:30:00.000Z', userName: 'Desk User' },
      { status: 'applied', at: '2027-03-10T09:30:00.000Z', userName: 'Desk User' },
    ]);
  });

  it('extends an expired service from the company’s date of payment', async () => {
    const { confirmPayment, getServiceExpiry } = await createSubmittedOrder({
      serviceExpiry: '2027-01-01',
    });
    server.now = new Date('2027-03-12T23:30:00Z');

    await confirmPayment();

    expect(await getServiceExpiry()).toBe('2028-03-13');
  });

  it('extends once for concurrent confirmations by two desk users', async () => {
    const { desk, confirmPayment, getServiceExpiry } = await createSubmittedOrder();
    const secondDesk = await createDeskUser(server);

    const responses = await Promise.all([desk, secondDesk, desk, secondDesk].map(confirmPayment));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
    expect(await getServiceExpiry()).toBe('2028-04-15');
  });

  it('keeps an order’s new expiry after a later top-up', async () => {
    const { manager, desk, submitOrder, confirmPayment } = await createSubmittedOrder();
    const firstOrder = (await confirmPayment()).body;
    await desk.post(`/topups/${(await submitOrder()).body.id}/confirm-payment`);

    expect((await manager.get(`/topups/${firstOrder.id}`)).body.newExpiry).toBe('2028-04-15');
  });

  it('refuses a rejected order', async () => {
    const { confirmPayment, rejectOrder } = await createSubmittedOrder();
    await rejectOrder();

    expect((await confirmPayment()).body.code).toBe('topup_decided');
  });

  it('refuses a manager', async () => {
    const { manager, confirmPayment } = await createSubmittedOrder();

    expect((await confirmPayment(manager)).status).toBe(403);
  });
});

describe('rejecting an order', () => {
  it('stores the reason and leaves the expiry unchanged', async () => {
    const { rejectOrder, getServiceExpiry } = await createSubmittedOrder();

    const { body } = await rejectOrder('Duplicate order');

    expect(body).toMatchObject({ status: 'rejected', rejectionReason: 'Duplicate order' });
    expect(await getServiceExpiry()).toBe('2027-04-15');
  });

  it('requires a reason', async () => {
    const { rejectOrder } = await createSubmittedOrder();

    expect((await rejectOrder('  ')).body.fieldErrors).toHaveProperty('reason');
  });

  it('allows a new order for the vehicle', async () => {
    const { rejectOrder, submitOrder } = await createSubmittedOrder();
    await rejectOrder();

    expect((await submitOrder()).status).toBe(201);
  });

  it('succeeds only if a concurrent confirmation fails', async () => {
    const { confirmPayment, rejectOrder } = await createSubmittedOrder();

    const responses = await Promise.all([confirmPayment(), rejectOrder()]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
