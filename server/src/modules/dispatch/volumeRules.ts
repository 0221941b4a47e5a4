const OVERRUN_ALLOWANCE_PCT = 10;
/** Offered for an extra load on a task that has nothing left to send. */
const EXTRA_LOAD_M3 = 1;

/** Volumes have one decimal, so arithmetic on tenths is exact. */
function toTenths(volumeM3: number): number {
  return Math.round(volumeM3 * 10);
}

export function addVolumes(...volumesM3: number[]): number {
  return volumesM3.reduce((sum, volumeM3) => sum + toTenths(volumeM3), 0) / 10;
}

export function getVolumeToSend(orderedM3: number, sentM3: number): number {
  return Math.max(0, addVolumes(orderedM3, -sentM3));
}

/** Rounds down, so that 100 always means fully delivered. */
export function getProgressPct(orderedM3: number, deliveredM3: number): number {
  return Math.min(100, Math.floor((toTenths(deliveredM3) * 100) / toTenths(orderedM3)));
}

export function exceedsOverrunAllowance(orderedM3: number, sentM3: number): boolean {
  return toTenths(sentM3) * 100 > toTenths(orderedM3) * (100 + OVERRUN_ALLOWANCE_PCT);
}

export function getDefaultLoad(capacityM3: number, toSendM3: number): number {
  return Math.min(capacityM3, toSendM3 > 0 ? toSendM3 : EXTRA_LOAD_M3);
}
