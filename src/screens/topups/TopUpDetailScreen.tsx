import { useState, type ReactElement } from 'react';

import { DecisionButtons } from '../../components/topups/DecisionButtons';
import { OrderOverview } from '../../components/topups/OrderOverview';
import { OrderTimeline } from '../../components/topups/OrderTimeline';
import { PaymentCard } from '../../components/topups/PaymentCard';
import { RejectionSheet } from '../../components/topups/RejectionSheet';
import { Button, DetailScaffold, IconButton, Notice, SectionHeader } from '../../components/ui';
import { useHasPermission } from '../../context/session';
import { useTopUpOrder } from '../../hooks/topups/useTopUps';
import type { TopUpOrder } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function TopUpDetailScreen({ navigation, route }: ScreenProps<'TopUpDetail'>): ReactElement {
  const { orderId } = route.params;
  const isDesk = useHasPermission('desk');
  const canTopUp = useHasPermission('top_up');
  const query = useTopUpOrder(orderId);
  const [orderToReject, setOrderToReject] = useState<TopUpOrder>();
  const companyId = query.data?.companyId;

  const renderFooter = (order: TopUpOrder): ReactElement | null => {
    if (isDesk)
      return order.status === 'submitted' ? (
        <DecisionButtons order={order} onReject={setOrderToReject} />
      ) : null;
    return (
      <Button
        label="Ask the service desk"
        icon="chatbubble-ellipses-outline"
        variant="secondary"
        onPress={() =>
          navigation.navigate('ServiceChat', { reference: { type: 'topup', id: orderId } })
        }
      />
    );
  };

  return (
    <DetailScaffold
      title="Top-up order"
      subtitle={query.data?.reference}
      headerActions={
        isDesk && companyId ? (
          <IconButton
            icon="chatbubble-ellipses-outline"
            label="Open the customer’s chat"
            onPress={() => navigation.navigate('DeskConversation', { companyId })}
          />
        ) : null
      }
      query={query}
      renderFooter={renderFooter}
    >
      {(order) => (
        <>
          <OrderOverview order={order} hasCompanyName={isDesk} />
          {order.rejectionReason !== null && (
            <Notice
              tone="red"
              title="Why it was rejected"
              message={order.rejectionReason}
              action={
                canTopUp
                  ? {
                      label: 'Order again',
                      onPress: () =>
                        navigation.navigate('TopUpCreate', { vehicleId: order.vehicleId }),
                    }
                  : undefined
              }
            />
          )}
          {order.status === 'submitted' && !isDesk && (
            <>
              <SectionHeader title="How to pay" />
              <PaymentCard order={order} />
            </>
          )}
          <SectionHeader title="Progress" />
          <OrderTimeline order={order} />
          <RejectionSheet order={orderToReject} onClose={() => setOrderToReject(undefined)} />
        </>
      )}
    </DetailScaffold>
  );
}
