import { differenceInMinutes, max, min } from 'date-fns';
import type { StageAuthor, TripRow, TripStatus } from '../../../db/schema/dispatch.ts';

/** The stages that can be recorded, in order. A trip starts as `assigned`. */
export const STAGES = [
  'loaded',
  'departed',
  'arrived',
  'unloading',
  'unloaded',
  'returned',
] as const;
export const CONCRETE_AGE_LEVELS = ['fresh', 'warning', 'over_limit'] as const;
const CONCRETE_AGE_WARNING_FRACTION = 0.8;

export type Stage = (typeof STAGES)[number];
export type StageState = Pick<TripRow, 'status' | 'assignedAt' | `${Stage}At`>;

export interface StageTransition {
  stage: Stage;
  at: Date;
  author: StageAuthor;
}

export interface ConcreteAge {
  minutes: number;
  level: (typeof CONCRETE_AGE_LEVELS)[number];
}

export function listStagesFrom(stage: Stage): Stage[] {
  return STAGES.slice(STAGES.indexOf(stage));
}

/** A cancelled trip has reached no stage. */
export function hasReachedStage(status: TripStatus, stage: Stage): boolean {
  return listStagesFrom(stage).some((laterStage) => laterStage === status);
}

export function getNextStage(status: TripStatus): Stage | null {
  if (status === 'cancelled') return null;
  return STAGES.find((stage) => !hasReachedStage(status, stage)) ?? null;
}

export function isTripCancellable(status: TripStatus): boolean {
  return status !== 'cancelled' && !hasReachedStage(status, 'unloaded');
}

function getStageTimes(trip: StageState, stages: readonly Stage[]): Date[] {
  return stages.map((stage) => trip[`${stage}At`]).filter((time) => time !== null);
}

export function getLatestStageTime(trip: StageState): Date {
  return getStageTimes(trip, STAGES).at(-1) ?? trip.assignedAt;
}

export function getLaterStageTime(trip: StageState, stage: Stage): Date | undefined {
  return getStageTimes(trip, listStagesFrom(stage).slice(1))[0];
}

/** Keeps stage times ordered and out of the future. The order wins if server clocks disagree. */
export function clampStageTime(trip: StageState, stage: Stage, at: Date, now: Date): Date {
  const earlierTimes = getStageTimes(trip, STAGES.slice(0, STAGES.indexOf(stage)));
  const latestAllowedTime = getLaterStageTime(trip, stage) ?? now;
  return max([trip.assignedAt, ...earlierTimes, min([at, latestAllowedTime])]);
}

/** Returns null for a repeat. A late stage fills in its time and never moves the status back. */
export function getStageChanges(
  trip: StageState & Pick<TripRow, 'stageAuthors'>,
  { stage, at, author }: StageTransition,
  now: Date,
): Partial<TripRow> | null {
  if (trip[`${stage}At`] !== null) return null;
  return {
    status: hasReachedStage(trip.status, stage) ? trip.status : stage,
    [`${stage}At`]: clampStageTime(trip, stage, at, now),
    stageAuthors: { ...trip.stageAuthors, [stage]: author },
  };
}

/** Counts from Loaded to Unloaded. The next recorded stage stands in for a skipped one. */
export function getConcreteAge(
  trip: StageState,
  limitMinutes: number,
  now: Date,
): ConcreteAge | null {
  const startedAt = trip.loadedAt ?? trip.departedAt ?? trip.arrivedAt ?? trip.unloadingAt;
  if (startedAt === null || trip.status === 'cancelled') return null;
  const endedAt = trip.unloadedAt ?? trip.returnedAt ?? now;
  const minutes = Math.max(0, differenceInMinutes(endedAt, startedAt));
  if (minutes > limitMinutes) return { minutes, level: 'over_limit' };
  const isNearLimit = minutes / limitMinutes >= CONCRETE_AGE_WARNING_FRACTION;
  return { minutes, level: isNearLimit ? 'warning' : 'fresh' };
}

export function getEstimatedArrival(
  trip: Pick<StageState, 'status' | 'departedAt'>,
  travelMs: number | null,
): Date | null {
  if (trip.status !== 'departed' || trip.departedAt === null || travelMs === null) return null;
  return new Date(trip.departedAt.getTime() + travelMs);
}
