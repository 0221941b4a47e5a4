import { subDays, subMinutes } from 'date-fns';
import { and, desc, eq, exists, gte, isNotNull, sql } from 'drizzle-orm';
import { getSingleRow, type Queryable } from '../../../db/client.ts';
import { serviceMessages } from '../../../db/schema/chat.ts';
import { IS_DESK_USER, sessions, users } from '../../../db/schema/users.ts';
import type { DeskAvailability } from '../schemas.ts';
import { getNextOpening } from './openingHoursRules.ts';
import { getDeskSettings } from './settingsService.ts';

const ONLINE_WINDOW_MINUTES = 2;
const REPLY_SAMPLE_SIZE = 30;
const REPLY_SAMPLE_DAYS = 30;

export async function getDeskAvailability(db: Queryable, now: Date): Promise<DeskAvailability> {
  const activeSessions = db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(IS_DESK_USER, gte(sessions.lastUsedAt, subMinutes(now, ONLINE_WINDOW_MINUTES))));
  const recentReplies = db
    .select({ delaySeconds: serviceMessages.replyDelaySeconds })
    .from(serviceMessages)
    .where(
      and(
        isNotNull(serviceMessages.replyDelaySeconds),
        gte(serviceMessages.at, subDays(now, REPLY_SAMPLE_DAYS)),
      ),
    )
    .orderBy(desc(serviceMessages.at))
    .limit(REPLY_SAMPLE_SIZE)
    .as('recent_replies');
  const rows = await db
    .select({
      isOnline: sql<boolean>`${exists(activeSessions)}`,
      typicalReplySeconds: sql<
        number | null
      >`percentile_cont(0.5) within group (order by ${recentReplies.delaySeconds})`,
    })
    .from(recentReplies);
  return { ...getSingleRow(rows), nextOpeningAt: getNextOpening(await getDeskSettings(db), now) };
}
