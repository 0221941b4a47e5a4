/** A site orders mortar at this share of the capacity, and a delivery fills it to the second. */
export const REORDER_FRACTION = 0.2;
export const FULL_FRACTION = 0.92;

const WORKING_HOURS = [7, 8, 9, 10, 11, 13, 14, 15];
const CAPACITY_FRACTION_PER_DAY = 0.15;

/** The mortar that a site draws in the `minuteCount` minutes before `at`, in the machine's time zone. */
export function getUsageT(capacityT: number, at: Date, minuteCount: number): number {
  if (!WORKING_HOURS.includes(at.getHours())) return 0;
  const dailyFactor = 1 + 0.4 * Math.sin(at.getDate() * 2.1 + capacityT);
  const usagePerMinuteT = (capacityT * CAPACITY_FRACTION_PER_DAY) / (WORKING_HOURS.length * 60);
  return usagePerMinuteT * minuteCount * dailyFactor;
}

export function getDeliveryT(capacityT: number, levelT: number): number {
  return Math.round((capacityT * FULL_FRACTION - levelT) * 2) / 2;
}
