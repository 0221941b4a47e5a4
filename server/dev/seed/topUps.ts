import { addHours, subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.ts';
import { getSingleRow, runTransaction } from '../../src/db/client.ts';
import { companyPrices, pricingSettings, topUpOrders } from '../../src/db/schema/topups.ts';
import { users } from '../../src/db/schema/users.ts';
import { vehicles } from '../../src/db/schema/vehicles.ts';
import { generateReference } from '../../src/modules/topups/submissionService.ts';
import { getPackageAmount } from '../../src/modules/topups/topUpRules.ts';
import { SAMPLE_COMPANY_ID, TEST_DRIVER_PLATE } from './sampleCompany.ts';

const PRICING = {
  currency: 'USD',
  defaultPackagePrice: 24,
  paymentInstructions: [
    'Bank transfer to Drumway Services',
    'Example Bank, 0000 1234 5678',
    'Please quote the reference.',
  ].join('\n'),
};
const SAMPLE_COMPANY_PRICE = 19.5;

const ORDERS = [
  { plate: TEST_DRIVER_PLATE, months: 6, ageHours: 88 * 24, status: 'applied' },
  { plate: 'HR-1184', months: 12, ageHours: 64 * 24, status: 'applied' },
  { plate: 'HR-2875', months: 12, ageHours: 10 * 24, status: 'applied' },
  {
    plate: 'HR-7720',
    months: 24,
    ageHours: 6 * 24,
    status: 'rejected',
    rejectionReason: 'You asked us to withdraw this order and replace it with a 12-month one.',
  },
  { plate: 'HR-6092', months: 3, ageHours: 26, status: 'submitted' },
  { plate: 'HR-7720', months: 12, ageHours: 2, status: 'submitted' },
] as const;

export async function seedTopUps({ db, getNow }: ServerContext): Promise<void> {
  if ((await db.$count(pricingSettings)) > 0) return;
  const companyId = SAMPLE_COMPANY_ID;
  const fleet = await db.select().from(vehicles).where(eq(vehicles.companyId, companyId));
  const findUserId = async (username: string): Promise<string> =>
    getSingleRow(await db.select().from(users).where(eq(users.username, username))).id;
  const managerId = await findUserId('maria.santos');
  const deskUserId = await findUserId('nadia.okafor');

  const orders = ORDERS.map(({ plate, ageHours, ...order }) => {
    const vehicle = getSingleRow(fleet.filter((candidate) => candidate.plate === plate));
    const createdAt = subHours(getNow(), ageHours);
    const decision = { decidedAt: addHours(createdAt, 23), decidedById: deskUserId };
    return {
      ...order,
      ...(order.status !== 'submitted' && decision),
      appliedExpiry: order.status === 'applied' ? vehicle.serviceExpiry : null,
      companyId,
      vehicleId: vehicle.id,
      reference: generateReference(),
      amount: getPackageAmount(SAMPLE_COMPANY_PRICE, order.months),
      currency: PRICING.currency,
      createdAt,
      createdById: managerId,
    };
  });

  await runTransaction(db, async (tx) => {
    await tx.insert(pricingSettings).values(PRICING);
    await tx.insert(companyPrices).values({ companyId, packagePrice: SAMPLE_COMPANY_PRICE });
    await tx.insert(topUpOrders).values(orders);
  });
}
