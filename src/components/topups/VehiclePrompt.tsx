import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui';

/** Fills the order form until a truck is chosen. */
export function VehiclePrompt({ hasVehicles }: { hasVehicles: boolean }): ReactElement {
  const navigation = useNavigation();
  return hasVehicles ? (
    <EmptyState
      isCompact
      icon="wallet-outline"
      title="Which truck is it for?"
      hint="Choose one to see its packages."
    />
  ) : (
    <EmptyState
      isCompact
      icon="mixer-truck"
      title="No truck to top up"
      hint="A new truck comes with 30 days of service."
      action={{
        label: 'New truck',
        icon: 'add',
        onPress: () => navigation.navigate('VehicleEdit'),
      }}
    />
  );
}
