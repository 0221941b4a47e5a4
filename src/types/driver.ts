import type { TripStage } from './api';
import type { OutboxEntry } from './outbox';

export interface SignaturePayload {
  tripId: string;
}

/** The time of the stage is the entry's `createdAt`. */
export interface StagePayload {
  tripId: string;
  stage: TripStage;
}

export type StageEntry = OutboxEntry<StagePayload>;
export type SignatureEntry = OutboxEntry<SignaturePayload>;
