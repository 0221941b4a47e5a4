import { formatTime } from './dateFormat';
import { getFirstName } from './people/personName';
import type { Instant } from './timeZone';

function getDayPeriod(time: string): string {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** "Good morning, Maria". */
export function formatGreeting(userName: string, now: Instant, timeZone: string): string {
  return `Good ${getDayPeriod(formatTime(now, timeZone))}, ${getFirstName(userName)}`;
}
