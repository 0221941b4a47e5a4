import type { LocalPhoto } from './dependencies';

/** A write that has not reached the server yet. */
export interface OutboxEntry<Payload = unknown> {
  /** A UUID. Send it as the entity's id, which makes a retry idempotent. */
  id: string;
  kind: string;
  /** Entries with the same key are sent one at a time, in order. */
  queueKey: string;
  /** The position in the order of creation. */
  sequence: number;
  payload: Payload;
  /** The outbox's own copy of the attached photo. */
  photo?: LocalPhoto;
  /** ISO 8601, on the server's clock. */
  createdAt: string;
  /** A `failed` entry was refused, and is not sent again until it is retried. */
  status: 'pending' | 'sending' | 'failed';
  /** Why the last attempt failed; `message` is written for the user. */
  error?: { code: string; message: string };
  failureCount: number;
  /** Device time in epoch milliseconds before which the entry is held. A restart releases it. */
  notBefore?: number;
  /** Device time in epoch milliseconds of the next automatic attempt. */
  retryAt?: number;
  /** The uploaded fraction of the photo, from 0 to 1, while sending. */
  uploadProgress?: number;
}

export interface NewOutboxEntry<Payload> extends Pick<
  OutboxEntry<Payload>,
  'queueKey' | 'payload' | 'photo' | 'notBefore'
> {
  id?: string;
}
