import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, type Queryable } from '../../db/client.ts';
import { conversations, serviceMessages } from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { users } from '../../db/schema/users.ts';
import { getDeskAvailability } from './desk/availabilityQueries.ts';
import type { Participant } from './participant.ts';
import {
  selectLastReadMessage,
  selectLastSequence,
  selectReadSequence,
  selectUnreadCount,
} from './readCursorService.ts';
import type { Conversation } from './schemas.ts';

async function findUnratedResolutionId(db: Queryable, companyId: string): Promise<string | null> {
  const ratings = alias(serviceMessages, 'ratings');
  const [resolution] = await db
    .select({ id: serviceMessages.id, ratingId: ratings.id })
    .from(serviceMessages)
    .leftJoin(ratings, eq(ratings.targetId, serviceMessages.id))
    .where(and(eq(serviceMessages.companyId, companyId), eq(serviceMessages.kind, 'resolution')))
    .orderBy(desc(serviceMessages.sequence))
    .limit(1);
  return resolution?.ratingId === null ? resolution.id : null;
}

export async function getConversation(
  { db, getNow }: ServerContext,
  participant: Participant,
): Promise<Conversation> {
  const { companyId, companyName, isDesk } = participant;
  const [rows, desk] = await Promise.all([
    db
      .select({
        status: conversations.status,
        assignee: { id: users.id, name: users.name },
        lastSequence: selectLastSequence(participant),
        unreadCount: selectUnreadCount(participant),
        readSequence: selectReadSequence(participant),
        peerReadSequence: selectLastReadMessage(companyId, isDesk),
      })
      .from(companies)
      .leftJoin(conversations, eq(conversations.companyId, companies.id))
      .leftJoin(users, eq(users.id, conversations.assigneeId))
      .where(eq(companies.id, companyId)),
    getDeskAvailability(db, getNow()),
  ]);
  const { status, assignee, ...sequences } = getSingleRow(rows);
  return {
    ...sequences,
    companyId,
    companyName,
    status: status ?? 'open',
    assignee: isDesk ? assignee : null,
    unratedResolutionId:
      status === 'resolved' ? await findUnratedResolutionId(db, companyId) : null,
    desk,
  };
}
