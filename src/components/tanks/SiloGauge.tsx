import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme';
import type { Tank } from '../../types/api';

const VIEW_WIDTH = 68;
const VIEW_HEIGHT = 114;
const CENTER_X = VIEW_WIDTH / 2;
const OUTLET_Y = 98;
const CONE_TOP_Y = 70;
const FULL_Y = 13;
/** The share of the capacity that the drawn cone holds. */
const CONE_PCT = 16;

const BODY_PATH = `M2 ${FULL_Y} Q${CENTER_X} -8 66 ${FULL_Y} V${CONE_TOP_Y} L42 ${OUTLET_Y} H26 L2 ${CONE_TOP_Y} Z`;
const LEGS_PATH = `M3 ${CONE_TOP_Y} V112 M65 ${CONE_TOP_Y} V112`;

const getSurfaceY = scaleLinear([0, CONE_PCT, 100], [OUTLET_Y, CONE_TOP_Y, FULL_Y]);
const getHalfWidth = scaleLinear([OUTLET_Y, CONE_TOP_Y], [8, 32]).clamp(true);

function buildContentPath(remainingPct: number): string {
  const surfaceY = getSurfaceY(remainingPct);
  const heights = [surfaceY, Math.max(surfaceY, CONE_TOP_Y), OUTLET_Y];
  const leftEdge = heights.map((y) => `${CENTER_X - getHalfWidth(y)} ${y}`);
  const rightEdge = heights.map((y) => `${CENTER_X + getHalfWidth(y)} ${y}`).reverse();
  return `M${[...leftEdge, ...rightEdge].join(' L')} Z`;
}

/** A silent sensor's level is greyed, since it may be outdated. */
function getContentColor({ alarm, sensorStatus }: Tank): string {
  if (alarm) return colors.badge;
  return sensorStatus === 'reporting' ? colors.primary : colors.faint;
}

/** A silo filled to the tank's level. Decorative: the text beside it states the level. */
export function SiloGauge({ tank, height }: { tank: Tank; height: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path d={LEGS_PATH} stroke={colors.faint} strokeWidth={3} strokeLinecap="round" />
      <Path d={BODY_PATH} fill={colors.fill} />
      <Path d={buildContentPath(tank.remainingPct ?? 0)} fill={getContentColor(tank)} />
      <Path
        d={BODY_PATH}
        fill="none"
        stroke={colors.faint}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
