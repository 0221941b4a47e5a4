import type { TopUpOrderRow, TopUpStatus } from '../../db/schema/topups.ts';
import { addCalendarMonths } from '../../lib/calendar.ts';

export const PACKAGE_MONTHS = [1, 3, 6, 12, 24] as const;
/** The longest package at this price still fits the `numeric(10, 2)` amount column. */
export const MAX_PACKAGE_PRICE = 4_000_000;

export interface TopUpStep {
  status: TopUpStatus;
  at: Date;
  userName: string | null;
}

/** Multiplies whole cents, because `19.99 * 3` is not `59.97` in floating point. */
export function getPackageAmount(packagePrice: number, months: number): number {
  return (Math.round(packagePrice * 100) * months) / 100;
}

/** Days without service are not charged: an expired vehicle's package starts today. */
export function getExtendedExpiry(serviceExpiry: string, today: string, months: number): string {
  return addCalendarMonths(serviceExpiry > today ? serviceExpiry : today, months);
}

export function getOrderHistory(
  { status, createdAt, decidedAt }: Pick<TopUpOrderRow, 'status' | 'createdAt' | 'decidedAt'>,
  createdByName: string,
  decidedByName: string | null,
): TopUpStep[] {
  const submission: TopUpStep = { status: 'submitted', at: createdAt, userName: createdByName };
  if (decidedAt === null) return [submission];
  const decision = { at: decidedAt, userName: decidedByName };
  if (status === 'rejected') return [submission, { ...decision, status }];
  return [submission, { ...decision, status: 'paid' }, { ...decision, status: 'applied' }];
}
