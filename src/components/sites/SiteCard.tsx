import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import type { MapMarker } from '../../types/map';
import { Card, Icon, IconCircle, TitleBlock } from '../ui';

interface SiteCardProps {
  /** The card has the name, icon and colour of the site's marker on the map. */
  marker: MapMarker;
  subtitle: string;
  onPress: () => void;
}

export function SiteCard({ marker, subtitle, onPress }: SiteCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconCircle icon={marker.icon} tone={marker.tone} />
      <TitleBlock title={marker.name} subtitle={subtitle} />
      <Icon name="chevron-forward" size={18} color={colors.faint} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
