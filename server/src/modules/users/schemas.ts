import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  nameSchema,
} from '../../lib/schemas.ts';
import { containsLetter, extractDigits, normalizeIdentifier } from '../auth/identifierRules.ts';
import { newPasswordSchema } from '../auth/schemas.ts';

export const usernameSchema = createRequiredTextSchema(60)
  .refine(containsLetter, { error: 'Include at least one letter.', abort: true })
  .overwrite(normalizeIdentifier);

function isPhoneNumber(phone: string): boolean {
  return !containsLetter(phone) && /^\d{5,15}$/.test(extractDigits(phone));
}

/** A blank phone number means none. */
export const phoneSchema = createTextSchema(40)
  .refine(
    (phone) => phone === '' || isPhoneNumber(phone),
    'Enter a phone number of 5 to 15 digits.',
  )
  .transform((phone) => phone || null)
  .nullable();

export const newAccountSchema = z
  .object({
    id: idSchema.optional(),
    name: nameSchema,
    username: usernameSchema,
    password: newPasswordSchema,
    phone: phoneSchema.optional(),
  })
  .meta({ id: 'NewAccount' });

export type NewAccount = z.infer<typeof newAccountSchema>;
