import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../theme';
import { formatCount } from '../../utils/numberFormat';
import { Button, IconButton } from '../ui';

interface LatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function LatestButton({ unreadCount, onPress }: LatestButtonProps): ReactElement {
  return unreadCount > 0 ? (
    <Button
      icon="arrow-down"
      label={formatCount(unreadCount, 'new message')}
      size="small"
      onPress={onPress}
      style={[styles.floating, styles.pill]}
    />
  ) : (
    <IconButton
      icon="arrow-down"
      label="Go to the latest message"
      variant="raised"
      onPress={onPress}
      style={[styles.floating, styles.corner]}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', bottom: spacing.md },
  pill: { alignSelf: 'center', borderRadius: radii.pill, boxShadow: shadows.floating },
  corner: { right: spacing.md },
});
