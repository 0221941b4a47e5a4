import { z } from 'zod';

/** PostgreSQL cannot store NUL, and its JSON types reject unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed().trim();
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string({ error: 'Enter some text.' })
    .overwrite(sanitizeText)
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'This can’t be empty.');
}

/** Plates, grades and codes: `c30 ` and `Ｃ３０` are both `C30`. */
export function createCodeSchema(maxLength: number): z.ZodString {
  return createRequiredTextSchema(maxLength).overwrite((code) =>
    code.normalize('NFKC').replace(/\s+/g, ' ').toUpperCase(),
  );
}

/** A volume or weight above zero, with one decimal. */
export function createQuantitySchema(maximum: number, unit: string): z.ZodNumber {
  return z
    .number({ error: 'Enter a number.' })
    .min(0.1, { error: `Enter more than 0 ${unit}.`, abort: true })
    .max(maximum, `Enter at most ${maximum.toLocaleString('en')} ${unit}.`)
    .multipleOf(0.1, 'Use at most one decimal.');
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  const error = `Enter a whole number from ${minimum.toLocaleString('en')} to ${maximum.toLocaleString('en')}.`;
  return z.number({ error }).int(error).min(minimum, error).max(maximum, error);
}

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

const YEAR_ERROR = 'Use a year from 1970 to 2199.';

export const idSchema = z.guid({ error: 'Choose an item from the list.' }).toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createRequiredTextSchema(120);
export const searchSchema = createTextSchema(200).optional();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const calendarDateSchema = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD.' })
  .refine(hasSupportedYear, YEAR_ERROR);

/** For requests. A response declares an instant as `z.date()`. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Enter a date and time in ISO 8601, with its offset.' })
  .refine(hasSupportedYear, YEAR_ERROR)
  .transform((isoText) => new Date(isoText));

/** Any year is valid, so that a device with a wrong clock loses one item and not its whole batch. */
export const deviceTimeSchema = z.iso
  .datetime({ offset: true, error: 'Send at in ISO 8601, with its offset.' })
  .transform((isoText) => new Date(isoText));

export const noContentSchema = z.undefined().describe('No content');

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });
