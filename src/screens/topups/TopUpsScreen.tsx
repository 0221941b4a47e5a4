import { useState, type ReactElement } from 'react';

import { ExpiringVehicles } from '../../components/topups/ExpiringVehicles';
import { OrderCard } from '../../components/topups/OrderCard';
import { OrderStatusChips, type ListedStatus } from '../../components/topups/OrderStatusChips';
import { FilterChip, ListScaffold, SectionHeader } from '../../components/ui';
import { useHasPermission } from '../../context/session';
import { useTopUpCounts, useTopUpOrders } from '../../hooks/topups/useTopUps';
import type { ScreenProps } from '../../types/navigation';

export function TopUpsScreen({ navigation }: ScreenProps<'TopUps'>): ReactElement {
  const [status, setStatus] = useState<ListedStatus>();
  const canTopUp = useHasPermission('top_up');
  const query = useTopUpOrders({ status });
  const counts = useTopUpCounts().data;
  const totalCount = counts && counts.submitted + counts.applied + counts.rejected;
  const addAction = { label: 'New top-up', onPress: () => navigation.navigate('TopUpCreate') };

  return (
    <ListScaffold
      title="Top-up"
      subtitle="Extend your trucks’ service"
      filters={
        totalCount !== 0 && (
          <>
            <FilterChip
              label="All"
              count={totalCount}
              isSelected={status === undefined}
              onPress={() => setStatus(undefined)}
            />
            <OrderStatusChips counts={counts} status={status} onChange={setStatus} />
          </>
        )
      }
      isFiltered={status !== undefined}
      onClearFilters={() => setStatus(undefined)}
      query={query}
      listHeader={
        status === undefined && (
          <>
            {canTopUp && <ExpiringVehicles />}
            {query.data?.length !== 0 && <SectionHeader title="Orders" />}
          </>
        )
      }
      getItemKey={(order) => order.id}
      renderItem={(order) => <OrderCard order={order} titleField="plate" />}
      empty={{
        icon: 'wallet-outline',
        title: 'No top-ups yet',
        hint: 'A top-up adds months of service to a truck.',
      }}
      addAction={canTopUp ? addAction : undefined}
    />
  );
}
