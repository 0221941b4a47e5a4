import { randomUUID } from 'node:crypto';
import { subSeconds } from 'date-fns';
import { and, eq, gte, isNotNull, isNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../src/context.ts';
import { runTransaction } from '../src/db/client.ts';
import { conversations } from '../src/db/schema/chat.ts';
import { companies } from '../src/db/schema/companies.ts';
import { users, type UserRow } from '../src/db/schema/users.ts';
import { authenticateToken, createSession } from '../src/modules/auth/sessionService.ts';
import { getMessageEffects } from '../src/modules/chat/conversationRules.ts';
import { publishTyping } from '../src/modules/chat/conversationService.ts';
import { appendEntry, lockConversation } from '../src/modules/chat/logService.ts';
import { notifyOfMessage } from '../src/modules/chat/messageNotifications.ts';
import type { Participant } from '../src/modules/chat/participant.ts';
import { advanceReadCursor } from '../src/modules/chat/readCursorService.ts';
import { DESK_GRANTS } from '../src/modules/users/accountService.ts';
import { repeatWhileListening } from '../src/plugins/maintenance.ts';
import { seedAccount } from './seed/accounts.ts';

const ECHO_NAME = 'Echo Agent';
const POLL_INTERVAL_MS = 1_000;
const REPLY_DELAY_SECONDS = 4;
const REPLY_TEXT = 'Thanks, we have your message and are looking into it.';

export async function findOrCreateEchoUser({ db, getNow }: ServerContext): Promise<UserRow> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.role, 'desk'), eq(users.name, ECHO_NAME)));
  return user ?? seedAccount(db, { ...DESK_GRANTS, name: ECHO_NAME }, getNow());
}

/** Unlike a person's reply, it leaves the conversation unassigned, so that the echo answers again. */
function sendReply({ db, getNow }: ServerContext, echo: Participant): Promise<void> {
  return runTransaction(db, async (tx) => {
    const conversation = await lockConversation(tx, echo.companyId, getNow());
    if (conversation.assigneeId !== null || conversation.waitingSince === null) return;
    const entry = {
      id: randomUUID(),
      kind: 'message' as const,
      userId: echo.userId,
      fromDesk: true,
      isPrivate: false,
      text: REPLY_TEXT,
      at: getNow(),
    };
    const { changes } = getMessageEffects(conversation, entry);
    await appendEntry(tx, conversation, entry, { ...changes, assigneeId: null });
    await notifyOfMessage(tx, echo, conversation, entry);
  });
}

/** Reads, types and then replies. Conversations idle since `startedAt` are left for the desk's inbox. */
export async function echoWaitingConversations(
  context: ServerContext,
  user: UserRow,
  startedAt: Date,
): Promise<void> {
  const rows = await context.db
    .select({ conversation: conversations, companyName: companies.name })
    .from(conversations)
    .innerJoin(companies, eq(companies.id, conversations.companyId))
    .where(
      and(
        isNotNull(conversations.waitingSince),
        isNull(conversations.assigneeId),
        gte(conversations.lastActivityAt, startedAt),
      ),
    );

  for (const { conversation, companyName } of rows) {
    const { companyId, lastSequence, lastActivityAt } = conversation;
    const echo = { companyId, companyName, userId: user.id, userName: user.name, isDesk: true };
    await advanceReadCursor(context, echo, lastSequence);
    const isDue = lastActivityAt <= subSeconds(context.getNow(), REPLY_DELAY_SECONDS);
    await (isDue ? sendReply(context, echo) : publishTyping(context, echo));
  }
}

/** Stands in for the service desk while no desk account has taken a conversation. */
export async function registerDeskEcho(app: FastifyInstance): Promise<void> {
  const user = await findOrCreateEchoUser(app.context);
  const startedAt = app.context.getNow();
  const token = await createSession(app.context.db, user.id, startedAt);
  repeatWhileListening(app, POLL_INTERVAL_MS, async function runDeskEcho(context) {
    // Using a session is what makes the desk appear online.
    await authenticateToken(context, token);
    await echoWaitingConversations(context, user, startedAt);
  });
}
