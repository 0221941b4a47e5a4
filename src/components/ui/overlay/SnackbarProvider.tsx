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
import type { ButtonAction } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tallest footer and the floating button. */
const BOTTOM_OFFSET = sizes.largeControl + spacing.xxl;

const appearances = {
  success: {
    icon: 'checkmark-circle',
    background: colors.text,
    iconColor: tones.green.tint,
    haptic: NotificationFeedbackType.Success,
  },
  error: {
    icon: 'alert-circle',
    background: colors.danger,
    iconColor: colors.onPrimary,
    haptic: NotificationFeedbackType.Error,
  },
} as const;

interface SnackbarMessage {
  kind: keyof typeof appearances;
  text: string;
  action?: ButtonAction;
}

interface Snackbar {
  showSuccess: (text: string, action?: ButtonAction) => void;
  showError: (text: string, action?: ButtonAction) => void;
}

const SnackbarContext = createContext<Snackbar | null>(null);
SnackbarContext.displayName = 'SnackbarContext';

function SnackbarView({
  kind,
  text,
  action,
  onDismiss,
}: SnackbarMessage & { onDismiss: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: durationsMs.overlay })), [progress]);
  const appearStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));
  const { icon, background, iconColor } = appearances[kind];
  return (
    <KeyboardStickyView
      style={[
        styles.container,
        action ? styles.interactive : styles.inert,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Animated.View style={appearStyle}>
        <View
          role={kind === 'error' ? 'alert' : 'status'}
          style={[styles.snackbar, { backgroundColor: background }]}
        >
          <Icon name={icon} color={iconColor} />
          <AppText variant="label" color="onPrimary" style={styles.text}>
            {text}
          </AppText>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            >
              <AppText variant="label" weight="bold" color="produced">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const snackbar = useMemo<Snackbar>(
    () => ({
      showSuccess: (text, action) => setMessage({ kind: 'success', text, action }),
      showError: (text, action) => setMessage({ kind: 'error', text, action }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return undefined;
    void notificationAsync(appearances[message.kind].haptic);
    AccessibilityInfo.announceForAccessibility(message.text);
    const isLong = message.kind === 'error' || message.action;
    const timer = setTimeout(() => setMessage(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={snackbar}>
      {children}
      {message && (
        <SnackbarView key={message.text} {...message} onDismiss={() => setMessage(null)} />
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): Snackbar {
  return useRequiredContext(SnackbarContext);
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.xl, right: spacing.xl, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    boxShadow: shadows.raised,
  },
  text: { flexShrink: 1, paddingVertical: 14 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
});
