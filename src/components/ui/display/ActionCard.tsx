import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, tones, type Tone } from '../../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { TitleBlock } from './TitleBlock';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
}

export function ActionCard({
  icon,
  title,
  subtitle,
  tone = 'blue',
  onPress,
}: ActionCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.card, { borderLeftColor: tones[tone].text }]}>
      <IconCircle icon={icon} tone={tone} size={46} isSolid />
      <TitleBlock title={title} subtitle={subtitle} />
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
