import type { Coordinates, MapRegion } from '../../types/map';

export const METERS_PER_DEGREE = 111_195;
const WORLD_REGION: MapRegion = { lat: 25, lng: 0, latSpan: 100, lngSpan: 100 };
/** Room for a marker and its label at each edge of the map. */
const EDGE_PADDING = { vertical: 42, horizontal: 60 };
const MIN_CONTENT_FRACTION = 0.35;

export interface MapSize {
  width: number;
  height: number;
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Treats the ground as flat, which is exact enough across a city. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const lngOffset = (to.lng - from.lng) * getLongitudeScale(from.lat);
  return Math.hypot(to.lat - from.lat, lngOffset) * METERS_PER_DEGREE;
}

function getBounds(points: Coordinates[]): MapRegion {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpan: north - south,
    lngSpan: east - west,
  };
}

/** The longer side of the rectangle that encloses `points`. */
export function getExtentM(points: Coordinates[]): number {
  const { lat, latSpan, lngSpan } = getBounds(points);
  return Math.max(latSpan, lngSpan * getLongitudeScale(lat)) * METERS_PER_DEGREE;
}

function addPadding(span: number, length: number, padding: number): number {
  return span / Math.max(MIN_CONTENT_FRACTION, 1 - (2 * padding) / length);
}

/** The region that shows a marker at each of `points`, and at least `minSpanM` in each direction. */
export function fitRegion(points: Coordinates[], size: MapSize, minSpanM: number): MapRegion {
  if (points.length === 0) return WORLD_REGION;
  const { lat, lng, latSpan, lngSpan } = getBounds(points);
  const minLatSpan = minSpanM / METERS_PER_DEGREE;
  const minLngSpan = minLatSpan / getLongitudeScale(lat);
  return {
    lat,
    lng,
    latSpan: Math.min(
      170,
      Math.max(minLatSpan, addPadding(latSpan, size.height, EDGE_PADDING.vertical)),
    ),
    lngSpan: Math.min(
      350,
      Math.max(minLngSpan, addPadding(lngSpan, size.width, EDGE_PADDING.horizontal)),
    ),
  };
}
