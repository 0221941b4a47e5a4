import { format, parseISO } from 'date-fns';
import type { Transaction } from '../../db/client.ts';
import { DESK_AUDIENCE, getCompanyAudience, publishEvents } from '../../lib/events.ts';
import type { Actor } from '../auth/sessionService.ts';
import { appendTopUpEntry } from '../chat/logService.ts';
import { notifyUsers, type Recipients } from '../notifications/notificationStore.ts';
import type { TopUpOrder } from './schemas.ts';

function describeStep(order: TopUpOrder): { title: string; body: string } {
  const { plate, months, status, newExpiry } = order;
  if (status === 'submitted') {
    const duration = months === 1 ? '1 month' : `${months} months`;
    return {
      title: `Top-up order from ${order.companyName}`,
      body: `${duration} ordered for ${plate}. Reference ${order.reference}.`,
    };
  }
  if (newExpiry === null) {
    return {
      title: 'Top-up rejected',
      body: `The order for ${plate} was rejected: ${order.rejectionReason}`,
    };
  }
  return {
    title: 'Top-up applied',
    body: `Payment received. ${plate} has service until ${format(parseISO(newExpiry), 'd MMM yyyy')}.`,
  };
}

/** Reports the order's latest step: in the company's chat, as a notification and as an event. */
export async function publishOrderStep(
  tx: Transaction,
  actor: Actor,
  order: TopUpOrder,
  now: Date,
): Promise<void> {
  const { title, body } = describeStep(order);
  const isSubmission = order.status === 'submitted';
  const recipients: Recipients = isSubmission
    ? { group: 'desk' }
    : { group: 'managers', companyId: order.companyId };

  await appendTopUpEntry(tx, {
    companyId: order.companyId,
    orderId: order.id,
    userId: actor.user.id,
    fromDesk: !isSubmission,
    text: body,
    at: now,
  });
  await notifyUsers(tx, recipients, {
    type: isSubmission ? 'topup_submitted' : 'topup_decided',
    title,
    body,
    subjectId: order.id,
    createdAt: now,
  });
  await publishEvents(tx, {
    event: { topic: 'topups', id: order.id },
    audiences: [DESK_AUDIENCE, getCompanyAudience(order.companyId, 'view_topups')],
  });
}
