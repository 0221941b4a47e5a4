import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { readCursors } from '../../db/schema/chat.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { getPermissions } from '../auth/permissionRules.ts';

/** Starts a new chat reader at its side's highest cursors, so that the history is not counted as unread. */
export async function initializeReadCursors(
  db: Queryable,
  user: Pick<UserRow, 'id' | 'role' | 'companyId' | 'tankPermission'>,
): Promise<void> {
  if (!getPermissions(user).includes('chat')) return;
  const { companyId, isDesk, sequence } = readCursors;
  const isOfSide =
    user.companyId === null
      ? eq(isDesk, true)
      : and(eq(isDesk, false), eq(companyId, user.companyId));
  await db.execute(sql`
    insert into ${readCursors} (company_id, user_id, is_desk, sequence)
    select ${companyId}, ${user.id}, ${isDesk}, max(${sequence})
    from ${readCursors} where ${isOfSide} group by ${companyId}, ${isDesk}
    on conflict (company_id, user_id) do update set sequence = greatest(${sequence}, excluded.sequence)`);
}
