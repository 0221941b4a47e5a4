import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, runTransaction, type Queryable, type Transaction } from '../../db/client.ts';
import { companies } from '../../db/schema/companies.ts';
import { signInFailures, users } from '../../db/schema/users.ts';
import { Refusal } from '../../lib/refusal.ts';
import { generateSecret, hashSecret } from '../../lib/secrets.ts';
import { containsLetter, normalizeIdentifier } from './identifierRules.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { getPermissions } from './permissionRules.ts';
import type { Credentials, SignInResult } from './schemas.ts';
import { createSession } from './sessionService.ts';

const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 15;

// Verified for unknown identifiers, so that they take as long to refuse as known ones.
const UNKNOWN_USER_PASSWORD_HASH = await hashPassword(generateSecret());

export async function signIn(
  { db, getNow }: ServerContext,
  credentials: Credentials,
): Promise<SignInResult> {
  // A failure is thrown after the transaction, because its count must commit.
  const result = await runTransaction(db, (tx) => attemptSignIn(tx, credentials, getNow()));
  if (result === undefined) {
    throw new Refusal({
      statusCode: 401,
      code: 'invalid_credentials',
      userMessage: 'That name or password isn’t right.',
    });
  }
  return result;
}

export async function clearSignInLock(db: Queryable, userId: string): Promise<void> {
  await db.delete(signInFailures).where(eq(signInFailures.subject, userId));
}

async function attemptSignIn(
  tx: Transaction,
  credentials: Credentials,
  now: Date,
): Promise<SignInResult | undefined> {
  const identifier = normalizeIdentifier(credentials.identifier);
  const [account] = await tx
    .select({ user: users, company: companies })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(containsLetter(identifier) ? users.username : users.phoneDigits, identifier))
    // A concurrent password change waits, and then also revokes the session created here.
    .for('share', { of: users });

  const subject = account?.user.id ?? hashSecret(identifier);
  const failureCount = await lockFailureCount(tx, subject, now);
  const passwordHash = account?.user.passwordHash ?? UNKNOWN_USER_PASSWORD_HASH;
  if (!(await verifyPassword(passwordHash, credentials.password)) || account === undefined) {
    await recordFailure(tx, subject, failureCount + 1, now);
    return undefined;
  }
  if (!account.user.active) {
    throw new Refusal({
      statusCode: 401,
      code: 'account_deactivated',
      userMessage: 'This account is deactivated. Ask your manager to reactivate it.',
    });
  }

  await clearSignInLock(tx, subject);
  const token = await createSession(tx, account.user.id, now);
  return { ...account, permissions: getPermissions(account.user), token };
}

/** The row lock makes parallel attempts count one after another. */
async function lockFailureCount(tx: Transaction, subject: string, now: Date): Promise<number> {
  const { failureCount, lockedUntil } = getSingleRow(
    await tx
      .insert(signInFailures)
      .values({ subject, lastAttemptAt: now })
      .onConflictDoUpdate({ target: signInFailures.subject, set: { lastAttemptAt: now } })
      .returning(),
  );
  if (lockedUntil !== null && lockedUntil > now) throw refuseLocked(lockedUntil, now);
  return failureCount;
}

async function recordFailure(
  tx: Transaction,
  subject: string,
  failureCount: number,
  now: Date,
): Promise<void> {
  const changes =
    failureCount < MAX_FAILURE_COUNT
      ? { failureCount }
      : { failureCount: 0, lockedUntil: addMinutes(now, LOCK_MINUTES) };
  await tx.update(signInFailures).set(changes).where(eq(signInFailures.subject, subject));
}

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
