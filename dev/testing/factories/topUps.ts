import { randomUUID } from 'node:crypto';

import type { TopUpOrder, TopUpQuote } from '../../../src/types/api';
import { buildCompany } from './accounts';

export function buildTopUpOrder(overrides: Partial<TopUpOrder> = {}): TopUpOrder {
  const createdAt = '2027-01-08T09:00:00.000Z';
  return {
    id: randomUUID(),
    reference: 'TU-7K3M9X',
    companyId: buildCompany().id,
    companyName: 'Harbor Ready-Mix',
    vehicleId: randomUUID(),
    plate: 'HR-2207',
    months: 12,
    amount: 240,
    currency: 'USD',
    status: 'submitted',
    createdAt,
    newExpiry: '2028-08-10',
    rejectionReason: null,
    paymentInstructions: 'Transfer to Example Bank',
    history: [{ status: 'submitted', at: createdAt, userName: 'Maria Santos' }],
    ...overrides,
  };
}

export function buildTopUpQuote(overrides: Partial<TopUpQuote> = {}): TopUpQuote {
  return {
    vehicleId: randomUUID(),
    currency: 'USD',
    packagePrice: 20,
    packages: [
      { months: 3, amount: 60, newExpiry: '2027-11-10' },
      { months: 12, amount: 240, newExpiry: '2028-08-10' },
    ],
    submittedOrderId: null,
    ...overrides,
  };
}
