import fc from 'fast-check';
import type { Field } from '../support/operations/operations.ts';

const EDGE_NUMBERS = [
  ...[0, -0, -1, 0.05, 0.1 + 0.2, 1e-7, Number.MIN_VALUE, Number.MAX_VALUE, -Number.MAX_VALUE],
  ...[2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e11, 1e21, 8.64e15 + 1],
];

const EDGE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀', 'İß', '１２', '1,5', '48.1,11.5', '1e999', 'NaN'],
  ...['%', '_', '\\', "'", '"', '{', '$1', '__proto__', 'constructor', 'null', 'true', '\r\n'],
  ...['Etc/GMT+12', 'Pacific/Kiritimati', 'Africa/Monrovia', '+02:00', '23:59', '24:00'],
];

const EDGE_DATES = [
  '0000-01-01',
  '0001-01-01',
  '1969-12-31',
  '1970-01-01',
  '2027-02-29',
  '2027-03-28',
  '2199-12-31',
  '9999-12-31',
];

const dateArbitrary = fc.constantFrom(...EDGE_DATES);
const instantArbitrary = fc
  .tuple(
    dateArbitrary,
    fc.constantFrom('T00:00:00', 'T23:59:59.999999999', 'T23:59:60'),
    fc.constantFrom('Z', '+23:59', '-23:59', ''),
  )
  .map((parts) => parts.join(''));
const numberArbitrary = fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.double());
const textArbitrary = fc.oneof(fc.constantFrom(...EDGE_TEXTS), fc.string({ unit: 'binary' }));
const scalarArbitrary = fc.oneof(numberArbitrary, textArbitrary, instantArbitrary, fc.boolean());

/** Well-formed sort keys of each shape that a list uses, with edge values. */
const cursorArbitrary = fc
  .oneof(
    fc.tuple(scalarArbitrary),
    fc.tuple(scalarArbitrary, fc.uuid()),
    fc.tuple(fc.boolean(), textArbitrary),
    fc.tuple(fc.boolean(), numberArbitrary, fc.uuid()),
    fc.tuple(fc.integer(), instantArbitrary, fc.uuid()),
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Values of the field's own type, at and around its limits. */
function createTypedArbitrary({ location, schema }: Field) {
  if (location === 'query.cursor') return cursorArbitrary;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date') return dateArbitrary;
  if (schema.format === 'date-time') return instantArbitrary;
  if (schema.format === 'binary') return fc.uint8Array().map((bytes) => Buffer.from(bytes));
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'number' || schema.type === 'integer') {
    return fc.oneof(fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1), numberArbitrary);
  }
  if (schema.type !== 'string') return scalarArbitrary;
  // NFKC expands U+FDFA to 18 characters.
  const longestTexts = ['x', '混', '\ufdfa'].map((unit) => unit.repeat(schema.maxLength ?? 5_000));
  return fc.oneof(textArbitrary, fc.constantFrom(...longestTexts));
}

export function createValueArbitrary(field: Field) {
  return fc.oneof(
    { weight: 4, arbitrary: createTypedArbitrary(field) },
    { weight: 1, arbitrary: fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined, freq: 3 }) },
  );
}
