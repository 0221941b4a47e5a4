import { getSingleRow, type Queryable } from '../../db/client.ts';
import { translateConstraintErrors } from '../../db/errors.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { refuseByRule } from '../../lib/refusal.ts';
import { extractDigits } from '../auth/identifierRules.ts';
import { hashPassword } from '../auth/passwords.ts';
import type { NewAccount } from './schemas.ts';

type AccountGrants = Pick<UserRow, 'companyId' | 'role' | 'tankPermission'>;

export const FIRST_MANAGER_GRANTS: AccountGrants = {
  companyId: null,
  role: 'manager',
  tankPermission: true,
};
export const DESK_GRANTS: AccountGrants = { companyId: null, role: 'desk', tankPermission: false };

export const translateUserConflicts = translateConstraintErrors({
  users_username_key: () =>
    refuseByRule('username_taken', 'That user name is taken. Choose another.', 'username'),
  users_phone_digits_key: () =>
    refuseByRule('phone_taken', 'Another account already uses that phone number.', 'phone'),
});

export async function insertAccount(
  db: Queryable,
  account: NewAccount,
  grants: AccountGrants,
  now: Date,
): Promise<UserRow> {
  const { password, ...profile } = account;
  const rows = await db
    .insert(users)
    .values({
      ...profile,
      ...grants,
      phoneDigits: profile.phone ? extractDigits(profile.phone) : null,
      passwordHash: await hashPassword(password),
      createdAt: now,
    })
    .returning()
    .catch(translateUserConflicts);
  return getSingleRow(rows);
}
