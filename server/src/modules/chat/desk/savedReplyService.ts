import { eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { runTransaction, type Database } from '../../../db/client.ts';
import { translateConstraintErrors } from '../../../db/errors.ts';
import { savedReplies } from '../../../db/schema/desk.ts';
import { buildUpdate } from '../../../db/statements.ts';
import { createOnce, type Creation } from '../../../lib/idempotency.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../../lib/pagination.ts';
import { refuseByRule, requireFound } from '../../../lib/refusal.ts';
import { nameSchema } from '../../../lib/schemas.ts';
import { publishDeskChange } from '../../companies/deskEvents.ts';
import type { NewSavedReply, SavedReply, SavedReplyChanges } from './schemas.ts';

const sortKeySchema = z.tuple([nameSchema]);

const translateShortcutConflict = translateConstraintErrors({
  saved_replies_shortcut_key: () =>
    refuseByRule('shortcut_taken', 'Another saved reply has that shortcut.', 'shortcut'),
});

export async function listSavedReplies(
  db: Database,
  { limit, cursor }: PageQuery,
): Promise<Page<SavedReply>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await db
    .select()
    .from(savedReplies)
    .where(sortKey && gt(savedReplies.shortcut, sortKey[0]))
    .orderBy(savedReplies.shortcut)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ shortcut }) => [shortcut]);
}

export function createSavedReply(
  db: Database,
  reply: NewSavedReply,
): Promise<Creation<SavedReply>> {
  return createOnce(db, reply.id, {
    find: async (tx, id) =>
      (await tx.select().from(savedReplies).where(eq(savedReplies.id, id)))[0],
    insert: async (tx, id) => {
      await tx
        .insert(savedReplies)
        .values({ ...reply, id })
        .catch(translateShortcutConflict);
      await publishDeskChange(tx);
    },
  });
}

export function updateSavedReply(
  db: Database,
  id: string,
  changes: SavedReplyChanges,
): Promise<SavedReply> {
  return runTransaction(db, async (tx) => {
    const rows = await tx
      .update(savedReplies)
      .set(buildUpdate(id, changes))
      .where(eq(savedReplies.id, id))
      .returning()
      .catch(translateShortcutConflict);
    await publishDeskChange(tx);
    return requireFound(rows, 'saved reply');
  });
}

export function deleteSavedReply(db: Database, id: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    requireFound(
      await tx.delete(savedReplies).where(eq(savedReplies.id, id)).returning(),
      'saved reply',
    );
    await publishDeskChange(tx);
  });
}
