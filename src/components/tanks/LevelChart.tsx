import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Tank, TankChart } from '../../types/api';
import { formatLocalDate, formatTime } from '../../utils/dateFormat';
import { formatTonnes } from '../../utils/numberFormat';
import { AppText, Card, EmptyState } from '../ui';
import { buildChartGeometry, findNearest, PLOT_HEIGHT } from './chartGeometry';
import { LevelPlot } from './LevelPlot';

/** A drag that starts sideways reads the chart; any other scrolls the screen. */
const DRAG_THRESHOLD = 8;

function describeChart({ points }: TankChart): string {
  const levelsT = points.map(({ remainingT }) => remainingT);
  return `Level chart. Lowest ${formatTonnes(Math.min(...levelsT))}, highest ${formatTonnes(Math.max(...levelsT))}.`;
}

/** "Wed 6, 10:30": short enough to share a line with the title on the narrowest phone. */
function formatPointTime(timeMs: number, timeZone: string): string {
  return `${formatLocalDate(timeMs, timeZone, 'EEE d')}, ${formatTime(timeMs, timeZone)}`;
}

export function LevelChart({ tank, chart }: { tank: Tank; chart: TankChart }): ReactElement {
  const timeZone = useTimeZone();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number>();
  const geometry = useMemo(
    () => buildChartGeometry(chart, tank.capacityT, width, timeZone),
    [chart, tank.capacityT, timeZone, width],
  );
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
          .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
          .onUpdate(({ x }) => setTouchX(x)),
        Gesture.Tap()
          .runOnJS(true)
          .onStart(({ x }) => setTouchX(x)),
      ),
    [],
  );
  const selectedPoint = touchX === undefined ? undefined : findNearest(geometry.points, touchX);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" weight="bold">
          Last 7 days
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {selectedPoint ? (
            <>
              <AppText variant="caption" weight="bold">
                {selectedPoint.remainingT.toFixed(1)} t
              </AppText>
              {` · ${formatPointTime(selectedPoint.timeMs, timeZone)}`}
            </>
          ) : (
            <>
              Tonnes
              {chart.points.length > 0 && chart.refills.length > 0 && (
                <>
                  <AppText variant="caption" tone="green">
                    {'\u2003●'}
                  </AppText>
                  {' Refill'}
                </>
              )}
            </>
          )}
        </AppText>
      </View>
      {chart.points.length === 0 ? (
        <EmptyState isCompact icon="analytics-outline" tone="grey" title="No readings this week" />
      ) : (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={describeChart(chart)}
            collapsable={false}
            style={styles.plot}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && (
              <LevelPlot
                tank={tank}
                geometry={geometry}
                width={width}
                selectedPoint={selectedPoint}
              />
            )}
          </View>
        </GestureDetector>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plot: { height: PLOT_HEIGHT },
});
