import { addMinutes, subDays } from 'date-fns';
import { eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, type Queryable, type Transaction } from '../../db/client.ts';
import { signInFailures } from '../../db/schema/users.ts';
import { deleteInBatches } from '../../db/statements.ts';
import { Refusal } from '../../lib/refusal.ts';

const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 15;
const FAILURE_RETENTION_DAYS = 30;

function refuseLocked(lockedUntil: Date, now: Date): Refusal {
  const retryAfterSeconds = Math.min(
    Math.ceil((lockedUntil.getTime() - now.getTime()) / 1000),
    LOCK_MINUTES * 60,
  );
  return new Refusal({
    statusCode: 429,
    code: 'account_locked',
    userMessage: `Too many wrong tries. Try again in ${Math.ceil(retryAfterSeconds / 60)} min, or ask your manager to reset your password.`,
    retryAfterSeconds,
  });
}

export async function clearSignInLock(db: Queryable, subject: string): Promise<void> {
  await db.delete(signInFailures).where(eq(signInFailures.subject, subject));
}

/**
 * Counts a wrong password, and throws while `subject` is locked, whatever `isCorrect` is. The caller
 * refuses a wrong password only after the commit, since a rollback would undo its count.
 */
export async function recordPasswordAttempt(
  tx: Transaction,
  subject: string,
  isCorrect: boolean,
  now: Date,
): Promise<void> {
  // The row lock makes parallel attempts count one after another.
  const { failureCount, lockedUntil } = getSingleRow(
    await tx
      .insert(signInFailures)
      .values({ subject, lastAttemptAt: now })
      .onConflictDoUpdate({ target: signInFailures.subject, set: { lastAttemptAt: now } })
      .returning(),
  );
  if (lockedUntil !== null && lockedUntil > now) throw refuseLocked(lockedUntil, now);
  if (isCorrect) return clearSignInLock(tx, subject);

  const changes =
    failureCount + 1 < MAX_FAILURE_COUNT
      ? { failureCount: failureCount + 1 }
      : { failureCount: 0, lockedUntil: addMinutes(now, LOCK_MINUTES) };
  await tx.update(signInFailures).set(changes).where(eq(signInFailures.subject, subject));
}

/** Each unknown identifier leaves a row that no successful sign-in would clear. */
export async function deleteExpiredFailures({ db, getNow }: ServerContext): Promise<void> {
  const cutoff = subDays(getNow(), FAILURE_RETENTION_DAYS);
  await deleteInBatches(db, signInFailures, lt(signInFailures.lastAttemptAt, cutoff));
}
