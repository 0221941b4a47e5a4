import type { PushSubject } from '../../types/push';

/** Messages with one key supersede each other, so that a backlog of replies alerts only once. */
export function getSubjectKey({ type, subjectId }: PushSubject): string {
  // A driver must not find the order to load beside its cancellation.
  const keyType = type === 'trip_cancelled' ? 'trip_assigned' : type;
  return `${keyType}/${subjectId}`;
}
