import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '../../../theme';
import { AppText } from './AppText';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  color?: 'primary' | 'badge';
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  color = 'primary',
  style,
}: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText variant="small" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
