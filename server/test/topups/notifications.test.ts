import { describe, expect, it } from 'vitest';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createPricedCompany } from './support.ts';

const server = setUpTestServer();

async function listItems(user, path: string) {
  return (await user.get(path)).body.items;
}

describe('the steps of an order', () => {
  it('notify the desk of a submission', async () => {
    const { desk, submitOrder } = await createPricedCompany(server);

    const order = (await submitOrder()).body;

    expect(await listItems(desk, '/notifications')).toMatchObject([
      { type: 'topup_submitted', subjectId: order.id, title: 'Top-up order from Test Concrete' },
    ]);
  });

  it('notify the manager once of a payment that is confirmed twice', async () => {
    const { manager, desk, submitOrder } = await createPricedCompany(server, { plate: 'HR-1' });
    const order = (await submitOrder()).body;

    await desk.post(`/topups/${order.id}/confirm-payment`);
    await desk.post(`/topups/${order.id}/confirm-payment`);

    expect(await listItems(manager, '/notifications')).toMatchObject([
      { type: 'topup_decided', body: 'Payment received. HR-1 has service until 15 Apr 2028.' },
    ]);
  });

  it('appear in the company’s chat with the order attached', async () => {
    const { manager, desk, submitOrder } = await createPricedCompany(server, { plate: 'HR-1' });
    const order = (await submitOrder()).body;

    await desk.post(`/topups/${order.id}/reject`, { reason: 'Ordered twice' });

    const reference = { type: 'topup', id: order.id };
    expect(await listItems(manager, '/service/messages')).toMatchObject([
      { fromDesk: false, reference, text: expect.stringContaining('12 months ordered for HR-1') },
      { fromDesk: true, reference, text: 'The order for HR-1 was rejected: Ordered twice' },
    ]);
  });

  it('make the company’s apps refetch the vehicle after a payment', async () => {
    const { company, desk, vehicle, submitOrder } = await createPricedCompany(server);
    const order = (await submitOrder()).body;
    const subscription = await subscribeToEvents(server, company.dispatcher);

    await desk.post(`/topups/${order.id}/confirm-payment`);

    expect(await subscription.drainEvents()).toContainEqual({ topic: 'vehicles', id: vehicle.id });
  });

  it('reach no other company', async () => {
    const { desk, submitOrder } = await createPricedCompany(server);
    const subscription = await subscribeToEvents(server, (await createCompany(server)).manager);

    await desk.post(`/topups/${(await submitOrder()).body.id}/confirm-payment`);

    expect(await subscription.drainEvents()).toEqual([]);
  });
});
