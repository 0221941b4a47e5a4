import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useLiveAnnouncement } from '../display/useLiveAnnouncement';

/** The frames that show an error, so that the form can scroll to the first one. */
export const InvalidFramesContext = createContext<Set<View> | null>(null);

export interface FrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above an input, and the hint or error under it. */
export function InputFrame({
  label,
  hint,
  error,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const invalidFrames = use(InvalidFramesContext);
  const frameRef = useRef<View>(null);
  useLiveAnnouncement(error && `${label}: ${error}`);
  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) return undefined;
    invalidFrames?.add(frame);
    return () => void invalidFrames?.delete(frame);
  }, [error, invalidFrames]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={16} color={colors.danger} />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  errorText: { flex: 1 },
});

export const inputBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.fill },
  trailingButton: { marginRight: -10 },
});
