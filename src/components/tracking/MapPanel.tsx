import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../../theme';
import { IconButton, type IconName } from '../ui';

/** The height by which the panel covers the map above it. */
export const PANEL_OVERLAP = radii.sheet;

/** A sheet under a map that leaves the map usable. */
export function MapPanel({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </View>
  );
}

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  bottomInset: number;
}

export function MapButton({ bottomInset, ...buttonProps }: MapButtonProps): ReactElement {
  return (
    <IconButton
      {...buttonProps}
      variant="raised"
      style={[styles.button, { bottom: bottomInset + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '65%',
    gap: spacing.md,
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  button: { position: 'absolute', right: spacing.lg },
});
