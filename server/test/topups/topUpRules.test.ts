import { describe, expect, it } from 'vitest';
import { getExtendedExpiry, getPackageAmount } from '../../src/modules/topups/topUpRules.ts';

describe('getPackageAmount', () => {
  it.each([
    [19.99, 3, 59.97],
    [0.07, 3, 0.21],
    [1.15, 24, 27.6],
    [4_000_000, 24, 96_000_000],
  ])('multiplies %d by %d months to exactly %d', (packagePrice, months, expectedAmount) => {
    expect(getPackageAmount(packagePrice, months)).toBe(expectedAmount);
  });
});

describe('getExtendedExpiry', () => {
  it('extends from a future expiry', () => {
    expect(getExtendedExpiry('2027-04-15', '2027-03-10', 12)).toBe('2028-04-15');
  });

  it('extends an expired service from today', () => {
    expect(getExtendedExpiry('2026-12-01', '2027-03-10', 1)).toBe('2027-04-10');
  });

  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-08-31', 6, '2028-02-29'],
    ['2028-02-29', 12, '2029-02-28'],
  ])('clamps %s plus %d months to %s', (serviceExpiry, months, expectedExpiry) => {
    expect(getExtendedExpiry(serviceExpiry, '2027-01-01', months)).toBe(expectedExpiry);
  });
});
