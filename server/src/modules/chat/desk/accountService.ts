import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import { cachePreparedQuery, runTransaction, type Queryable } from '../../../db/client.ts';
import { conversations } from '../../../db/schema/chat.ts';
import { IS_DESK_USER, users } from '../../../db/schema/users.ts';
import { createOnce, type Creation } from '../../../lib/idempotency.ts';
import { buildNamePage, isAfterNameCursor } from '../../../lib/nameOrder.ts';
import type { Page } from '../../../lib/pagination.ts';
import { refuseAccess, refuseByRule, requireFound } from '../../../lib/refusal.ts';
import { matchText } from '../../../lib/search.ts';
import type { User } from '../../auth/schemas.ts';
import { revokeSessions } from '../../auth/sessionService.ts';
import { publishDeskChange } from '../../companies/deskEvents.ts';
import { insertAccount, type AccountGrants } from '../../users/accountService.ts';
import type { NewAccount } from '../../users/schemas.ts';
import { findUsers } from '../../users/userQueries.ts';
import type { DeskListQuery } from './schemas.ts';

/** A first manager who has not set up a company yet. */
export const IS_PENDING_MANAGER = sql`(${isNull(users.companyId)} and ${eq(users.role, 'manager')})`;

export async function listAccounts(
  db: Queryable,
  scope: SQL,
  { search, limit, cursor }: DeskListQuery,
): Promise<Page<User>> {
  const isListed = and(
    scope,
    matchText(search, [users.name, users.username]),
    isAfterNameCursor(users, cursor),
  );
  return buildNamePage(await findUsers(db, isListed, limit + 1), limit);
}

export function createAccount(
  { db, getNow }: ServerContext,
  account: NewAccount,
  grants: AccountGrants,
): Promise<Creation<User>> {
  return createOnce(db, account.id, {
    find: async (tx, id) =>
      (await findUsers(tx, and(eq(users.id, id), eq(users.role, grants.role))))[0],
    insert: async (tx, id) => {
      await insertAccount(tx, { ...account, id }, grants, getNow());
      await publishDeskChange(tx);
    },
  });
}

const getAssigneeLockQuery = cachePreparedQuery((db) =>
  db
    .select({ active: users.active })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('accountId')), IS_DESK_USER))
    .for('share')
    .prepare('lock_assignee'),
);

/** Taken before the conversation's lock. A concurrent deactivation waits, and then unassigns it too. */
export async function lockAssignee(tx: Queryable, accountId: string): Promise<void> {
  const rows = await getAssigneeLockQuery(tx).execute({ accountId });
  if (!requireFound(rows, 'desk account').active) {
    throw refuseByRule('assignee_inactive', 'That account is deactivated. Choose a colleague.');
  }
}

/** Deactivation signs the account out and returns its conversations to Unassigned. */
export function setDeskAccountActive(
  { db }: ServerContext,
  actorId: string,
  accountId: string,
  active: boolean,
): Promise<User> {
  return runTransaction(db, async (tx) => {
    // Locking all desk accounts keeps two of them from deactivating each other and leaving none.
    const accounts = await tx
      .select()
      .from(users)
      .where(IS_DESK_USER)
      .orderBy(users.id)
      .for('no key update');
    const account = requireFound(
      accounts.filter(({ id }) => id === accountId),
      'desk account',
    );
    if (!accounts.find(({ id }) => id === actorId)?.active) throw refuseAccess();
    if (accountId === actorId && !active) {
      throw refuseByRule('own_account', 'You can’t deactivate your own account. Ask a colleague.');
    }

    await tx.update(users).set({ active }).where(eq(users.id, accountId));
    if (!active) {
      await revokeSessions(tx, accountId);
      await tx
        .update(conversations)
        .set({ assigneeId: null })
        .where(eq(conversations.assigneeId, accountId));
    }
    await publishDeskChange(tx);
    return { ...account, active };
  });
}
