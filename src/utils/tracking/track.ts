import type { Position, TrackPoint } from '../../types/api';
import type { Coordinates } from '../../types/map';
import { getDistanceM } from '../map/mapRegion';

/** Below this average speed between two fixes, the movement is GPS drift. */
const MIN_DRIVING_SPEED_KMH = 4;
/** A replay passes through a stop or a gap in at most this many steps. */
const MAX_IDLE_STEP_COUNT = 10;
/** A trail is joined to the live position only across the delay of its polling. */
const MAX_TRAIL_LAG_MS = 60_000;

export type Activity = 'driving' | 'stopped' | 'gap';

interface TimedPoint extends TrackPoint {
  timeMs: number;
}

/** A run of fixes with one activity. Neighbouring periods share their boundary fix. */
interface TrackPeriod {
  activity: Activity;
  startMs: number;
  endMs: number;
}

export interface Timeline {
  points: TimedPoint[];
  periods: TrackPeriod[];
  startMs: number;
  endMs: number;
  drivenM: number;
}

export interface ReplayFrame extends Coordinates {
  speedKmh: number | null;
  period: TrackPeriod | undefined;
  /** The lines driven up to this frame. */
  segments: Coordinates[][];
}

/** Splits at each gap, so that no line is drawn across it. */
export function splitAtGaps<Point extends Pick<TrackPoint, 'isAfterGap'>>(
  points: Point[],
): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment && !point.isAfterGap) segment.push(point);
    else segments.push([point]);
  }
  return segments.filter((segment) => segment.length > 1);
}

export function getTrail(points: TrackPoint[], since: string, latest: Position): Coordinates[][] {
  const trail = points.filter((point) => point.at >= since && point.at < latest.at);
  const lagMs = Date.parse(latest.at) - Date.parse(trail.at(-1)?.at ?? latest.at);
  return splitAtGaps([...trail, { ...latest, isAfterGap: lagMs > MAX_TRAIL_LAG_MS }]);
}

function getActivity(from: TimedPoint, to: TimedPoint): Activity {
  if (to.isAfterGap) return 'gap';
  const speedKmh = (getDistanceM(from, to) / (to.timeMs - from.timeMs)) * 3_600;
  return speedKmh < MIN_DRIVING_SPEED_KMH ? 'stopped' : 'driving';
}

/** `items` are oldest first, and not empty. */
export function buildTimeline(items: TrackPoint[]): Timeline {
  const points = items.map((item) => ({ ...item, timeMs: Date.parse(item.at) }));
  const periods: TrackPeriod[] = [];
  let drivenM = 0;
  for (const [index, to] of points.entries()) {
    const from = points[index - 1];
    if (!from) continue;
    const activity = getActivity(from, to);
    if (activity === 'driving') drivenM += getDistanceM(from, to);
    const period = periods.at(-1);
    if (period?.activity === activity) period.endMs = to.timeMs;
    else periods.push({ activity, startMs: from.timeMs, endMs: to.timeMs });
  }
  const [startMs, endMs] = [points[0]?.timeMs ?? 0, points.at(-1)?.timeMs ?? 0];
  return { points, periods, startMs, endMs, drivenM };
}

function findPeriod({ periods }: Timeline, timeMs: number): TrackPeriod | undefined {
  return periods.find((period) => timeMs < period.endMs);
}

/** Interpolates between fixes. During a gap, the vehicle stays where it was last seen. */
export function getReplayFrame(timeline: Timeline, timeMs: number): ReplayFrame {
  const pastPoints = timeline.points.filter((point) => point.timeMs <= timeMs);
  const from = pastPoints.at(-1);
  if (!from) throw new Error(`timeMs=${timeMs} is before startMs=${timeline.startMs}`);
  const to = timeline.points[pastPoints.length] ?? from;
  const isMoving = to !== from && !to.isAfterGap;
  const fraction = isMoving ? (timeMs - from.timeMs) / (to.timeMs - from.timeMs) : 0;
  const point = {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
  return {
    ...point,
    speedKmh: from.speedKmh,
    period: findPeriod(timeline, timeMs),
    segments: splitAtGaps([...pastPoints, { ...point, isAfterGap: !isMoving }]),
  };
}

/** The replay time after `stepMs` of driving. A stop is fast-forwarded, up to its end. */
export function advanceReplay(timeline: Timeline, timeMs: number, stepMs: number): number {
  const period = findPeriod(timeline, timeMs);
  const fastForwardMs =
    period && period.activity !== 'driving'
      ? Math.min(period.endMs, timeMs + (period.endMs - period.startMs) / MAX_IDLE_STEP_COUNT)
      : timeMs;
  return Math.min(timeline.endMs, Math.max(fastForwardMs, timeMs + stepMs));
}
