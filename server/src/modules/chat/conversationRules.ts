import { differenceInSeconds } from 'date-fns';
import type { ConversationRow } from '../../db/schema/chat.ts';

export type ConversationChanges = Partial<
  Pick<ConversationRow, 'status' | 'assigneeId' | 'answeredSequence' | 'waitingSince'>
>;

interface MessageFacts {
  userId: string;
  fromDesk: boolean;
  isPrivate: boolean;
  at: Date;
}

interface MessageEffects {
  changes: ConversationChanges;
  replyDelaySeconds: number | null;
}

export function getNextSequence(conversation: ConversationRow): number {
  return conversation.lastSequence + 1;
}

/** For the next entry, when it is a public reply or a resolution. */
export function getAnsweredChanges(conversation: ConversationRow): ConversationChanges {
  return { answeredSequence: getNextSequence(conversation), waitingSince: null };
}

/** A customer message reopens and starts the wait, a reply ends it and assigns, and a note does neither. */
export function getMessageEffects(
  conversation: ConversationRow,
  { userId, fromDesk, isPrivate, at }: MessageFacts,
): MessageEffects {
  const { assigneeId, waitingSince } = conversation;
  if (isPrivate) return { changes: {}, replyDelaySeconds: null };
  if (!fromDesk) {
    return {
      changes: { status: 'open', waitingSince: waitingSince ?? at },
      replyDelaySeconds: null,
    };
  }
  return {
    changes: { ...getAnsweredChanges(conversation), assigneeId: assigneeId ?? userId },
    replyDelaySeconds: waitingSince && Math.max(0, differenceInSeconds(at, waitingSince)),
  };
}
