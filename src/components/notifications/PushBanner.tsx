import { impactAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, shadows, spacing } from '../../theme';
import type { PushMessage } from '../../types/push';
import { AppText, IconButton, IconCircle, Touchable } from '../ui';
import { notificationStyles } from './notificationStyles';

const VISIBLE_DURATION_MS = 6_000;

interface PushBannerProps {
  message: PushMessage;
  onOpen: () => void;
  onDismiss: () => void;
}

export function PushBanner({ message, onOpen, onDismiss }: PushBannerProps): ReactElement {
  const { title, body } = message;
  const { icon, tone } = notificationStyles[message.type];
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const appearStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * spacing.xxl }],
  }));
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.overlay }));
    void impactAsync();
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(() => dismiss(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [body, progress, title]);

  return (
    <Animated.View
      role="status"
      testID="push-banner"
      style={[styles.banner, { top: insets.top + spacing.sm }, appearStyle]}
    >
      <Touchable onPress={onOpen} style={styles.content}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="bodySmall" color="muted" numberOfLines={2}>
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="close" label="Dismiss notification" variant="muted" onPress={onDismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
