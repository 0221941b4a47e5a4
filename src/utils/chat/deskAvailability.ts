import type { DeskAvailability } from '../../types/api';
import { formatDay, formatDuration, formatTime } from '../dateFormat';
import { preventLineBreaks } from '../textFormat';

function formatReplyTime(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return preventLineBreaks(formatDuration(minutes < 60 ? minutes : Math.round(minutes / 60) * 60));
}

/** "Online · replies in about 3 min" or "Away · back tomorrow at 07:00". */
export function describeAvailability(
  { isOnline, typicalReplySeconds, nextOpeningAt }: DeskAvailability,
  timeZone: string,
  now: Date,
): string {
  if (!isOnline && nextOpeningAt) {
    const day = formatDay(nextOpeningAt, timeZone, now)
      .replace('Today', 'today')
      .replace('Tomorrow', 'tomorrow');
    return `Away · back ${day} at ${formatTime(nextOpeningAt, timeZone)}`;
  }
  if (typicalReplySeconds === null) return isOnline ? 'Online' : 'Away · leave a message';
  return `${isOnline ? 'Online' : 'Away'} · replies in about ${formatReplyTime(typicalReplySeconds)}`;
}
