import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const sizeMetrics = {
  small: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    textVariant: 'label',
    iconSize: 16,
  },
  medium: {
    minHeight: sizes.control,
    borderRadius: radii.button,
    textVariant: 'cardTitle',
    iconSize: 20,
  },
  large: { minHeight: sizes.largeControl, borderRadius: 20, textVariant: 'title', iconSize: 26 },
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: keyof typeof sizeMetrics;
  /** Colours a `secondary` or `text` button. */
  tone?: Tone;
  /** For a `text` button that would otherwise read as part of the text around it. */
  isUnderlined?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string | null;
  /** Replaces `label` as the accessible name. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
  isDisabled: boolean,
): { background: string; foreground: string } {
  if (variant === 'text')
    return {
      background: colors.transparent,
      foreground: isDisabled ? colors.faint : tones[tone].text,
    };
  if (isDisabled) return { background: colors.border, foreground: colors.muted };
  if (variant === 'secondary')
    return { background: tones[tone].tint, foreground: tones[tone].text };
  return { background: colors[variant], foreground: colors.onPrimary };
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  tone = 'blue',
  isUnderlined,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { background, foreground } = getButtonColors(variant, tone, isUnavailable && !isLoading);
  const { minHeight, borderRadius, textVariant, iconSize } = sizeMetrics[size];
  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={accessibleName}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          variant === 'text' && styles.textButton,
          { minHeight, borderRadius, backgroundColor: background },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={foreground} />
        ) : (
          icon && <Icon name={icon} size={iconSize} color={foreground} />
        )}
        <AppText
          variant={textVariant}
          weight="bold"
          align="center"
          style={[styles.label, isUnderlined && styles.underlined, { color: foreground }]}
        >
          {label}
        </AppText>
      </Touchable>
      {disabledReason ? (
        <AppText variant="caption" color="muted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  textButton: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
