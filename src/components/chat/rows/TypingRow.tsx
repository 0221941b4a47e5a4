import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../../theme';
import { getFirstName } from '../../../utils/people/personName';
import { AppText } from '../../ui';

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, fadeStyle]} />;
}

export function TypingRow({ userName }: { userName: string }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.bubble}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
      <AppText variant="caption" color="muted" numberOfLines={1} style={styles.label}>
        {getFirstName(userName)} is typing
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 46,
    paddingRight: spacing.md,
    paddingTop: 6,
  },
  bubble: {
    flexDirection: 'row',
    gap: 5,
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: 5,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.faint },
  label: { flex: 1 },
});
