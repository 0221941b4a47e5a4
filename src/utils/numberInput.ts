import { number, type AnyObject, type NumberSchema } from 'yup';

import { formatCount, formatNumber } from './numberFormat';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Reads as a thousands group in some countries and as three decimals in others. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

interface NumberRules {
  min?: number;
  moreThan?: number;
  max?: number;
  /** The most digits allowed after the decimal separator. 0 requires a whole number. */
  decimalPlaces?: number;
  /** Follows the limit in a message, such as "m³". */
  unit?: string;
}

function normalizeText(text: string): string {
  // NFKC maps full-width digits and separators to ASCII, but not the ideographic full stop.
  return text.normalize('NFKC').replace('。', '.').replace('−', '-').trim();
}

/** Returns the number that a user typed, or null when `text` is empty, invalid or ambiguous. */
export function parseNumberInput(text: string): number | null {
  const normalizedText = normalizeText(text);
  if (!DECIMAL_PATTERN.test(normalizedText) || AMBIGUOUS_PATTERN.test(normalizedText)) return null;
  return Number(normalizedText.replace(',', '.'));
}

/** Returns the initial text of a number field. */
export function toNumberInput(value: number | null | undefined): string {
  return String(value ?? '');
}

function getParseMessage(text: string): string {
  const normalizedText = normalizeText(text);
  return AMBIGUOUS_PATTERN.test(normalizedText)
    ? `Write ${normalizedText.replace(',', '')} or ${Number(normalizedText.replace(',', '.'))}`
    : 'Enter a number, such as 12';
}

function getRuleMessage(
  value: number,
  { min, moreThan, max, decimalPlaces, unit }: NumberRules,
): string | null {
  const formatLimit = (limit: number): string => `${formatNumber(limit)} ${unit ?? ''}`.trim();
  if (moreThan !== undefined && value <= moreThan)
    return `Enter more than ${formatLimit(moreThan)}`;
  if (min !== undefined && value < min) return `Enter at least ${formatLimit(min)}`;
  if (max !== undefined && value > max) return `Enter at most ${formatLimit(max)}`;
  if (decimalPlaces === undefined || Number(value.toFixed(decimalPlaces)) === value) return null;
  return decimalPlaces === 0
    ? 'Enter a whole number'
    : `Use at most ${formatCount(decimalPlaces, 'decimal')}`;
}

/** A schema that casts a number field's text to a number, or to null when it is empty. */
export function createOptionalNumberSchema(
  rules: NumberRules = {},
): NumberSchema<number | null, AnyObject, null, 'd'> {
  return number()
    .transform((value: unknown, text: unknown) => {
      if (typeof text !== 'string') return value;
      return text.trim() === '' ? null : (parseNumberInput(text) ?? NaN);
    })
    .defined()
    .nullable()
    .default(null)
    .typeError(({ originalValue }) => getParseMessage(String(originalValue)))
    .test('rules', (value, { createError }) => {
      const message = value === null ? null : getRuleMessage(value, rules);
      return message === null || createError({ message });
    });
}

/** A schema that casts a required number field's text to a number. */
export function createNumberSchema({
  requiredMessage = 'Enter a number',
  ...rules
}: NumberRules & { requiredMessage?: string } = {}): NumberSchema<number, AnyObject, null, 'd'> {
  return createOptionalNumberSchema(rules).required(requiredMessage);
}
