import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/client.ts';
import { topUpOrders } from '../../db/schema/topups.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { getCompanyAudience, publishEvents } from '../../lib/events.ts';
import { refuseByRule } from '../../lib/refusal.ts';
import type { Actor } from '../auth/sessionService.ts';
import { publishOrderStep } from './orderNotifications.ts';
import { getOrder } from './orderQueries.ts';
import type { TopUpOrder } from './schemas.ts';

type Decision = { status: 'applied' } | { status: 'rejected'; rejectionReason: string };

const CONFLICT_MESSAGES: Record<Decision['status'], string> = {
  applied: 'This order has been rejected, so it can’t be marked paid.',
  rejected: 'This order has been marked paid, so it can’t be rejected.',
};

async function lockOrderVehicle(tx: Transaction, orderId: string): Promise<void> {
  const vehicleId = tx
    .select({ id: topUpOrders.vehicleId })
    .from(topUpOrders)
    .where(eq(topUpOrders.id, orderId));
  await tx
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.id, vehicleId))
    .for('no key update');
}

async function setServiceExpiry(
  tx: Transaction,
  { companyId, vehicleId }: TopUpOrder,
  serviceExpiry: string,
): Promise<void> {
  await tx.update(vehicles).set({ serviceExpiry }).where(eq(vehicles.id, vehicleId));
  await publishEvents(tx, {
    event: { topic: 'vehicles', id: vehicleId },
    audiences: [getCompanyAudience(companyId, 'dispatch')],
  });
}

/**
 * Applies or rejects a submitted order. Concurrent decisions wait for the vehicle's lock; a repeat
 * of the recorded decision changes nothing, and the opposite one is refused.
 */
export function decideOrder(
  { db, getNow }: ServerContext,
  actor: Actor,
  orderId: string,
  decision: Decision,
): Promise<TopUpOrder> {
  return runTransaction(db, async (tx) => {
    await lockOrderVehicle(tx, orderId);
    const now = getNow();
    const order = await getOrder(tx, actor, orderId, now);
    if (order.status === decision.status) return order;
    if (order.status !== 'submitted') {
      throw refuseByRule('topup_decided', CONFLICT_MESSAGES[decision.status]);
    }

    const appliedExpiry = decision.status === 'applied' ? order.newExpiry : null;
    if (appliedExpiry !== null) await setServiceExpiry(tx, order, appliedExpiry);
    await tx
      .update(topUpOrders)
      .set({ ...decision, appliedExpiry, decidedAt: now, decidedById: actor.user.id })
      .where(eq(topUpOrders.id, orderId));

    const decidedOrder = await getOrder(tx, actor, orderId, now);
    await publishOrderStep(tx, actor, decidedOrder, now);
    return decidedOrder;
  });
}
