import type { EventTopic } from './api';

/** A notice from `/events` that data of `topic` changed. It never carries the data. */
export interface ServerEvent {
  topic: EventTopic;
  id?: string;
  /** Set on `typing` events. */
  userName?: string;
}
