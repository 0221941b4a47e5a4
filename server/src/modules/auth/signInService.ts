import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Queryable } from '../../db/client.ts';
import { companies, type CompanyRow } from '../../db/schema/companies.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { Refusal } from '../../lib/refusal.ts';
import { generateSecret, hashSecret } from '../../lib/secrets.ts';
import { containsLetter, normalizeIdentifier } from './identifierRules.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { getPermissions } from './permissionRules.ts';
import type { Credentials, SignInResult } from './schemas.ts';
import { createSession } from './sessionService.ts';
import { recordPasswordAttempt } from './signInLockService.ts';

// Verified for unknown identifiers, so that they take as long to refuse as known ones.
const UNKNOWN_USER_PASSWORD_HASH = await hashPassword(generateSecret());

async function findAccount(
  db: Queryable,
  identifier: string,
): Promise<{ user: UserRow; company: CompanyRow | null } | undefined> {
  const [account] = await db
    .select({ user: users, company: companies })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(containsLetter(identifier) ? users.username : users.phoneDigits, identifier))
    // A concurrent password change waits, and then also revokes the session that is being created.
    .for('share', { of: users });
  return account;
}

export async function signIn(
  { db, getNow }: ServerContext,
  credentials: Credentials,
): Promise<SignInResult> {
  const identifier = normalizeIdentifier(credentials.identifier);
  const verifiedHash =
    (await findAccount(db, identifier))?.user.passwordHash ?? UNKNOWN_USER_PASSWORD_HASH;
  const isMatch = await verifyPassword(verifiedHash, credentials.password);

  const result = await runTransaction(db, async (tx) => {
    // Read again, since the password may have changed during its verification.
    const account = await findAccount(tx, identifier);
    const isCorrect = isMatch && account?.user.passwordHash === verifiedHash;
    const subject = account?.user.id ?? hashSecret(identifier);
    await recordPasswordAttempt(tx, subject, isCorrect, getNow());
    if (!isCorrect) return undefined;
    if (!account.user.active) {
      throw new Refusal({
        statusCode: 401,
        code: 'account_deactivated',
        userMessage: 'This account is deactivated. Ask your manager to reactivate it.',
      });
    }
    const token = await createSession(tx, account.user.id, getNow());
    return { ...account, permissions: getPermissions(account.user), token };
  });

  if (result === undefined) {
    throw new Refusal({
      statusCode: 401,
      code: 'invalid_credentials',
      userMessage: 'That name or password isn’t right.',
    });
  }
  return result;
}
