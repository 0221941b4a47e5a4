import type { ServiceMessage } from '../../types/api';
import { getFirstName } from '../people/personName';

/** The sentence for a log entry that has no bubble. */
export function describeEvent(
  { kind, userId, userName, assignee }: ServiceMessage,
  readerId: string,
): string {
  const actor = userId === readerId ? 'You' : getFirstName(userName);
  if (kind === 'resolution') return `${actor} marked this as resolved`;
  if (kind === 'reopening') return `${actor} reopened this conversation`;
  if (kind === 'rating') return `${actor} rated the service`;
  if (!assignee) return `${actor} left this conversation unassigned`;
  if (assignee.id === userId) return `${actor} took this conversation`;
  return `${actor} handed this over to ${assignee.id === readerId ? 'you' : getFirstName(assignee.name)}`;
}
