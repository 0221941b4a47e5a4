import { describe, expect, it } from 'vitest';
import {
  calendarDateSchema,
  createCodeSchema,
  createQuantitySchema,
  instantSchema,
  nameSchema,
} from '../../src/lib/schemas.ts';

describe('text', () => {
  it.each([
    ['removes NUL and surrounding spaces', ' a\0b ', 'ab'],
    ['keeps emoji and every script', '🚚 东区 شمال', '🚚 东区 شمال'],
    ['replaces an unpaired surrogate', 'a\ud800', 'a\ufffd'],
  ])('%s', (_description, text, expected) => {
    expect(nameSchema.parse(text)).toBe(expected);
  });

  it('is empty when it has only NUL and spaces', () => {
    expect(nameSchema.safeParse(' \0 ').success).toBe(false);
  });
});

it.each(['c30 ', 'Ｃ３０'])('reads the code %j as C30', (code) => {
  expect(createCodeSchema(10).parse(code)).toBe('C30');
});

describe('a quantity', () => {
  const schema = createQuantitySchema(9_999, 'm³');

  it('accepts every tenth, whatever its binary rounding', () => {
    const tenths = Array.from({ length: 99_990 }, (_, index) => (index + 1) / 10);
    expect(tenths.filter((value) => !schema.safeParse(value).success)).toEqual([]);
  });

  it.each([
    [0, 'Enter more than 0 m³.'],
    [1.25, 'Use at most one decimal.'],
    [10_000, 'Enter at most 9,999 m³.'],
    ['12', 'Enter a number.'],
  ])('refuses %j with "%s"', (value, message) => {
    expect(schema.safeParse(value).error?.issues).toMatchObject([{ message }]);
  });
});

it.each(['2027-02-30', '0000-01-01', '10.03.2027'])('refuses the date %s', (date) => {
  expect(calendarDateSchema.safeParse(date).success).toBe(false);
});

it('applies an instant’s offset', () => {
  expect(instantSchema.parse('2027-03-10T10:00:00+01:00')).toEqual(
    new Date('2027-03-10T09:00:00Z'),
  );
});

it('refuses an instant without an offset', () => {
  expect(instantSchema.safeParse('2027-03-10T10:00:00').success).toBe(false);
});
