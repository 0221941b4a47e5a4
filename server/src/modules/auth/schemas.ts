import { z } from 'zod';
import { ROLES } from '../../db/schema/users.ts';
import { createRequiredTextSchema } from '../../lib/schemas.ts';
import { PERMISSIONS } from './permissionRules.ts';

const MAX_PASSWORD_LENGTH = 200;

export const enteredPasswordSchema = z
  .string({ error: 'Enter your password.' })
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = enteredPasswordSchema.min(8, 'Use at least 8 characters.');

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

export const userSchema = z
  .object({
    id: z.string(),
    companyId: z.string().nullable(),
    name: z.string(),
    username: z.string(),
    phone: z.string().nullable(),
    role: roleSchema,
    tankPermission: z.boolean(),
    active: z.boolean(),
  })
  .meta({ id: 'User' });

export const companySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    timeZone: z.string(),
    concreteAgeLimitMinutes: z.number(),
    createdAt: z.date(),
  })
  .meta({ id: 'Company' });

export const accountSchema = z
  .object({
    user: userSchema,
    company: companySchema.nullable(),
    permissions: z.array(z.enum(PERMISSIONS).meta({ id: 'Permission' })),
  })
  .meta({ id: 'Account' });

export const credentialsSchema = z
  .object({ identifier: createRequiredTextSchema(120), password: enteredPasswordSchema })
  .meta({ id: 'Credentials' });

export const signInResultSchema = accountSchema
  .extend({ token: z.string() })
  .meta({ id: 'SignInResult' });

export type User = z.infer<typeof userSchema>;
export type Company = z.infer<typeof companySchema>;
export type Account = z.infer<typeof accountSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
