import type { EventEnvelope } from '../../lib/events.ts';

const POSITION_EVENT_INTERVAL_MS = 2_000;

type EnvelopeHandler = (envelope: EventEnvelope) => void;

/** Passes on at most one position event per audience and interval, and always one after the last. */
export function coalescePositionEvents(deliver: EnvelopeHandler): EnvelopeHandler {
  const pendingCountByAudience = new Map<string, number>();

  return function handleEnvelope(envelope): void {
    if (envelope.event.topic !== 'positions') return deliver(envelope);

    const audienceKey = envelope.audiences.join();
    const pendingCount = pendingCountByAudience.get(audienceKey);
    pendingCountByAudience.set(audienceKey, pendingCount === undefined ? 0 : pendingCount + 1);
    if (pendingCount !== undefined) return;

    deliver(envelope);
    setTimeout(() => {
      const hasPendingEvent = pendingCountByAudience.get(audienceKey) !== 0;
      pendingCountByAudience.delete(audienceKey);
      if (hasPendingEvent) handleEnvelope(envelope);
    }, POSITION_EVENT_INTERVAL_MS).unref();
  };
}
