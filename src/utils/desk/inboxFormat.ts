import type { StatusStyle } from '../../theme';
import type { MessagePreview } from '../../types/api';
import {
  formatDay,
  formatDuration,
  formatTime,
  getElapsedMinutes,
  isSameDate,
} from '../dateFormat';
import { formatCount } from '../numberFormat';
import { getFirstName } from '../people/personName';
import { type Instant } from '../timeZone';

const WARNING_WAIT_MINUTES = 5;
const OVERDUE_WAIT_MINUTES = 15;
const MINUTES_PER_DAY = 24 * 60;

/** "09:17" today, and the day before that. */
export function formatActivityTime(at: Instant, timeZone: string, now: Instant): string {
  const isToday = isSameDate(at, now, timeZone);
  return isToday ? formatTime(at, timeZone) : formatDay(at, timeZone, now);
}

export function describeWait(waitingSince: Instant, now: Instant): StatusStyle {
  const minutes = getElapsedMinutes(waitingSince, now);
  const dayCount = Math.floor(minutes / MINUTES_PER_DAY);
  const duration = dayCount > 0 ? formatCount(dayCount, 'day') : formatDuration(minutes);
  const label = minutes === 0 ? 'Just now' : `Waiting ${duration}`;
  if (minutes >= OVERDUE_WAIT_MINUTES) return { label, tone: 'red' };
  return { label, tone: minutes >= WARNING_WAIT_MINUTES ? 'amber' : 'grey' };
}

/** "You", "Omar" or "Theo’s note". */
export function describeAuthor(
  { userId, userName, isPrivate }: Pick<MessagePreview, 'userId' | 'userName' | 'isPrivate'>,
  currentUserId: string,
): string {
  if (userId === currentUserId) return isPrivate ? 'Your note' : 'You';
  return isPrivate ? `${getFirstName(userName)}’s note` : getFirstName(userName);
}
