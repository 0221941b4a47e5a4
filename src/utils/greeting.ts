import { formatTime } from './dateFormat';
import type { Instant } from './timeZone';
import { getFirstName } from './people/personName';

function getDayPeriod(time: string): string {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** "Good morning, Maria". */
export function formatGreeting(userName: string, now: Instant, timeZone: string): string {
  return `Good ${getDayPeriod(formatTime(now, timeZone))}, ${getFirstName(userName)}`;
}
