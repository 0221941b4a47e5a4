import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { colors, fonts, tones } from '../../theme';
import type { Tank } from '../../types/api';
import { formatNumber } from '../../utils/numberFormat';
import { PLOT_HEIGHT, PLOT_MARGIN, type ChartGeometry, type PlotPoint } from './chartGeometry';

const LABEL_FONT = { fontFamily: fonts.regular, fontSize: 11 };
const ALARM_LABEL_HEIGHT = 15;

interface LevelPlotProps {
  tank: Tank;
  geometry: ChartGeometry;
  width: number;
  selectedPoint: PlotPoint | undefined;
}

function AlarmLine({ tank, geometry, width }: Omit<LevelPlotProps, 'selectedPoint'>): ReactElement {
  const y = geometry.getY((tank.capacityT * tank.lowAlarmPct) / 100);
  const hasRoomBelow = geometry.getY(0) - y >= ALARM_LABEL_HEIGHT;
  return (
    <>
      <Line
        x1={PLOT_MARGIN.left}
        x2={width}
        y1={y}
        y2={y}
        stroke={colors.danger}
        strokeDasharray="4 4"
      />
      <Text
        {...LABEL_FONT}
        x={(PLOT_MARGIN.left + width) / 2}
        y={hasRoomBelow ? y + 13 : y - 5}
        textAnchor="middle"
        fill={colors.danger}
      >
        {`Alarm at ${tank.lowAlarmPct}%`}
      </Text>
    </>
  );
}

export function LevelPlot({ tank, geometry, width, selectedPoint }: LevelPlotProps): ReactElement {
  const { getY, days, refillMarks } = geometry;
  const markedPoint = selectedPoint ?? geometry.points.at(-1);
  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
      {getY.ticks(3).map((tonnes) => (
        <Fragment key={tonnes}>
          <Line
            x1={PLOT_MARGIN.left}
            x2={width}
            y1={getY(tonnes)}
            y2={getY(tonnes)}
            stroke={colors.fill}
          />
          <Text {...LABEL_FONT} x={0} y={getY(tonnes) + 4} fill={colors.muted}>
            {formatNumber(tonnes)}
          </Text>
        </Fragment>
      ))}
      {days.map(({ date, label, x }) => (
        <Text
          key={date}
          {...LABEL_FONT}
          x={x}
          y={PLOT_HEIGHT - 4}
          textAnchor="middle"
          fill={colors.muted}
        >
          {label}
        </Text>
      ))}
      <Path d={geometry.areaPath} fill={colors.accent} fillOpacity={0.16} />
      {tank.lowAlarmPct > 0 && <AlarmLine tank={tank} geometry={geometry} width={width} />}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={geometry.gapPath} stroke={colors.faint} strokeWidth={1.5} strokeDasharray="1 4" />
        <Path d={geometry.linePath} stroke={colors.primary} strokeWidth={2.25} />
      </G>
      {selectedPoint && (
        <Line x1={selectedPoint.x} x2={selectedPoint.x} y1={0} y2={getY(0)} stroke={colors.muted} />
      )}
      <G stroke={colors.surface} strokeWidth={2}>
        {markedPoint && <Circle cx={markedPoint.x} cy={markedPoint.y} r={4.5} fill={colors.deep} />}
        {refillMarks.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={5.5} fill={tones.green.text} />
        ))}
      </G>
    </Svg>
  );
}
