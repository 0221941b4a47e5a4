import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

export const FLOATING_BUTTON_HEIGHT = 56;

export function FloatingActionButton({ label, icon = 'add', onPress }: ButtonAction): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
    >
      <Icon name={icon} size={22} color={colors.onPrimary} />
      <AppText variant="cardTitle" weight="bold" color="onPrimary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: FLOATING_BUTTON_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
