import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { CustomerSummary } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { preventLineBreaks } from '../../utils/textFormat';
import { getTimeZoneCity } from '../../utils/timeZone';
import { DetailRow, Figure, MenuRow, RowGroup } from '../ui';

export function CustomerSummaryCard({ summary }: { summary: CustomerSummary }): ReactElement {
  const navigation = useNavigation();
  const {
    id,
    name,
    timeZone,
    vehicleCount,
    offlineVehicleCount,
    expiredVehicleCount,
    submittedTopUpCount,
  } = summary;
  const now = useNow(15_000);
  return (
    <RowGroup>
      <View style={styles.figures}>
        <Figure
          label={vehicleCount === 1 ? 'Truck' : 'Trucks'}
          value={vehicleCount}
          style={styles.figure}
        />
        <Figure
          label="Offline"
          value={offlineVehicleCount}
          tone={offlineVehicleCount > 0 ? 'amber' : undefined}
          style={styles.figure}
        />
        <Figure
          label="Expired"
          value={expiredVehicleCount}
          tone={expiredVehicleCount > 0 ? 'red' : undefined}
          style={styles.figure}
        />
      </View>
      <DetailRow
        label="Their time"
        value={`${formatTime(now, timeZone)} · ${preventLineBreaks(getTimeZoneCity(timeZone))}`}
      />
      {submittedTopUpCount > 0 && (
        <MenuRow
          icon="wallet-outline"
          tone="amber"
          label={`${formatCount(submittedTopUpCount, 'top-up')} to confirm`}
          onPress={() => navigation.navigate('DeskTopUps', { company: { id, name } })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  figure: { flex: 1 },
});
