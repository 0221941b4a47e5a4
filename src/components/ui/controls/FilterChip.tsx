import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '../../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  count?: number;
  isSelected?: boolean;
  tone?: Tone;
  /** Shows a caret, for a chip that opens a list of options. */
  hasMenu?: boolean;
  'aria-label'?: string;
}

export function FilterChip({
  label,
  onPress,
  count,
  isSelected = false,
  tone,
  hasMenu,
  'aria-label': accessibleName,
}: FilterChipProps): ReactElement {
  const { text: toneColor, tint } = tones[tone ?? 'grey'];
  const selectedColor = tone ? toneColor : colors.primary;
  const color = isSelected ? colors.onPrimary : toneColor;
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Touchable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      aria-label={accessibleName ?? text}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? selectedColor : tint }]}>
        <AppText
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          style={[styles.label, { color }]}
        >
          {text}
        </AppText>
        {hasMenu && <Icon name="caret-down" size={11} color={color} />}
      </View>
    </Touchable>
  );
}

/** A scrolling row of chips. It brings the screen's side padding, so place it edge to edge. */
export function ChipRow({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: 220,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
});
