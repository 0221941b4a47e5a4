import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes } from '../../../theme';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

const variantStyles = {
  filled: { color: colors.text, backgroundColor: colors.fill },
  plain: { color: colors.text, backgroundColor: colors.transparent },
  muted: { color: colors.muted, backgroundColor: colors.transparent },
  primary: { color: colors.onPrimary, backgroundColor: colors.primary },
  inverse: { color: colors.onPrimary, backgroundColor: colors.onPrimaryFill },
  raised: { color: colors.text, backgroundColor: colors.surface, boxShadow: shadows.raised },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `inverse` is for the gradient header, and `raised` for a map. */
  variant?: keyof typeof variantStyles;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  size = sizes.touchTarget,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { color, ...surfaceStyle } =
    variantStyles[isDisabled && variant === 'primary' ? 'filled' : variant];
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, surfaceStyle, { width: size, height: size }, style]}
    >
      <Icon name={icon} size={size / 2} color={isDisabled ? colors.faint : color} />
      <CountBadge count={badgeCount} color="badge" style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: { position: 'absolute', top: -4, right: -4 },
});
