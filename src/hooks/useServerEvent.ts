import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../context/session';
import type { EventTopic } from '../types/api';
import type { ServerEvent } from '../types/events';

/** Calls `listener` for each event of `topic`. To refetch a query, use its `meta.topics` instead. */
export function useServerEvent(topic: EventTopic, listener: (event: ServerEvent) => void): void {
  const { events } = useSession();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () =>
      events.subscribe((event) => {
        if (event.topic === topic) handleEvent(event);
      }),
    [events, topic],
  );
}
