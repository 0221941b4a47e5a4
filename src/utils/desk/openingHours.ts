import type { OpeningPeriod } from '../../types/api';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const DEFAULT_TIMES = { opensAt: '07:00', closesAt: '18:00' };

/** A weekday in the form. A closed day keeps its times, for when it is switched on. */
export interface OpeningDay {
  isOpen: boolean;
  opensAt: string;
  closesAt: string;
}

/** Returns seven days, Monday first. */
export function toOpeningDays(periods: OpeningPeriod[]): OpeningDay[] {
  return WEEKDAY_NAMES.map((_name, index) => {
    const period = periods.find(({ weekday }) => weekday === index + 1);
    const { opensAt, closesAt } = period ?? periods[0] ?? DEFAULT_TIMES;
    return { isOpen: period !== undefined, opensAt, closesAt };
  });
}

export function toOpeningPeriods(days: OpeningDay[]): OpeningPeriod[] {
  return days.flatMap(({ isOpen, ...times }, index) =>
    isOpen ? { weekday: index + 1, ...times } : [],
  );
}

/** Says what the two times alone do not. */
export function describeOpeningDay({ isOpen, opensAt, closesAt }: OpeningDay): string | undefined {
  if (!isOpen) return 'Closed';
  if (closesAt === opensAt) return 'Open for 24 hours';
  return closesAt < opensAt ? 'Closes on the next day' : undefined;
}
