import DataLoader from 'dataloader';
import { addDays, subDays, subSeconds } from 'date-fns';
import { and, eq, getTableColumns, lte, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import {
  cachePreparedQuery,
  queryBuilder,
  runTransaction,
  type Queryable,
} from '../../db/client.ts';
import { companies } from '../../db/schema/companies.ts';
import { sessions, users } from '../../db/schema/users.ts';
import { prepareRowQuery } from '../../db/selectRows.ts';
import { deleteInBatches } from '../../db/statements.ts';
import { getUserAudience, publishEvents } from '../../lib/events.ts';
import { refuseCredentials } from '../../lib/refusal.ts';
import { generateSecret, hashSecret } from '../../lib/secrets.ts';
import { getPermissions } from './permissionRules.ts';
import type { Account, Company } from './schemas.ts';

const SESSION_IDLE_DAYS = 30;
const ACTIVITY_RESOLUTION_SECONDS = 30;

/** The authenticated caller of a request. */
export interface Actor extends Account {
  sessionId: string;
}

export interface CompanyActor extends Actor {
  company: Company;
}

interface Session {
  actor: Actor;
  lastUsedAt: Date;
}

export async function createSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = generateSecret();
  await db.insert(sessions).values({ userId, tokenHash: hashSecret(token), lastUsedAt: now });
  return token;
}

const { passwordHash, phoneDigits, createdAt, ...ACCOUNT_COLUMNS } = getTableColumns(users);

const findSessionRows = prepareRowQuery(
  {
    sessionId: sessions.id,
    tokenHash: sessions.tokenHash,
    lastUsedAt: sessions.lastUsedAt,
    user: ACCOUNT_COLUMNS,
    company: companies,
  },
  (selection) =>
    queryBuilder
      .select(selection)
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(
        and(
          // The subquery hides the array's length, so that PostgreSQL reuses one plan.
          sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`,
          eq(users.active, true),
        ),
      ),
  'find_sessions',
);

async function findSessions(
  db: Queryable,
  tokenHashes: readonly string[],
): Promise<(Session | undefined)[]> {
  const rows = await findSessionRows(db, { tokenHashes });
  const sessionsByHash = new Map(
    rows.map(({ tokenHash, lastUsedAt, ...actor }) => [
      tokenHash,
      { lastUsedAt, actor: { ...actor, permissions: getPermissions(actor.user) } },
    ]),
  );
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
}

/** One query serves the requests that arrive together. Uncached, so revocation is immediate. */
const getSessionLoader = cachePreparedQuery(
  (db) =>
    new DataLoader((tokenHashes: readonly string[]) => findSessions(db, tokenHashes), {
      cache: false,
      batchScheduleFn: setImmediate,
    }),
);

/** Looks a token up without counting that as its use. */
export async function findSession(
  { db, getNow }: ServerContext,
  token: string,
): Promise<Session | undefined> {
  const session = await getSessionLoader(db).load(hashSecret(token));
  return session && getSessionExpiry(session) > getNow() ? session : undefined;
}

export function getSessionExpiry({ lastUsedAt }: Session): Date {
  return addDays(lastUsedAt, SESSION_IDLE_DAYS);
}

// Turns off `synchronous_commit` for its own transaction, so it must run on the pool. A request then
// waits for no fsync, and if a crash loses the time, the next request records it.
const getActivityUpdate = cachePreparedQuery((db) =>
  db
    .update(sessions)
    .set({ lastUsedAt: sql`${sql.placeholder('now')}` })
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .returning({ commitMode: sql`set_config('synchronous_commit', 'off', true)` })
    .prepare('record_session_activity'),
);

/** Restarts the token's idle period. */
export async function authenticateToken(
  context: ServerContext,
  token: string,
): Promise<Actor | undefined> {
  const session = await findSession(context, token);
  if (session === undefined) return undefined;

  const { actor, lastUsedAt } = session;
  const now = context.getNow();
  if (lastUsedAt < subSeconds(now, ACTIVITY_RESOLUTION_SECONDS)) {
    await getActivityUpdate(context.db).execute({ now, sessionId: actor.sessionId });
  }
  return actor;
}

/** Keeps the session until the transaction ends. It may have been revoked since the request began. */
export async function lockSession(db: Queryable, sessionId: string): Promise<void> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('no key update');
  if (rows.length === 0) throw refuseCredentials();
}

/** Makes the user's sockets authenticate again, and their apps refetch the account. */
export function publishAccountChange(db: Queryable, userId: string): Promise<void> {
  return publishEvents(db, { event: { topic: 'account' }, audiences: [getUserAudience(userId)] });
}

export function endSession({ db }: ServerContext, actor: Actor): Promise<void> {
  return runTransaction(db, async (tx) => {
    await tx.delete(sessions).where(eq(sessions.id, actor.sessionId));
    await publishAccountChange(tx, actor.user.id);
  });
}

export async function revokeSessions(
  db: Queryable,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  const isOtherSession =
    exceptSessionId === undefined ? undefined : ne(sessions.id, exceptSessionId);
  await db.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
  await publishAccountChange(db, userId);
}

export async function deleteExpiredSessions({ db, getNow }: ServerContext): Promise<void> {
  const cutoff = subDays(getNow(), SESSION_IDLE_DAYS);
  await deleteInBatches(db, sessions, lte(sessions.lastUsedAt, cutoff));
}
