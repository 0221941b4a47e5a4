import type { ReportPeriod, ReportPeriods } from '../../types/api';
import { formatCalendarDate } from '../dateFormat';

/** A preset is kept by name, so that it follows the server's bounds past midnight. */
export type PeriodSelection =
  | { kind: 'today' | 'week' }
  | { kind: 'month'; monthIndex: number }
  | { kind: 'custom'; period: ReportPeriod };

export function resolvePeriod(
  selection: PeriodSelection,
  presets: ReportPeriods | undefined,
): ReportPeriod | undefined {
  if (selection.kind === 'custom') return selection.period;
  if (selection.kind === 'month') return presets?.months[selection.monthIndex];
  return presets?.[selection.kind];
}

/** "1–31 December 2026", "28 Nov – 4 Dec 2026" or "28 Dec 2026 – 3 Jan 2027". */
export function formatPeriod({ from, to }: ReportPeriod): string {
  const longLastDate = formatCalendarDate(to, 'd MMMM yyyy');
  if (from === to) return longLastDate;
  if (from.slice(0, 7) === to.slice(0, 7)) {
    return `${formatCalendarDate(from, 'd')}–${longLastDate}`;
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatCalendarDate(from, isSameYear ? 'd MMM' : undefined)} – ${formatCalendarDate(to)}`;
}
