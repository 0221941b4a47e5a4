import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { useRejectTopUp } from '../../hooks/topups/useTopUps';
import type { TopUpOrder } from '../../types/api';
import { formatMoney } from '../../utils/numberFormat';
import { FormPanel, Overlay, TextField } from '../ui';

const rejectionSchema = object({
  reason: string().trim().required('Say why the order is rejected'),
});

function RejectionPanel({
  order,
  onClose,
}: {
  order: TopUpOrder;
  onClose: () => void;
}): ReactElement {
  const { mutateAsync: rejectOrder } = useRejectTopUp(order.id);
  return (
    <FormPanel
      title="Reject order"
      subtitle={`${order.companyName}\n${order.plate} · ${formatMoney(order.amount, order.currency)}`}
      initialValues={{ reason: '' }}
      validationSchema={rejectionSchema}
      submitLabel="Reject order"
      isDestructive
      successMessage="Order rejected"
      onSubmit={({ reason }) => rejectOrder(reason)}
      onClose={onClose}
    >
      <TextField
        name="reason"
        label="Reason"
        hint="The customer reads this in the order and in the chat."
        multiline
        autoFocus
      />
    </FormPanel>
  );
}

interface RejectionSheetProps {
  /** Undefined closes the sheet. */
  order: TopUpOrder | undefined;
  onClose: () => void;
}

/** The screen owns it, because a refetch can remove the order's row while the reason is typed. */
export function RejectionSheet({ order, onClose }: RejectionSheetProps): ReactElement {
  return (
    <Overlay isVisible={order !== undefined}>
      {order && <RejectionPanel order={order} onClose={onClose} />}
    </Overlay>
  );
}
