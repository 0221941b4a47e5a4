import type { ReactElement } from 'react';

import { useConfirmPayment } from '../../hooks/topups/useTopUps';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TopUpOrder } from '../../types/api';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { Button, ButtonRow, OFFLINE_REASON } from '../ui';

interface DecisionButtonsProps {
  order: TopUpOrder;
  size?: 'small' | 'medium';
  /** Opens the screen's `RejectionSheet`. */
  onReject: (order: TopUpOrder) => void;
}

/** The desk's actions on a submitted order. */
export function DecisionButtons({ order, size, onReject }: DecisionButtonsProps): ReactElement {
  const isOnline = useIsOnline();
  const runAction = useConfirmedAction();
  const confirmPayment = useConfirmPayment();
  const amount = formatMoney(order.amount, order.currency);

  const markPaid = (): Promise<void> =>
    runAction({
      confirmation: {
        title: `Mark ${amount} as paid?`,
        message: [
          order.companyName,
          order.plate,
          `Reference ${order.reference}`,
          '',
          `The truck gets ${formatCount(order.months, 'month')} of service. This can’t be undone.`,
        ].join('\n'),
        confirmLabel: 'Mark paid',
      },
      sendRequest: () => confirmPayment.mutateAsync(order.id),
      successMessage: `Service extended for ${order.plate}`,
    });

  return (
    <ButtonRow disabledReason={isOnline ? null : OFFLINE_REASON}>
      <Button
        label="Reject"
        aria-label={`Reject ${order.reference}`}
        variant="secondary"
        tone="red"
        size={size}
        isDisabled={!isOnline || confirmPayment.isPending}
        onPress={() => onReject(order)}
      />
      <Button
        label="Mark paid"
        aria-label={`Mark paid ${order.reference}`}
        size={size}
        isDisabled={!isOnline}
        isLoading={confirmPayment.isPending}
        onPress={() => void markPaid()}
      />
    </ButtonRow>
  );
}
