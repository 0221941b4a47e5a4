import { useState, type ReactElement } from 'react';

import { DecisionButtons } from '../../components/topups/DecisionButtons';
import { OrderCard } from '../../components/topups/OrderCard';
import { OrderStatusChips, type ListedStatus } from '../../components/topups/OrderStatusChips';
import { RejectionSheet } from '../../components/topups/RejectionSheet';
import { IconButton, ListScaffold } from '../../components/ui';
import { usePricing } from '../../hooks/topups/usePricing';
import { useTopUpCounts, useTopUpOrders } from '../../hooks/topups/useTopUps';
import { useSearch } from '../../hooks/useSearch';
import type { TopUpOrder } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const emptyStates = {
  submitted: {
    icon: 'checkmark-done',
    title: 'No payments to confirm',
    hint: 'You’re notified when a customer orders a top-up.',
  },
  applied: {
    icon: 'wallet-outline',
    title: 'No applied orders',
    hint: 'Orders that you mark paid are kept here.',
  },
  rejected: {
    icon: 'wallet-outline',
    title: 'No rejected orders',
    hint: 'Orders that you reject are kept here.',
  },
} as const;

export function DeskTopUpsScreen({ navigation, route }: ScreenProps<'DeskTopUps'>): ReactElement {
  const [status, setStatus] = useState<ListedStatus>('submitted');
  const [orderToReject, setOrderToReject] = useState<TopUpOrder>();
  const { search, term } = useSearch('Reference, customer or plate');
  const company = route.params?.company;
  const filter = { companyId: company?.id, search: term };
  const query = useTopUpOrders({ ...filter, status });
  const counts = useTopUpCounts(filter).data;
  const hasDefaultPrice = usePricing().data?.pricing.defaultPackagePrice !== null;
  // An applied order shows that this desk prices each customer separately.
  const isPriceMissing = !hasDefaultPrice && counts?.applied === 0;
  const openPrices = (): void => navigation.navigate('Prices');
  const missingPriceState = {
    ...emptyStates.submitted,
    hint: 'Customers can order once you set a default price, or one of their own.',
    action: { label: 'Set prices', onPress: openPrices },
  };

  return (
    <ListScaffold
      title="Top-ups"
      subtitle={company?.name ?? (status === 'submitted' ? 'Oldest first' : 'Newest first')}
      headerActions={<IconButton icon="pricetag-outline" label="Prices" onPress={openPrices} />}
      search={search}
      filters={<OrderStatusChips counts={counts} status={status} onChange={setStatus} />}
      query={query}
      getItemKey={(order) => order.id}
      renderItem={(order) => (
        <OrderCard
          order={order}
          titleField="companyName"
          actions={
            // The key stops a recycled row from showing another order's payment progress.
            order.status === 'submitted' && (
              <DecisionButtons
                key={order.id}
                order={order}
                size="small"
                onReject={setOrderToReject}
              />
            )
          }
        />
      )}
      empty={isPriceMissing && status === 'submitted' ? missingPriceState : emptyStates[status]}
    >
      <RejectionSheet order={orderToReject} onClose={() => setOrderToReject(undefined)} />
    </ListScaffold>
  );
}
