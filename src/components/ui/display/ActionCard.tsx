import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, tones, type Tone } from '../../../theme';
import { Card } from './Card';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { TitleBlock } from './TitleBlock';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  badgeCount?: number;
  onPress: () => void;
}

export function ActionCard({
  icon,
  title,
  subtitle,
  tone = 'blue',
  badgeCount = 0,
  onPress,
}: ActionCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.card, { borderLeftColor: tones[tone].text }]}>
      <IconCircle icon={icon} tone={tone} size={46} isSolid />
      <TitleBlock title={title} subtitle={subtitle} />
      <CountBadge count={badgeCount} color="badge" />
      <Icon name="chevron-forward" color={colors.faint} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderLeftWidth: 4,
  },
});
