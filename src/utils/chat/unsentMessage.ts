import type { UnsentMessage } from '../../types/chat';

/** True if the message reads "Not sent": its last attempt failed, or it waits for a connection. */
export function isUndelivered({ status, error }: UnsentMessage, isOnline: boolean): boolean {
  return status !== 'sending' && (!isOnline || error !== undefined);
}
