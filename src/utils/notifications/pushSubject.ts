import type { PushSubject } from '../../types/push';

/** Messages with one key supersede each other, so that a backlog of replies alerts only once. */
export function getSubjectKey({ type, subjectId }: PushSubject): string {
  return `${type}/${subjectId}`;
}
