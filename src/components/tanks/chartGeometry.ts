import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { TankChart } from '../../types/api';
import { addCalendarDays, formatCalendarDate } from '../../utils/dateFormat';
import { fromLocalDateTime, toCalendarDate } from '../../utils/timeZone';

export const PLOT_HEIGHT = 168;
export const PLOT_MARGIN = { top: 10, right: 6, bottom: 24, left: 30 };

const HOUR_MS = 3_600_000;
/** The server sends two points an hour, which can lie up to two hours from the next ones. */
const MAX_CONTINUOUS_GAP_MS = 3 * HOUR_MS;

export interface PlotPoint {
  timeMs: number;
  remainingT: number;
  x: number;
  y: number;
}

export interface ChartGeometry {
  getY: ScaleLinear<number, number>;
  points: PlotPoint[];
  linePath: string;
  areaPath: string;
  /** Bridges the periods in which the sensor was silent. */
  gapPath: string;
  days: { date: string; label: string; x: number }[];
  refillMarks: { id: string; x: number; y: number }[];
}

export function findNearest<Item extends { x: number }>(
  items: Item[],
  x: number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (nearest, item) => (nearest && Math.abs(nearest.x - x) < Math.abs(item.x - x) ? nearest : item),
    undefined,
  );
}

function splitAtGaps(points: PlotPoint[]): PlotPoint[][] {
  const runs: PlotPoint[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (previous && point.timeMs - previous.timeMs <= MAX_CONTINUOUS_GAP_MS) run?.push(point);
    else runs.push([point]);
  }
  return runs;
}

/** Each weekday is centred on its noon. */
function getDays(
  chart: TankChart,
  getX: ScaleLinear<number, number>,
  timeZone: string,
): ChartGeometry['days'] {
  const today = toCalendarDate(chart.to, timeZone);
  return [-6, -5, -4, -3, -2, -1, 0].map((dayOffset) => {
    const date = addCalendarDays(today, dayOffset);
    const x = getX(fromLocalDateTime(`${date}T12:00`, timeZone).getTime());
    return { date, label: formatCalendarDate(date, 'EEE'), x };
  });
}

export function buildChartGeometry(
  chart: TankChart,
  capacityT: number,
  width: number,
  timeZone: string,
): ChartGeometry {
  // The axis runs at least to this afternoon, so that today's label always fits.
  const afternoon = fromLocalDateTime(`${toCalendarDate(chart.to, timeZone)}T18:00`, timeZone);
  const getX = scaleLinear(
    [Date.parse(chart.from), Math.max(Date.parse(chart.to), afternoon.getTime())],
    [PLOT_MARGIN.left, width - PLOT_MARGIN.right],
  );
  const getY = scaleLinear(
    [0, capacityT],
    [PLOT_HEIGHT - PLOT_MARGIN.bottom, PLOT_MARGIN.top],
  ).clamp(true);
  const points = chart.points.map(({ at, remainingT }) => {
    const timeMs = Date.parse(at);
    return { timeMs, remainingT, x: getX(timeMs), y: getY(remainingT) };
  });

  const drawLine = line<PlotPoint>(
    ({ x }) => x,
    ({ y }) => y,
  );
  const drawArea = area<PlotPoint>(
    ({ x }) => x,
    getY(0),
    ({ y }) => y,
  );
  const runs = splitAtGaps(points);
  const gaps = runs
    .slice(1)
    .map((run, index) => [...(runs[index]?.slice(-1) ?? []), ...run.slice(0, 1)]);

  // A refill is recorded shortly before or after the rise, so its mark sits on the peak nearby.
  const refillMarks = chart.refills.map(({ id, at }) => {
    const timeMs = Date.parse(at);
    const nearbyPoints = points.filter((point) => Math.abs(point.timeMs - timeMs) <= HOUR_MS);
    const x = getX(timeMs);
    const nearestY = findNearest(points, x)?.y ?? getY(0);
    return { id, x, y: Math.min(nearestY, ...nearbyPoints.map(({ y }) => y)) };
  });

  return {
    getY,
    points,
    linePath: runs.map((run) => drawLine(run)).join(''),
    areaPath: runs.map((run) => drawArea(run)).join(''),
    gapPath: gaps.map((gap) => drawLine(gap)).join(''),
    days: getDays(chart, getX, timeZone),
    refillMarks,
  };
}
