import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import {
  cachePreparedQuery,
  cachePreparedStatement,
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

/** A field that is added here must also be added to `getAppendStatement`. */
export type NewEntry = Pick<
  typeof serviceMessages.$inferInsert,
  | 'id'
  | 'kind'
  | 'userId'
  | 'fromDesk'
  | 'isPrivate'
  | 'text'
  | 'photoId'
  | 'replyToId'
  | 'referenceType'
  | 'referenceId'
  | 'targetId'
  | 'assigneeId'
  | 'rating'
  | 'replyDelaySeconds'
  | 'at'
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

// One round trip, since other senders wait for the lock. A field that `entry` omits is null.
const getAppendStatement = cachePreparedStatement(
  'append_entry',
  sql`
    with inserted as (
      insert into ${serviceMessages} (
        id, company_id, sequence, kind, user_id, from_desk, is_private, text, search_text, photo_id,
        reply_to_id, reference_type, reference_id, target_id, assignee_id, rating,
        reply_delay_seconds, at)
      select * from json_to_record(${sql.placeholder('entry')}) as entry(
        id uuid, "companyId" uuid, sequence integer, kind text, "userId" uuid, "fromDesk" boolean,
        "isPrivate" boolean, text text, "searchText" text, "photoId" uuid, "replyToId" uuid,
        "referenceType" text, "referenceId" uuid, "targetId" uuid, "assigneeId" uuid,
        rating smallint, "replyDelaySeconds" integer, at timestamptz)
    ), updated as (
      update ${conversations} set
        status = ${sql.placeholder('status')},
        assignee_id = ${sql.placeholder('assigneeId')},
        last_sequence = ${sql.placeholder('lastSequence')},
        last_activity_at = ${sql.placeholder('lastActivityAt')},
        answered_sequence = ${sql.placeholder('answeredSequence')},
        waiting_since = ${sql.placeholder('waitingSince')}
      where company_id = ${sql.placeholder('companyId')}
    )
    select ${buildPublication(sql.placeholder('envelope'))}`,
);

/** `conversation` must be the result of `lockConversation`, with no entry appended since. */
export async function appendEntry(
  tx: Transaction,
  conversation: ConversationRow,
  entry: NewEntry,
  changes: ConversationChanges = {},
): Promise<void> {
  const { companyId } = conversation;
  const { id = randomUUID(), isPrivate = false, text = '' } = entry;
  const sequence = getNextSequence(conversation);
  const searchText = foldSearchText(text);
  const envelope: EventEnvelope = {
    event: { topic: 'chat', id: companyId },
    audiences: getConversationAudiences(companyId, isPrivate),
  };
  await getAppendStatement(tx).execute({
    ...conversation,
    ...changes,
    lastSequence: sequence,
    lastActivityAt: entry.at,
    entry: JSON.stringify({ ...entry, id, companyId, sequence, isPrivate, text, searchText }),
    envelope: JSON.stringify(envelope),
  });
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
