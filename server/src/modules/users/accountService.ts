import { getSingleRow, type Queryable } from '../../db/client.ts';
import { translateConstraintErrors } from '../../db/errors.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { refuseByRule } from '../../lib/refusal.ts';
import { extractDigits } from '../auth/identifierRules.ts';
import { hashPassword } from '../auth/passwords.ts';
import { initializeReadCursors } from './readCursorService.ts';
import type { NewAccount } from './schemas.ts';

export type AccountGrants = Pick<UserRow, 'companyId' | 'role' | 'tankPermission'>;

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

/** Passes null and undefined through, so that an update clears or keeps the column with `phone`. */
export function getPhoneDigits(phone: string | null | undefined): string | null | undefined {
  return phone && extractDigits(phone);
}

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
      phoneDigits: getPhoneDigits(profile.phone),
      passwordHash: await hashPassword(password),
      createdAt: now,
    })
    .returning()
    .catch(translateUserConflicts);
  const user = getSingleRow(rows);
  await initializeReadCursors(db, user);
  return user;
}
