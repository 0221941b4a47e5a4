import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';

import { useConfirmPayment, useRejectTopUp } from '../../hooks/topups/useTopUps';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TopUpOrder } from '../../types/api';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { Button, ButtonRow, FormSheet, OFFLINE_REASON, TextField } from '../ui';

const rejectionSchema = object({
  reason: string().trim().required('Say why the order is rejected'),
});

interface DecisionButtonsProps {
  order: TopUpOrder;
  size?: 'small' | 'medium';
}

/** The desk's actions on a submitted order. */
export function DecisionButtons({ order, size }: DecisionButtonsProps): ReactElement {
  const isOnline = useIsOnline();
  const runAction = useConfirmedAction();
  const confirmPayment = useConfirmPayment();
  const rejectOrder = useRejectTopUp(order.id);
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);
  const amount = formatMoney(order.amount, order.currency);

  const markPaid = (): Promise<void> =>
    runAction({
      confirmation: {
        title: `Mark ${amount} as paid?`,
        message: [
          order.companyName,
          `${order.plate} · ${order.reference}`,
          '',
          `The truck gets ${formatCount(order.months, 'month')} of service. This can’t be undone.`,
        ].join('\n'),
        confirmLabel: 'Mark paid',
      },
      sendRequest: () => confirmPayment.mutateAsync(order.id),
      successMessage: `Service extended for ${order.plate}`,
    });

  return (
    <>
      <ButtonRow disabledReason={isOnline ? null : OFFLINE_REASON}>
        <Button
          label="Reject"
          aria-label={`Reject ${order.reference}`}
          variant="secondary"
          tone="red"
          size={size}
          isDisabled={!isOnline || confirmPayment.isPending}
          onPress={() => setIsRejectSheetOpen(true)}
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
      <FormSheet
        isVisible={isRejectSheetOpen}
        title="Reject order"
        subtitle={`${order.companyName} · ${order.plate} · ${amount}`}
        initialValues={{ reason: '' }}
        validationSchema={rejectionSchema}
        submitLabel="Reject order"
        isDestructive
        successMessage="Order rejected"
        onSubmit={({ reason }) => rejectOrder.mutateAsync(reason)}
        onClose={() => setIsRejectSheetOpen(false)}
      >
        <TextField
          name="reason"
          label="Reason"
          hint="The customer reads this in the order and in the chat."
          multiline
          autoFocus
        />
      </FormSheet>
    </>
  );
}
