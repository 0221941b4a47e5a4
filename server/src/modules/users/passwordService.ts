import { eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, runTransaction, type Queryable, type Transaction } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';
import { refuseByRule, refuseInput } from '../../lib/refusal.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { revokeSessions, type Actor } from '../auth/sessionService.ts';
import { clearSignInLock, recordPasswordAttempt } from '../auth/signInLockService.ts';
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

/** In a transaction, the lock keeps the holder of the old password from overwriting a concurrent reset. */
async function lockPasswordHash(db: Queryable, userId: string): Promise<string> {
  const rows = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  return getSingleRow(rows).passwordHash;
}

/** A wrong `currentPassword` counts towards the sign-in lock, so that a token cannot be used to guess it. */
export async function changePassword(
  { db, getNow }: ServerContext,
  { user, sessionId }: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const verifiedHash = await lockPasswordHash(db, user.id);
  const isMatch = await verifyPassword(verifiedHash, currentPassword);

  const isChanged = await runTransaction(db, async (tx) => {
    const isCorrect = (await lockPasswordHash(tx, user.id)) === verifiedHash && isMatch;
    await recordPasswordAttempt(tx, user.id, isCorrect, getNow());
    if (isCorrect) {
      await storePassword(tx, user.id, newPassword);
      await revokeSessions(tx, user.id, sessionId);
    }
    return isCorrect;
  });
  if (!isChanged) throw refuseInput('currentPassword', 'That isn’t your current password.');
}
