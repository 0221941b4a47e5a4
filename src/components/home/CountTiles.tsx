import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import type { HomeSummary } from '../../types/api';
import { AppText, Card, IconCircle, type IconName } from '../ui';

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function CountTile({ label, count, icon, tone, onPress }: CountTileProps): ReactElement {
  return (
    <Card label={`${label}: ${count}`} onPress={onPress} style={styles.tile}>
      <IconCircle icon={icon} tone={tone} size={36} />
      <View>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {count}
        </AppText>
        <AppText variant="small" color="muted">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function CountTiles({ summary }: { summary: HomeSummary }): ReactElement {
  const navigation = useNavigation();
  const hasTrips = summary.vehicleCounts.onTrip > 0;
  const hasAlarms = summary.tankAlarmCount > 0;
  return (
    <View style={styles.row}>
      <CountTile
        label="Trucks on trip"
        count={summary.vehicleCounts.onTrip}
        icon="mixer-truck"
        tone="blue"
        onPress={() => navigation.navigate('Vehicles', hasTrips ? { group: 'on_trip' } : undefined)}
      />
      <CountTile
        label="Tank alarms"
        count={summary.tankAlarmCount}
        icon="silo"
        tone={hasAlarms ? 'red' : 'green'}
        onPress={() => navigation.navigate('Tanks', hasAlarms ? { group: 'alarm' } : undefined)}
      />
      <CountTile
        label="New replies"
        count={summary.unreadReplyCount}
        icon="chatbubbles"
        tone="violet"
        onPress={() => navigation.navigate('ServiceChat')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md, paddingRight: spacing.sm },
});
