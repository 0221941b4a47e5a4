import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPermission } from '../../context/session';
import { useTopUpOrders } from '../../hooks/topups/useTopUps';
import { Card, EmptyState, NextPageButton, SectionHeader, SectionPlaceholder } from '../ui';
import { OrderCard } from './OrderCard';

const ORDERS_PER_PAGE = 5;

export function VehicleTopUps({ vehicleId }: { vehicleId: string }): ReactElement {
  const query = useTopUpOrders({ vehicleId, limit: ORDERS_PER_PAGE });
  const navigation = useNavigation();
  const canTopUp = useHasPermission('top_up');
  const topUpAction = {
    label: 'New top-up',
    icon: 'add',
    onPress: () => navigation.navigate('TopUpCreate', { vehicleId }),
  } as const;
  return (
    <>
      <SectionHeader title="Top-up history" action={canTopUp ? topUpAction : undefined} />
      {query.data === undefined && <SectionPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            icon="wallet-outline"
            title="No top-ups yet"
            hint="Orders for this truck will be listed here."
          />
        </Card>
      )}
      {query.data?.map((order) => (
        <OrderCard key={order.id} order={order} titleField="months" />
      ))}
      <NextPageButton label="Show earlier top-ups" query={query} />
    </>
  );
}
