import type { StatusStyle } from '../../theme';
import type { Task } from '../../types/api';
import {
  formatDateTime,
  formatShortDuration,
  formatTime,
  getElapsedMinutes,
  isSameDate,
} from '../dateFormat';

const DUE_SOON_MINUTES = 15;

/** When the task's next truck should load: "Load in 4 min", "Load at 10:05" or "12 min late". */
export function describeLoadDue(
  { nextLoadDueAt }: Pick<Task, 'nextLoadDueAt'>,
  now: Date,
  timeZone: string,
): StatusStyle {
  if (nextLoadDueAt === null) return { label: 'Under way', tone: 'blue' };
  const lateMinutes = getElapsedMinutes(nextLoadDueAt, now);
  if (lateMinutes > 0) return { label: `${formatShortDuration(lateMinutes)} late`, tone: 'red' };
  const remainingMinutes = getElapsedMinutes(now, nextLoadDueAt);
  if (remainingMinutes === 0) return { label: 'Load now', tone: 'amber' };
  if (remainingMinutes <= DUE_SOON_MINUTES)
    return { label: `Load in ${remainingMinutes} min`, tone: 'amber' };
  const isToday = isSameDate(nextLoadDueAt, now, timeZone);
  return {
    label: isToday
      ? `Load at ${formatTime(nextLoadDueAt, timeZone)}`
      : formatDateTime(nextLoadDueAt, timeZone, now),
    tone: 'grey',
  };
}
