import {
  formatCount,
  formatFixedNumber,
  formatMoney,
  formatTonnes,
  formatVolume,
} from './numberFormat';

test('groups thousands and drops trailing zeros', () => {
  expect(formatVolume(1204.5)).toBe('1,204.5\u00a0m³');
});

test('shows no sign on a negative value that rounds to zero', () => {
  expect(formatTonnes(-0.001)).toBe('0 t');
});

test('formats money with its currency', () => {
  expect(formatMoney(1200, 'EUR')).toBe('€1,200.00');
});

test.each([
  [0, '0 trucks'],
  [1, '1 truck'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'truck')).toBe(expected);
});

test('keeps the fraction of an amount in a currency without minor units', () => {
  expect(formatMoney(10.5, 'JPY')).toBe('¥10.50');
});

test('pads a fixed number to its decimal places', () => {
  expect(formatFixedNumber(1204.5, 2)).toBe('1,204.50');
});
