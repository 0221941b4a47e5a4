import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import {
  searchSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  nameSchema,
} from '../../lib/schemas.ts';
import { containsLetter, extractDigits, normalizeIdentifier } from '../auth/identifierRules.ts';
import {
  enteredPasswordSchema,
  newPasswordSchema,
  roleSchema,
  userSchema,
} from '../auth/schemas.ts';

const usernameSchema = createRequiredTextSchema(60)
  .refine(containsLetter, { error: 'Include at least one letter.', abort: true })
  .overwrite(normalizeIdentifier);

function isPhoneNumber(phone: string): boolean {
  return !containsLetter(phone) && /^\d{5,15}$/.test(extractDigits(phone));
}

/** A blank phone number means none. */
const phoneSchema = createTextSchema(40)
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

const companyRoleSchema = roleSchema
  .exclude(['desk'], 'Choose manager, dispatcher or driver.')
  .meta({ id: 'CompanyRole' });

export const newUserSchema = newAccountSchema
  .extend({ role: companyRoleSchema, tankPermission: z.boolean().default(false) })
  .meta({ id: 'NewUser' });

export const profileChangesSchema = z
  .object({ name: nameSchema, phone: phoneSchema })
  .partial()
  .meta({ id: 'ProfileChanges' });

export const userChangesSchema = profileChangesSchema
  .extend({
    username: usernameSchema,
    role: companyRoleSchema,
    tankPermission: z.boolean(),
    active: z.boolean(),
  })
  .partial()
  .meta({ id: 'UserChanges' });

export const passwordResetSchema = z
  .object({ password: newPasswordSchema })
  .meta({ id: 'PasswordReset' });

export const passwordChangeSchema = z
  .object({ currentPassword: enteredPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

export const companyUserSchema = userSchema
  .extend({
    vehicle: z.object({ id: z.string(), plate: z.string() }).nullable(),
    hasOpenTrip: z.boolean(),
  })
  .meta({ id: 'CompanyUser' });

export const driverQuerySchema = pageQuerySchema.extend({
  search: searchSchema.describe('Matches the name, user name, phone or truck’s plate'),
  active: z.stringbool().optional(),
});

export const userQuerySchema = driverQuerySchema.extend({ role: companyRoleSchema.optional() });

export const userPageSchema = createPageSchema(companyUserSchema)
  .extend({
    counts: z
      .object({
        all: z.number(),
        manager: z.number(),
        dispatcher: z.number(),
        driver: z.number(),
        inactive: z.number(),
      })
      .describe('Matches of `search`; a role’s count has only active users'),
  })
  .meta({ id: 'UserPage' });

export type NewUser = z.infer<typeof newUserSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type CompanyUser = z.infer<typeof companyUserSchema>;
export type UserQuery = z.infer<typeof userQuerySchema>;
export type UserPage = z.infer<typeof userPageSchema>;
export type NewAccount = z.infer<typeof newAccountSchema>;
