import { and, eq, gt, lt, lte, max, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, runTransaction, type Queryable } from '../../db/client.ts';
import { readCursors, serviceMessages } from '../../db/schema/chat.ts';
import {
  DESK_AUDIENCE,
  getCompanyAudience,
  getUserAudience,
  publishEvents,
} from '../../lib/events.ts';
import { getVisibilityConditions, type Participant } from './participant.ts';

/** Counting stops here, so that a reader who is new to a long conversation costs no more than others. */
const MAX_UNREAD_COUNT = 999;

/** `companyId` can be a column of an enclosing query. */
type Reader = Pick<Participant, 'userId' | 'isDesk'> & { companyId: string | SQLWrapper };

const queryBuilder = new QueryBuilder({ casing: 'snake_case' });

function matchCountableMessages(
  companyId: Reader['companyId'],
  fromDesk: boolean,
): SQL | undefined {
  return and(
    eq(serviceMessages.companyId, companyId),
    eq(serviceMessages.fromDesk, fromDesk),
    sql`${serviceMessages.isCountable}`,
  );
}

function selectHighestCursor(companyId: Reader['companyId'], readerCondition: SQL): SQL<number> {
  const query = queryBuilder
    .select({ sequence: max(readCursors.sequence) })
    .from(readCursors)
    .where(and(eq(readCursors.companyId, companyId), readerCondition));
  return sql`coalesce(${query}, 0)`;
}

function selectHighestSequence(...conditions: (SQL | undefined)[]): SQL<number> {
  const query = queryBuilder
    .select({ sequence: max(serviceMessages.sequence) })
    .from(serviceMessages)
    .where(and(...conditions));
  return sql`coalesce(${query}, 0)`;
}

export function selectReadSequence({ companyId, userId }: Reader): SQL<number> {
  return selectHighestCursor(companyId, eq(readCursors.userId, userId));
}

export function selectLastSequence(participant: Participant): SQL<number> {
  return selectHighestSequence(...getVisibilityConditions(participant));
}

/** The newest message of the given side that the other side has read. Unlike a cursor, it never rests on a note. */
export function selectLastReadMessage(companyId: string, fromDesk: boolean): SQL<number> {
  const peerCursor = selectHighestCursor(companyId, eq(readCursors.isDesk, !fromDesk));
  return selectHighestSequence(
    matchCountableMessages(companyId, fromDesk),
    lte(serviceMessages.sequence, peerCursor),
  );
}

export function selectUnreadCount(reader: Reader): SQL<number> {
  const unreadMessages = queryBuilder
    .select({ sequence: serviceMessages.sequence })
    .from(serviceMessages)
    .where(
      and(
        matchCountableMessages(reader.companyId, !reader.isDesk),
        gt(serviceMessages.sequence, selectReadSequence(reader)),
      ),
    )
    .limit(MAX_UNREAD_COUNT);
  return sql`(select count(*)::int from ${unreadMessages} as unread_messages)`;
}

async function evaluateNumber(db: Queryable, expression: SQL<number>): Promise<number> {
  const { rows } = await db.execute<{ value: number }>(sql`select ${expression} as value`);
  return getSingleRow(rows).value;
}

export function getUnreadCount(db: Queryable, reader: Reader): Promise<number> {
  return evaluateNumber(db, selectUnreadCount(reader));
}

/** A cursor only moves forward, and never past the newest entry that the reader can see. */
export function advanceReadCursor(
  { db }: ServerContext,
  reader: Participant,
  requestedSequence: number,
): Promise<void> {
  const { companyId, userId, isDesk } = reader;
  const lastReadPeerMessage = selectLastReadMessage(companyId, !isDesk);
  return runTransaction(db, async (tx) => {
    const sequence = Math.min(
      requestedSequence,
      await evaluateNumber(tx, selectLastSequence(reader)),
    );
    const previousReceipt = await evaluateNumber(tx, lastReadPeerMessage);
    const { rowCount } = await tx
      .insert(readCursors)
      .values({ companyId, userId, isDesk, sequence })
      .onConflictDoUpdate({
        target: [readCursors.companyId, readCursors.userId],
        set: { sequence },
        setWhere: lt(readCursors.sequence, sequence),
      });
    if (rowCount === 0) return;

    // The other side hears only of a new receipt, so that reading a note causes no customer event.
    const audiences = [getUserAudience(userId)];
    if ((await evaluateNumber(tx, lastReadPeerMessage)) > previousReceipt) {
      audiences.push(isDesk ? getCompanyAudience(companyId, 'chat') : DESK_AUDIENCE);
    }
    await publishEvents(tx, { event: { topic: 'chat', id: companyId }, audiences });
  });
}
