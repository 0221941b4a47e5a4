import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../../context/useRequiredContext';
import { colors, durationsMs, radii, shadows, sizes, spacing, tones } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

/** Clears the tallest footer and the floating button. */
const BOTTOM_OFFSET = sizes.largeControl + spacing.xxl;

const appearances = {
  success: {
    icon: 'checkmark-circle',
    background: colors.text,
    iconColor: tones.green.tint,
    haptic: NotificationFeedbackType.Success,
    durationMs: 3_000,
  },
  error: {
    icon: 'alert-circle',
    background: colors.danger,
    iconColor: colors.onPrimary,
    haptic: NotificationFeedbackType.Error,
    durationMs: 6_000,
  },
} as const;

interface SnackbarMessage {
  kind: keyof typeof appearances;
  text: string;
}

interface Snackbar {
  showSuccess: (text: string) => void;
  showError: (text: string) => void;
}

const SnackbarContext = createContext<Snackbar | null>(null);
SnackbarContext.displayName = 'SnackbarContext';

function SnackbarView({ kind, text }: SnackbarMessage): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: durationsMs.overlay })), [progress]);
  const appearStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));
  const { icon, background, iconColor } = appearances[kind];
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View style={appearStyle}>
        <View
          role={kind === 'error' ? 'alert' : 'status'}
          style={[styles.snackbar, { backgroundColor: background }]}
        >
          <Icon name={icon} color={iconColor} />
          <AppText variant="label" color="onPrimary" style={styles.text}>
            {text}
          </AppText>
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

interface SnackbarProviderProps {
  /** An overlay that opens dismisses a confirmation, which would cover its content. */
  overlayCount: number;
  children: ReactNode;
}

export function SnackbarProvider({ overlayCount, children }: SnackbarProviderProps): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [previousOverlayCount, setPreviousOverlayCount] = useState(overlayCount);
  if (overlayCount !== previousOverlayCount) {
    setPreviousOverlayCount(overlayCount);
    if (overlayCount > previousOverlayCount && message?.kind === 'success') setMessage(null);
  }
  const snackbar = useMemo<Snackbar>(
    () => ({
      showSuccess: (text) => setMessage({ kind: 'success', text }),
      showError: (text) => setMessage({ kind: 'error', text }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return undefined;
    void notificationAsync(appearances[message.kind].haptic);
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), appearances[message.kind].durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={snackbar}>
      {children}
      {message && <SnackbarView key={message.text} {...message} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): Snackbar {
  return useRequiredContext(SnackbarContext);
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    boxShadow: shadows.raised,
  },
  text: { flexShrink: 1, paddingVertical: 14 },
});
