import type { ReactElement } from 'react';
import { G, Path, Polyline, Rect } from 'react-native-svg';

import { toScreenPoint, toSvgPoints, toCoordinates, type Viewport } from './viewport';

const TERRAIN_COLORS = { park: '#D5E8CF', river: '#C3E1F3', street: '#FFFFFF', highway: '#FBE5AE' };
/** The simulator drives along this grid. */
const BLOCK_DEGREES = 0.01;
const MIN_BLOCK_HEIGHT = 60;
const RIVER_SPACING_DEGREES = 0.13;
const HIGHWAY_SPACING_DEGREES = 0.13;
/** Below this scale, in pixels per degree, only the grid is drawn. */
const MIN_DETAIL_SCALE = 900;

/** The multiples of `step` from just below `minimum` to just above `maximum`. */
function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstIndex = Math.floor(minimum / step);
  const length = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function isPark(lat: number, lng: number): boolean {
  return Math.abs(Math.sin(lat * 9_173 + lng * 3_517) * 10_000) % 1 < 0.045;
}

/** Invented streets, rivers and parks. They are tied to coordinates, so they pan and zoom. */
export function SchematicTerrain({ viewport }: { viewport: Viewport }): ReactElement {
  const { width, height, scale } = viewport;
  const { lat: north, lng: west } = toCoordinates(viewport, { x: 0, y: 0 });
  const { lat: south, lng: east } = toCoordinates(viewport, { x: width, y: height });
  const blockStep =
    BLOCK_DEGREES * 2 ** Math.ceil(Math.log2(MIN_BLOCK_HEIGHT / scale / BLOCK_DEGREES));

  const getGridPath = (step: number): string =>
    [
      ...listMultiples(step, south, north).map(
        (lat) => `M0 ${toScreenPoint(viewport, { lat, lng: west }).y}H${width}`,
      ),
      ...listMultiples(step, west, east).map(
        (lng) => `M${toScreenPoint(viewport, { lat: north, lng }).x} 0V${height}`,
      ),
    ].join('');

  const renderParks = (): ReactElement[] =>
    listMultiples(BLOCK_DEGREES, south, north).flatMap((lat) =>
      listMultiples(BLOCK_DEGREES, west, east)
        .filter((lng) => isPark(lat, lng))
        .map((lng) => {
          const from = toScreenPoint(viewport, { lat: lat + BLOCK_DEGREES, lng });
          const to = toScreenPoint(viewport, { lat, lng: lng + BLOCK_DEGREES });
          const size = { width: to.x - from.x, height: to.y - from.y };
          return <Rect key={`${lat},${lng}`} {...from} {...size} rx={6} />;
        }),
    );

  const renderRivers = (): ReactElement[] =>
    listMultiples(RIVER_SPACING_DEGREES, south - 0.06, north).map((baseLat) => {
      const points = listMultiples((east - west) / 60, west, east).map((lng) => ({
        lat: baseLat + 0.066 + 0.011 * Math.sin(lng * 42) + 0.003 * Math.sin(lng * 97),
        lng,
      }));
      return <Polyline key={baseLat} points={toSvgPoints(viewport, points)} />;
    });

  const renderHighways = (): ReactElement[] =>
    listMultiples(HIGHWAY_SPACING_DEGREES, south + west / 2, north + east / 2).map((intercept) => {
      const points = [west, east].map((lng) => ({ lat: intercept - lng / 2, lng }));
      return <Polyline key={intercept} points={toSvgPoints(viewport, points)} />;
    });

  const hasDetail = scale >= MIN_DETAIL_SCALE;
  return (
    <G fill="none">
      <G fill={TERRAIN_COLORS.park}>{hasDetail && renderParks()}</G>
      <G stroke={TERRAIN_COLORS.river} strokeWidth={0.005 * scale} strokeLinecap="round">
        {hasDetail && renderRivers()}
      </G>
      <Path d={getGridPath(blockStep / 2)} stroke={TERRAIN_COLORS.street} strokeOpacity={0.6} />
      <Path d={getGridPath(blockStep)} stroke={TERRAIN_COLORS.street} strokeWidth={4} />
      <G stroke={TERRAIN_COLORS.highway} strokeWidth={6}>
        {hasDetail && renderHighways()}
      </G>
    </G>
  );
}
