import { buildTrackPoint } from '../../../dev/testing/factories/tracking';
import { advanceReplay, buildTimeline, getReplayFrame, getTrail } from './track';

const MINUTE_MS = 60_000;

function buildPoint(minutes: number, lat: number, isAfterGap = false) {
  return buildTrackPoint({ at: new Date(minutes * MINUTE_MS).toISOString(), lat, isAfterGap });
}

// Drives for 2 minutes, stands for 4, is silent for 30, and drives for 1 more.
const points = [
  buildPoint(0, 10),
  buildPoint(2, 10.01),
  buildPoint(6, 10.01),
  buildPoint(36, 10.2, true),
  buildPoint(37, 10.21),
];
const timeline = buildTimeline(points);

const listLatitudes = (segments: { lat: number }[][]) =>
  segments.map((segment) => [...new Set(segment.map((point) => point.lat))]);

describe('buildTimeline', () => {
  it('divides the track into driving, stops and gaps', () => {
    expect(timeline.periods.map(({ activity, endMs }) => [activity, endMs / MINUTE_MS])).toEqual([
      ['driving', 2],
      ['stopped', 6],
      ['gap', 36],
      ['driving', 37],
    ]);
  });

  it('does not count a gap as driven', () => {
    expect(timeline.drivenM).toBeCloseTo(2_224, 0);
  });
});

describe('getReplayFrame', () => {
  it('interpolates between two fixes', () => {
    expect(getReplayFrame(timeline, MINUTE_MS).lat).toBeCloseTo(10.005);
  });

  it('holds the last position during a gap', () => {
    expect(getReplayFrame(timeline, 20 * MINUTE_MS)).toMatchObject({
      lat: 10.01,
      period: { activity: 'gap' },
    });
  });

  it('draws no line across a gap', () => {
    expect(listLatitudes(getReplayFrame(timeline, timeline.endMs).segments)).toEqual([
      [10, 10.01],
      [10.2, 10.21],
    ]);
  });

  it('handles a track of one fix', () => {
    expect(getReplayFrame(buildTimeline([buildPoint(0, 10)]), 0)).toMatchObject({
      lat: 10,
      segments: [],
    });
  });
});

describe('advanceReplay', () => {
  it.each([
    ['by the step while driving', 0, 0.1],
    ['by a tenth of a gap', 6, 9],
    ['no further than the end of a gap', 35, 36],
    ['no further than the end of the track', 36.95, 37],
  ])('advances %s', (_case, minutes, expectedMinutes) => {
    expect(advanceReplay(timeline, minutes * MINUTE_MS, 6_000)).toBe(expectedMinutes * MINUTE_MS);
  });
});

describe('getTrail', () => {
  it('runs from the assignment to the live position', () => {
    const trail = getTrail(points, buildPoint(30, 0).at, buildPoint(37.5, 10.22));
    expect(listLatitudes(trail)).toEqual([[10.2, 10.21, 10.22]]);
  });

  it('is not joined to a live position that is much newer', () => {
    const trail = getTrail(points, buildPoint(30, 0).at, buildPoint(50, 10.4));
    expect(listLatitudes(trail)).toEqual([[10.2, 10.21]]);
  });
});
