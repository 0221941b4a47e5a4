import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../../theme';
import { Button, type ButtonAction } from '../controls/Button';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: ButtonAction;
  /** Smaller, for a section of a screen or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  isCompact,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !isCompact && styles.full]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 56 : 96} />
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'cardTitle' : 'title'} align="center">
          {title}
        </AppText>
        {hint ? (
          <AppText variant={isCompact ? 'bodySmall' : 'body'} color="muted" align="center">
            {hint}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button
          {...action}
          size={isCompact ? 'small' : 'medium'}
          variant={isCompact ? 'secondary' : 'primary'}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  // The screen's own padding applies at the sides.
  full: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: 0, paddingBottom: spacing.xxl },
  action: { minWidth: 160 },
  text: { gap: 6, maxWidth: 350 },
});
