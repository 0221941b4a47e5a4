import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, seriesGradients } from '../../theme';

const COLUMN_RADIUS = 6;
const ROW_RADIUS = 3;

interface BarProps {
  seriesIndex: number;
  direction: 'up' | 'right';
  width: number | `${number}%`;
  height: number;
}

export function Bar({ seriesIndex, direction, width, height }: BarProps): ReactElement {
  const gradientId = useId();
  const [baseColor, tipColor] = seriesGradients[seriesIndex] ?? seriesGradients[0];
  const isColumn = direction === 'up';
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={isColumn ? 1 : 0} x2={isColumn ? 0 : 1} y2={0}>
          <Stop offset={0} stopColor={baseColor} />
          <Stop offset={1} stopColor={tipColor} />
        </LinearGradient>
      </Defs>
      {!isColumn && <Rect width="100%" height={height} rx={ROW_RADIUS} fill={colors.background} />}
      {/* A column's lower corners lie outside the viewport, so that it sits flat on the axis. */}
      <Rect
        width={width}
        height={isColumn ? height + COLUMN_RADIUS : height}
        rx={isColumn ? COLUMN_RADIUS : ROW_RADIUS}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}
