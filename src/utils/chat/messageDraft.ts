import type { MessagePreview, SavedReply, ServiceMessage } from '../../types/api';
import type { MessageDraft, Quote } from '../../types/chat';
import { describeMessage } from './messagePreview';

export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_PHOTO_COUNT = 6;
export const EMPTY_DRAFT: MessageDraft = { text: '', isPrivate: false };
const MAX_SUMMARY_LENGTH = 160;

export function createQuote(message: ServiceMessage | MessagePreview): Quote {
  const { id, sequence, userId, userName, isPrivate } = message;
  const preview =
    'hasPhoto' in message
      ? message
      : {
          ...message,
          hasPhoto: message.photoUrl !== null,
          referenceType: message.reference?.type ?? null,
        };
  const summary = Array.from(describeMessage(preview)).slice(0, MAX_SUMMARY_LENGTH).join('');
  return { id, sequence, userId, userName, isPrivate, summary };
}

/** Quoting a note makes the draft a note. */
export function quoteMessage(draft: MessageDraft, message: ServiceMessage): MessageDraft {
  return { ...draft, quote: createQuote(message), isPrivate: draft.isPrivate || message.isPrivate };
}

/** A public reply cannot quote a note, so it loses such a quote. */
export function setDraftPrivacy(draft: MessageDraft, isPrivate: boolean): MessageDraft {
  return {
    ...draft,
    isPrivate,
    quote: draft.quote?.isPrivate && !isPrivate ? undefined : draft.quote,
  };
}

/** Returns what the user added to `draft` while `sentDraft` was being stored for sending. */
export function removeSentContent(draft: MessageDraft, sentDraft: MessageDraft): MessageDraft {
  const { text, isPrivate, quote, reference } = draft;
  return {
    text: text.startsWith(sentDraft.text) ? text.slice(sentDraft.text.length).trimStart() : text,
    isPrivate,
    quote: quote === sentDraft.quote ? undefined : quote,
    reference: reference === sentDraft.reference ? undefined : reference,
  };
}

/** A blank draft has nothing to restore, not even the choice of a note. */
export function isBlankDraft({ text, isPrivate, quote, reference }: MessageDraft): boolean {
  return text === '' && !isPrivate && !quote && !reference;
}

/** A `/shortcut` that is being typed at the end of the text. */
const SHORTCUT_PATTERN = /(^|\s)\/([^\s/]*)$/;

/** The saved replies whose shortcut contains the typed one, those that begin with it first. */
export function findSavedReplies(text: string, savedReplies: SavedReply[]): SavedReply[] {
  const typedShortcut = SHORTCUT_PATTERN.exec(text)?.[2]?.toLowerCase();
  if (typedShortcut === undefined) return [];
  const getMatchIndex = ({ shortcut }: SavedReply): number =>
    shortcut.toLowerCase().indexOf(typedShortcut);
  return savedReplies
    .filter((reply) => getMatchIndex(reply) >= 0)
    .sort((first, second) => getMatchIndex(first) - getMatchIndex(second));
}

export function insertSavedReply(text: string, reply: SavedReply): string {
  return text.replace(SHORTCUT_PATTERN, (_match, separator: string) => separator + reply.text);
}
