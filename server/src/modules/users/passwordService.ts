import { eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, runTransaction, type Transaction } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';
import { refuseByRule, refuseInput } from '../../lib/refusal.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { revokeSessions, type Actor } from '../auth/sessionService.ts';
import { clearSignInLock } from '../auth/signInService.ts';
import type { PasswordChange } from './schemas.ts';
import { requireUser } from './userQueries.ts';

async function storePassword(tx: Transaction, userId: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await clearSignInLock(tx, userId);
}

/** Sets another user's password and signs them out. One outside `scope` is refused as unknown. */
export async function resetPassword(
  { db }: ServerContext,
  actor: Actor,
  scope: SQL | undefined,
  userId: string,
  password: string,
): Promise<void> {
  // Otherwise an unlocked phone would be enough to take over its manager's account.
  if (userId === actor.user.id) {
    throw refuseByRule('own_password', 'Change your own password in Settings.');
  }
  await runTransaction(db, async (tx) => {
    await requireUser(tx, scope, userId);
    await storePassword(tx, userId, password);
    await revokeSessions(tx, userId);
  });
}

export function changePassword(
  { db }: ServerContext,
  { user, sessionId }: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    // The lock keeps a concurrent reset from being overwritten by the holder of the old password.
    const { passwordHash } = getSingleRow(
      await tx.select().from(users).where(eq(users.id, user.id)).for('no key update'),
    );
    if (!(await verifyPassword(passwordHash, currentPassword))) {
      throw refuseInput('currentPassword', 'That isn’t your current password.');
    }
    await storePassword(tx, user.id, newPassword);
    await revokeSessions(tx, user.id, sessionId);
  });
}
