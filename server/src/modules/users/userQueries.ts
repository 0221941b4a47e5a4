import { and, count, eq, getTableColumns, isNotNull, or, type SQL } from 'drizzle-orm';
import { getSingleRow, type Queryable } from '../../db/client.ts';
import { IS_OPEN_TRIP, trips } from '../../db/schema/dispatch.ts';
import { users, type Role } from '../../db/schema/users.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { countWhere } from '../../db/statements.ts';
import { buildNamePage, getNameOrder, isAfterNameCursor } from '../../lib/nameOrder.ts';
import { requireFound } from '../../lib/refusal.ts';
import { matchText } from '../../lib/search.ts';
import { normalizeIdentifier } from '../auth/identifierRules.ts';
import type { CompanyUser, UserPage, UserQuery } from './schemas.ts';

export function findUsers(
  db: Queryable,
  where: SQL | undefined,
  limit = 1,
): Promise<CompanyUser[]> {
  return db
    .select({
      ...getTableColumns(users),
      vehicle: { id: vehicles.id, plate: vehicles.plate },
      hasOpenTrip: isNotNull(trips.id).mapWith(Boolean),
    })
    .from(users)
    .leftJoin(vehicles, eq(vehicles.driverId, users.id))
    .leftJoin(trips, and(eq(trips.driverId, users.id), IS_OPEN_TRIP))
    .where(where)
    .orderBy(getNameOrder(users))
    .limit(limit);
}

/** Selects the users that a caller may address: a company's users, optionally of one role. */
export function getCompanyScope(companyId: string, role?: Role): SQL | undefined {
  return and(eq(users.companyId, companyId), role && eq(users.role, role));
}

export async function requireUser(
  db: Queryable,
  scope: SQL | undefined,
  userId: string,
): Promise<CompanyUser> {
  return requireFound(await findUsers(db, and(scope, eq(users.id, userId))), 'person');
}

function matchUser(search = ''): SQL | undefined {
  return or(
    matchText(search, [users.name, vehicles.plate]),
    matchText(normalizeIdentifier(search), [users.username, users.phoneDigits]),
  );
}

function countActive(role: Role): SQL<number> {
  return countWhere(and(eq(users.role, role), eq(users.active, true)));
}

export async function listUsers(
  db: Queryable,
  scope: SQL | undefined,
  { search, role, active, limit, cursor }: UserQuery,
): Promise<UserPage> {
  const isMatch = and(scope, matchUser(search));
  const isListed = and(
    isMatch,
    role && eq(users.role, role),
    active === undefined ? undefined : eq(users.active, active),
    isAfterNameCursor(users, cursor),
  );
  const [rows, countRows] = await Promise.all([
    findUsers(db, isListed, limit + 1),
    db
      .select({
        all: count(),
        manager: countActive('manager'),
        dispatcher: countActive('dispatcher'),
        driver: countActive('driver'),
        inactive: countWhere(eq(users.active, false)),
      })
      .from(users)
      .leftJoin(vehicles, eq(vehicles.driverId, users.id))
      .where(isMatch),
  ]);
  return { ...buildNamePage(rows, limit), counts: getSingleRow(countRows) };
}
