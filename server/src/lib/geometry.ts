export interface Coordinates {
  lat: number;
  lng: number;
}

export const PLANT_RADIUS_M = 200;
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Rounded down, so that a distance estimated from latitudes never exceeds `getDistanceM`. */
export const MIN_METRES_PER_LATITUDE_DEGREE = Math.floor(EARTH_RADIUS_M * RADIANS_PER_DEGREE);

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 *
    EARTH_RADIUS_M *
    Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm)))
  );
}
