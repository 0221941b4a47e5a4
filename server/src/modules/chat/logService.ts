import { eq, sql } from 'drizzle-orm';
import {
  cachePreparedQuery,
  executePrepared,
  getSingleRow,
  type Transaction,
} from '../../db/client.ts';
import { conversations, serviceMessages, type ConversationRow } from '../../db/schema/chat.ts';
import {
  buildPublication,
  DESK_AUDIENCE,
  getCompanyAudience,
  type Audience,
  type EventEnvelope,
} from '../../lib/events.ts';
import { getNextSequence, type ConversationChanges } from './conversationRules.ts';
import { foldSearchText } from './searchRules.ts';

export type NewEntry = Omit<
  typeof serviceMessages.$inferInsert,
  'companyId' | 'sequence' | 'searchText'
>;

export function getConversationAudiences(companyId: string, isPrivate = false): Audience[] {
  return isPrivate ? [DESK_AUDIENCE] : [DESK_AUDIENCE, getCompanyAudience(companyId, 'chat')];
}

const getLockQuery = cachePreparedQuery((db) =>
  db
    .insert(conversations)
    .values({ companyId: sql.placeholder('companyId'), lastActivityAt: sql.placeholder('now') })
    .onConflictDoUpdate({
      target: conversations.companyId,
      set: { lastSequence: conversations.lastSequence },
    })
    .returning()
    .prepare('lock_conversation'),
);

/** Creates the conversation if needed. Holding its lock until commit makes sequences commit in order. */
export async function lockConversation(
  tx: Transaction,
  companyId: string,
  now: Date,
): Promise<ConversationRow> {
  return getSingleRow(await getLockQuery(tx).execute({ companyId, now }));
}

/** `conversation` must be the result of `lockConversation`, with no entry appended since. */
export async function appendEntry(
  tx: Transaction,
  conversation: ConversationRow,
  entry: NewEntry,
  changes: ConversationChanges = {},
): Promise<void> {
  const { companyId } = conversation;
  const sequence = getNextSequence(conversation);
  const insertEntry = tx
    .insert(serviceMessages)
    .values({ ...entry, companyId, sequence, searchText: foldSearchText(entry.text ?? '') });
  const updateConversation = tx
    .update(conversations)
    .set({ ...changes, lastSequence: sequence, lastActivityAt: entry.at })
    .where(eq(conversations.companyId, companyId));
  const envelope: EventEnvelope = {
    event: { topic: 'chat', id: companyId },
    audiences: getConversationAudiences(companyId, entry.isPrivate),
  };
  const publication = buildPublication(sql.param(JSON.stringify(envelope)));
  // One round trip, since other senders wait for the lock.
  await executePrepared(
    tx,
    sql`with inserted as ${insertEntry}, updated as ${updateConversation} select ${publication}`,
  );
}

interface TopUpEntry extends Pick<NewEntry, 'userId' | 'fromDesk' | 'at'> {
  companyId: string;
  orderId: string;
  text: string;
}

/** Shows a step of a top-up order in the company's chat. It notifies nobody and awaits no reply. */
export async function appendTopUpEntry(tx: Transaction, step: TopUpEntry): Promise<void> {
  const { companyId, orderId, ...entry } = step;
  await appendEntry(tx, await lockConversation(tx, companyId, step.at), {
    ...entry,
    kind: 'topup',
    referenceType: 'topup',
    referenceId: orderId,
  });
}
