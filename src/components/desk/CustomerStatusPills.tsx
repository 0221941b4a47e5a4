import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import type { CustomerSummary } from '../../types/api';
import { formatCount } from '../../utils/numberFormat';
import { StatusPill, Touchable } from '../ui';

/** Sums up a company in one scrolling row, with what needs the desk first. */
export function CustomerStatusPills({ summary }: { summary: CustomerSummary }): ReactElement {
  const navigation = useNavigation();
  const { id, name, vehicleCount, offlineVehicleCount, expiredVehicleCount, submittedTopUpCount } =
    summary;
  const offlineText = offlineVehicleCount > 0 ? ` · ${offlineVehicleCount} offline` : '';
  const topUpText = formatCount(submittedTopUpCount, 'top-up');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {submittedTopUpCount > 0 && (
        <Touchable
          aria-label={`${topUpText} to confirm`}
          onPress={() => navigation.navigate('DeskTopUps', { company: { id, name } })}
          style={styles.target}
        >
          <StatusPill label={`${topUpText} ›`} tone="amber" />
        </Touchable>
      )}
      <Touchable
        accessibilityHint="Opens the customer’s details"
        onPress={() => navigation.navigate('CustomerDetail', { companyId: id })}
        style={styles.target}
      >
        {expiredVehicleCount > 0 && (
          <StatusPill label={`${expiredVehicleCount} expired`} tone="red" />
        )}
        <StatusPill label={formatCount(vehicleCount, 'truck') + offlineText} />
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingLeft: spacing.md },
  target: { flexDirection: 'row', gap: spacing.xs, minHeight: sizes.touchTarget },
});
