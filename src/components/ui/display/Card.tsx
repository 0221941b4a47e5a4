import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  /** When defined, a pressable card is announced as a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Drops the shadow, for a card on a white surface. */
  isFlat?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  isSelected,
  isDisabled,
  isFlat,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    isFlat ? styles.flat : styles.raised,
    isSelected && styles.selected,
    isDisabled && styles.disabled,
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  raised: { borderColor: colors.fill, boxShadow: shadows.card },
  flat: { borderColor: colors.border },
  // The inset shadow thickens the border without moving the content.
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.selected,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  disabled: { backgroundColor: colors.fill, boxShadow: [] },
});
