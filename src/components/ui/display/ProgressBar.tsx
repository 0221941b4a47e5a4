import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii } from '../../../theme';

interface ProgressBarProps {
  label: string;
  value: number;
  /** The end of the lighter segment, measured from zero like `value`. */
  secondaryValue?: number;
  max?: number;
  height?: number;
}

function getPercent(value: number, max: number): number {
  return max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
}

function Segment({ percent, color }: { percent: number; color: string }): ReactElement {
  const width = useSharedValue(percent);
  // withTiming jumps to the end when the system asks for reduced motion.
  useEffect(
    () => width.set(withTiming(percent, { duration: durationsMs.progress })),
    [percent, width],
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return <Animated.View style={[styles.segment, { backgroundColor: color }, widthStyle]} />;
}

export function ProgressBar({
  label,
  value,
  secondaryValue,
  max = 1,
  height = 8,
}: ProgressBarProps): ReactElement {
  const percent = getPercent(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }]}
    >
      {secondaryValue !== undefined && (
        <Segment percent={getPercent(secondaryValue, max)} color={colors.produced} />
      )}
      <Segment percent={percent} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.fill },
  segment: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
