import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';
import { buildUpdate, lockCompany } from '../../db/statements.ts';
import { getCompanyAudience, publishEvents } from '../../lib/events.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { refuseByRule } from '../../lib/refusal.ts';
import { publishAccountChange, revokeSessions } from '../auth/sessionService.ts';
import { getPhoneDigits, insertAccount, translateUserConflicts } from './accountService.ts';
import { checkForOpenTrip, unassignDriver } from './driverService.ts';
import { initializeReadCursors } from './readCursorService.ts';
import type { CompanyUser, NewUser, UserChanges } from './schemas.ts';
import { findUsers, getCompanyScope, requireUser } from './userQueries.ts';

function publishUserChange(
  tx: Transaction,
  companyId: string,
  topics: ('users' | 'vehicles')[],
): Promise<void> {
  const audiences = [getCompanyAudience(companyId, 'dispatch')];
  return publishEvents(tx, ...topics.map((topic) => ({ event: { topic }, audiences })));
}

export function createUser(
  { db, getNow }: ServerContext,
  companyId: string,
  { role, tankPermission, ...account }: NewUser,
): Promise<Creation<CompanyUser>> {
  return createOnce(db, account.id, {
    find: async (tx, id) =>
      (await findUsers(tx, and(getCompanyScope(companyId), eq(users.id, id))))[0],
    insert: async (tx, id) => {
      await insertAccount(tx, { ...account, id }, { companyId, role, tankPermission }, getNow());
      await publishUserChange(tx, companyId, ['users']);
    },
  });
}

/** Edits, deactivates or reactivates a user. One outside `scope` is refused as unknown. */
export function updateUser(
  { db, getNow }: ServerContext,
  scope: SQL | undefined,
  userId: string,
  changes: UserChanges,
): Promise<CompanyUser> {
  return runTransaction(db, async (tx) => {
    const { companyId, role } = await requireUser(tx, scope, userId);
    if (companyId !== null) {
      await lockCompany(tx, companyId);
      await leaveRoleIfChanged(tx, companyId, userId, changes, getNow());
      await publishUserChange(tx, companyId, ['users', 'vehicles']);
    }
    await tx
      .update(users)
      .set(buildUpdate(userId, { ...changes, phoneDigits: getPhoneDigits(changes.phone) }))
      .where(eq(users.id, userId))
      .catch(translateUserConflicts);
    if (changes.active === false) await revokeSessions(tx, userId);
    else await publishAccountChange(tx, userId);
    const user = await requireUser(tx, undefined, userId);
    if (role === 'driver') await initializeReadCursors(tx, user);
    return user;
  });
}

/** Applies the rules for a user who is deactivated or gets another role. Needs the company lock. */
async function leaveRoleIfChanged(
  tx: Transaction,
  companyId: string,
  userId: string,
  changes: UserChanges,
  now: Date,
): Promise<void> {
  const user = await requireUser(tx, getCompanyScope(companyId), userId);
  const isRoleChanged = changes.role !== undefined && changes.role !== user.role;
  if (!isRoleChanged && changes.active !== false) return;
  const field = isRoleChanged ? 'role' : undefined;

  if (user.role === 'manager' && user.active) {
    const isOtherManager = and(
      getCompanyScope(companyId, 'manager'),
      eq(users.active, true),
      ne(users.id, userId),
    );
    if ((await tx.$count(users, isOtherManager)) === 0) {
      const message = `${user.name} is the only active manager. Make someone else a manager first.`;
      throw refuseByRule('last_manager', message, field);
    }
  }

  if (user.role === 'driver') {
    if (await checkForOpenTrip(tx, userId)) {
      const message = `${user.name} is on a trip. Finish or cancel it first.`;
      throw refuseByRule('driver_on_trip', message, field);
    }
    if (isRoleChanged) await unassignDriver(tx, userId, now);
  }
}
