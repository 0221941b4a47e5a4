import type { EventEnvelope, ServerEvent } from '../../lib/events.ts';

/** Trackers and sensors cause these events faster than a screen needs to refetch. */
const COALESCED_TOPICS: ServerEvent['topic'][] = ['positions', 'tanks'];
const COALESCE_INTERVAL_MS = 2_000;

type EnvelopeHandler = (envelope: EventEnvelope) => void;

/** Passes on at most one such event per topic, audience and interval, and always one after the last. */
export function coalesceDeviceEvents(deliver: EnvelopeHandler): EnvelopeHandler {
  const pendingCountByKey = new Map<string, number>();

  return function handleEnvelope(envelope): void {
    if (!COALESCED_TOPICS.includes(envelope.event.topic)) return deliver(envelope);

    const key = [envelope.event.topic, ...envelope.audiences].join();
    const pendingCount = pendingCountByKey.get(key);
    pendingCountByKey.set(key, pendingCount === undefined ? 0 : pendingCount + 1);
    if (pendingCount !== undefined) return;

    deliver(envelope);
    setTimeout(() => {
      const hasPendingEvent = pendingCountByKey.get(key) !== 0;
      pendingCountByKey.delete(key);
      if (hasPendingEvent) handleEnvelope(envelope);
    }, COALESCE_INTERVAL_MS).unref();
  };
}
