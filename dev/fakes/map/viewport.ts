import type { Coordinates, MapRegion } from '../../../src/types/map';
import { getLongitudeScale, type MapSize } from '../../../src/utils/map/mapRegion';

const MIN_SCALE = 2;
const MAX_SCALE = 600_000;

export interface Point {
  x: number;
  y: number;
}

/** An equirectangular view around `center`. `scale` is in pixels per degree of latitude. */
export interface Viewport extends MapSize {
  center: Coordinates;
  scale: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function getRegionScale(region: MapRegion, { width, height }: MapSize): number {
  return Math.min(height / region.latSpan, width / region.lngSpan / getLongitudeScale(region.lat));
}

export function toScreenPoint(
  { center, scale, width, height }: Viewport,
  point: Coordinates,
): Point {
  return {
    x: width / 2 + (point.lng - center.lng) * scale * getLongitudeScale(center.lat),
    y: height / 2 - (point.lat - center.lat) * scale,
  };
}

export function toCoordinates(
  { center, scale, width, height }: Viewport,
  point: Point,
): Coordinates {
  const lngOffset = (point.x - width / 2) / scale / getLongitudeScale(center.lat);
  return {
    lat: clampValue(center.lat - (point.y - height / 2) / scale, -80, 80),
    lng: clampValue(center.lng + lngOffset, -180, 180),
  };
}

export function getZoomedScale(viewport: Viewport, factor: number): number {
  return clampValue(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
}

export function toSvgPoints(viewport: Viewport, points: Coordinates[]): string {
  return points
    .map((point) => toScreenPoint(viewport, point))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}
