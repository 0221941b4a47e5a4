import { randomInt } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { Queryable, Transaction } from '../../db/client.ts';
import { translateConstraintErrors } from '../../db/errors.ts';
import { topUpOrders } from '../../db/schema/topups.ts';
import { getLocalDate } from '../../lib/calendar.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { refuseByRule } from '../../lib/refusal.ts';
import type { Company } from '../auth/schemas.ts';
import type { CompanyActor } from '../auth/sessionService.ts';
import { publishOrderStep } from './orderNotifications.ts';
import { findOrder, getOrder, getServiceExpiry } from './orderQueries.ts';
import { getCompanyPrice } from './pricingService.ts';
import type { NewTopUpOrder, TopUpOrder, TopUpQuote } from './schemas.ts';
import { getExtendedExpiry, getPackageAmount, PACKAGE_MONTHS } from './topUpRules.ts';

// No vowels, and no characters that are misread on a bank transfer, such as 0 and O.
const REFERENCE_ALPHABET = '23456789CDFGHJKMNPRTVWXY';
const REFERENCE_LENGTH = 6;

export function generateReference(): string {
  const characters = Array.from({ length: REFERENCE_LENGTH }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  );
  return `TU-${characters.join('')}`;
}

export async function getQuote(
  db: Queryable,
  company: Company,
  vehicleId: string,
  now: Date,
): Promise<TopUpQuote> {
  const serviceExpiry = await getServiceExpiry(db, company.id, vehicleId);
  const price = await getCompanyPrice(db, company.id);
  const [submittedOrder] = await db
    .select({ id: topUpOrders.id })
    .from(topUpOrders)
    .where(and(eq(topUpOrders.vehicleId, vehicleId), eq(topUpOrders.status, 'submitted')));

  const packagePrice = price.packagePrice ?? price.defaultPackagePrice;
  const today = getLocalDate(now, company.timeZone);
  return {
    vehicleId,
    currency: price.currency,
    packagePrice,
    packages:
      packagePrice === null
        ? []
        : PACKAGE_MONTHS.map((months) => ({
            months,
            amount: getPackageAmount(packagePrice, months),
            newExpiry: getExtendedExpiry(serviceExpiry, today, months),
          })),
    submittedOrderId: submittedOrder?.id ?? null,
  };
}

/** Retries until the random reference is unique. */
async function insertOrder(
  tx: Transaction,
  values: Omit<typeof topUpOrders.$inferInsert, 'reference'>,
): Promise<void> {
  const { rowCount } = await tx
    .insert(topUpOrders)
    .values({ ...values, reference: generateReference() })
    .onConflictDoNothing({ target: topUpOrders.reference })
    .catch(
      translateConstraintErrors({
        top_up_orders_submitted_vehicle_key: () =>
          refuseByRule(
            'topup_pending',
            'This truck already has a top-up waiting for payment.',
            'vehicleId',
          ),
      }),
    );
  if (rowCount === 0) await insertOrder(tx, values);
}

export function submitOrder(
  { db, getNow }: ServerContext,
  actor: CompanyActor,
  { id: clientId, vehicleId, months, quotedAmount, quotedCurrency }: NewTopUpOrder,
): Promise<Creation<TopUpOrder>> {
  const now = getNow();
  return createOnce(db, clientId, {
    find: (tx, id) => findOrder(tx, actor, id, now),
    insert: async (tx, id) => {
      const { packagePrice, currency } = await getQuote(tx, actor.company, vehicleId, now);
      if (packagePrice === null) {
        throw refuseByRule('price_not_set', 'No price is set yet. Ask the service desk for one.');
      }
      const amount = getPackageAmount(packagePrice, months);
      if ((quotedAmount ?? amount) !== amount || (quotedCurrency ?? currency) !== currency) {
        throw refuseByRule(
          'price_changed',
          'The price has just changed. Check the new amount, then submit again.',
        );
      }
      await insertOrder(tx, {
        id,
        companyId: actor.company.id,
        vehicleId,
        months,
        amount,
        currency,
        createdAt: now,
        createdById: actor.user.id,
      });
      await publishOrderStep(tx, actor, await getOrder(tx, actor, id, now), now);
    },
  });
}
