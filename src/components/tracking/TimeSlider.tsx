import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue, type GestureResponderEvent } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../theme';
import type { Activity, Timeline } from '../../utils/tracking/track';
import { AppText } from '../ui';

const THUMB_SIZE = 22;
/** The share of the timeline that a screen reader's swipe moves. */
const ADJUSTMENT_FRACTION = 0.05;

const activityStyles: Record<Activity, { label: string; color: string }> = {
  driving: { label: 'Driving', color: colors.primary },
  stopped: { label: 'Stopped', color: colors.produced },
  gap: { label: 'No signal', color: colors.border },
};

function getFraction({ startMs, endMs }: Timeline, timeMs: number): number {
  return endMs === startMs ? 1 : (timeMs - startMs) / (endMs - startMs);
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

const ActivityBar = memo(function ActivityBar({ timeline }: { timeline: Timeline }): ReactElement {
  return (
    <View style={styles.bar}>
      {timeline.periods.map(({ activity, startMs, endMs }) => (
        <View
          key={startMs}
          style={{
            width: toPercentage(getFraction(timeline, endMs) - getFraction(timeline, startMs)),
            backgroundColor: activityStyles[activity].color,
          }}
        />
      ))}
    </View>
  );
});

export function ActivityLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      {Object.values(activityStyles).map(({ label, color }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="small" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface TimeSliderProps {
  timeline: Timeline;
  timeMs: number;
  valueText: string;
  onSeek: (timeMs: number) => void;
}

/** A slider whose bar shows when the vehicle drove, stood, and sent nothing. */
export function TimeSlider({ timeline, timeMs, valueText, onSeek }: TimeSliderProps): ReactElement {
  const [width, setWidth] = useState(1);
  const leftEdgeX = useRef(0);
  const fraction = getFraction(timeline, timeMs);

  const seekFraction = (target: number): void =>
    onSeek(timeline.startMs + target * (timeline.endMs - timeline.startMs));
  const seekTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    seekFraction((nativeEvent.pageX - leftEdgeX.current) / width);

  return (
    <View
      accessible
      role="slider"
      aria-label="Replay time"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seekFraction(fraction + (actionName === 'increment' ? 1 : -1) * ADJUSTMENT_FRACTION)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // On Android, locationX is relative to whichever view is under the finger as it moves.
        leftEdgeX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        seekTouch(event);
      }}
      onResponderMove={seekTouch}
      style={styles.slider}
    >
      <ActivityBar timeline={timeline} />
      <View style={[styles.thumb, { left: toPercentage(fraction) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center', pointerEvents: 'box-only' },
  bar: {
    flexDirection: 'row',
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.deep,
    boxShadow: shadows.marker,
  },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
