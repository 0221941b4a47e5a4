import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { UNDO_DELAY_MS } from '../../hooks/driver/useStageQueue';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import type { TripStage } from '../../types/api';
import { tripStatusStyles } from '../../utils/trips/tripStatus';
import { AppText, Icon, Touchable } from '../ui';

interface UndoBarProps {
  stage: TripStage;
  onUndo: () => void;
}

/** Its lower edge shrinks as the time to undo runs out. */
export function UndoBar({ stage, onUndo }: UndoBarProps): ReactElement {
  const message = `Marked ${tripStatusStyles[stage].label.toLowerCase()}`;
  const remainingFraction = useSharedValue(1);
  const countdownStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  useEffect(() => {
    remainingFraction.set(withTiming(0, { duration: UNDO_DELAY_MS, easing: Easing.linear }));
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, remainingFraction]);

  return (
    <View role="status" style={styles.bar}>
      <Icon name="checkmark-circle" color={tones.green.tint} />
      <AppText variant="cardTitle" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
      <Touchable aria-label="Undo" onPress={onUndo} style={styles.undo}>
        <Icon name="arrow-undo" color={colors.produced} />
        <AppText variant="cardTitle" weight="bold" color="produced">
          Undo
        </AppText>
      </Touchable>
      <Animated.View style={[styles.countdown, countdownStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  undo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  countdown: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: spacing.xs,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
});
