const FIRST_DELAY_MS = 1_000;

/** Exponential backoff with jitter, so that clients do not return from an outage all at once. */
export function getBackoffMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
