import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = 'grey', icon, style }: StatusPillProps): ReactElement {
  // The outer row keeps the pill at its content width in a column, and centred in a row.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} color={tones[tone].text} />}
        <AppText
          variant="small"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
