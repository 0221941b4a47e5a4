import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPermission } from '../../context/session';
import { useTopUpOrders } from '../../hooks/topups/useTopUps';
import { Notice, type ButtonAction } from '../ui';

/** Leads to the truck's unpaid order if it has one, and otherwise to a new order. */
export function ExpiredServiceNotice({ vehicleId }: { vehicleId: string }): ReactElement {
  const navigation = useNavigation();
  const canTopUp = useHasPermission('top_up');
  const orderId = useTopUpOrders({ vehicleId, status: 'submitted' }).data?.[0]?.id;

  function getRemedy(): { message: string; action?: ButtonAction } {
    if (orderId) {
      return {
        message: 'No new trips until its top-up is paid.',
        action: {
          label: 'View the order',
          onPress: () => navigation.navigate('TopUpDetail', { orderId }),
        },
      };
    }
    if (!canTopUp)
      return { message: 'This truck can’t take new trips. Ask a manager to top it up.' };
    return {
      message: 'This truck can’t take new trips.',
      action: { label: 'Top up', onPress: () => navigation.navigate('TopUpCreate', { vehicleId }) },
    };
  }

  return <Notice tone="red" icon="time" title="Service expired" {...getRemedy()} />;
}
