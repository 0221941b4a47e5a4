import type { ServiceMessage } from '../../types/api';
import type { LogSegment, UnreadDivider } from '../../types/chat';

/** True for the entries that the server counts as unread: the other side's messages and top-up steps. */
export function isIncoming(entry: ServiceMessage, isDesk: boolean): boolean {
  const { fromDesk, kind, isRemoved } = entry;
  return fromDesk !== isDesk && (kind === 'message' || kind === 'topup') && !isRemoved;
}

/**
 * The divider follows the account's read cursor. For an account that has never read a log longer
 * than `tail`, that would be years back, so it follows its own side's last message instead.
 */
export function getUnreadDivider(
  { readSequence, unreadCount }: UnreadDivider,
  tail: LogSegment | undefined,
  isDesk: boolean,
): UnreadDivider | undefined {
  const entries = readSequence === 0 && tail?.after ? tail.entries : [];
  const lastOutgoing = entries.findLast(
    ({ fromDesk, kind, isPrivate }) => fromDesk === isDesk && kind === 'message' && !isPrivate,
  );
  const divider = lastOutgoing
    ? {
        readSequence: lastOutgoing.sequence,
        unreadCount: entries.filter(
          (entry) => entry.sequence > lastOutgoing.sequence && isIncoming(entry, isDesk),
        ).length,
      }
    : { readSequence, unreadCount };
  return divider.unreadCount > 0 ? divider : undefined;
}
