import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { formatVolume } from '../../utils/numberFormat';
import { AppText, Card, Touchable, type ButtonAction } from '../ui';

interface VehicleCardFrameProps {
  plate: string;
  volumeM3: number;
  /** The driver or the project. */
  caption: string;
  isSelected: boolean;
  isMuted: boolean;
  pressProps: Pick<
    ComponentProps<typeof Touchable>,
    'onPress' | 'role' | 'aria-checked' | 'disabled'
  >;
  /** Buttons under the pressable area. Falsy entries are skipped. */
  actions: (ButtonAction | false | null)[];
  children: ReactNode;
}

export function VehicleCardFrame({
  plate,
  volumeM3,
  caption,
  isSelected,
  isMuted,
  pressProps,
  actions,
  children,
}: VehicleCardFrameProps): ReactElement {
  return (
    <Card isSelected={isSelected} isFlat={isMuted} style={[styles.card, isMuted && styles.muted]}>
      <Touchable {...pressProps} style={styles.body}>
        <View>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" weight="bold" color={isMuted ? 'muted' : 'text'}>
              {plate}
            </AppText>
            <AppText variant="small" color="muted">
              {formatVolume(volumeM3)}
            </AppText>
          </View>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
        {children}
      </Touchable>
      {actions.map(
        (action) =>
          action && (
            <Touchable
              key={action.label}
              aria-label={`${action.label}, ${plate}`}
              onPress={() => action.onPress()}
              hitSlop={{ left: spacing.md, right: spacing.md }}
              style={styles.action}
            >
              <AppText variant="caption" weight="semibold" tone="blue">
                {action.label}
              </AppText>
            </Touchable>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  muted: { backgroundColor: colors.field },
  body: { gap: 6, padding: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
