import { useState, type ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { Trip } from '../../types/api';
import { ActionMenu, OFFLINE_REASON } from '../ui';
import { CancelTripSheet } from './CancelTripSheet';
import { ChangeLoadSheet } from './ChangeLoadSheet';

export function TripActionMenu({ trip }: { trip: Trip }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'load' | 'cancel'>();
  const disabledReason = useIsOnline() ? undefined : OFFLINE_REASON;
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ActionMenu
        title={trip.vehicle.plate}
        subtitle={trip.site.name}
        actions={[
          trip.canCancel && {
            label: 'Change load',
            icon: 'create-outline',
            disabledReason: trip.canChangeLoad ? disabledReason : 'The truck is already loaded.',
            onPress: () => setOpenSheet('load'),
          },
          trip.canCancel && {
            label: 'Cancel trip',
            icon: 'close-circle-outline',
            isDestructive: true,
            disabledReason,
            onPress: () => setOpenSheet('cancel'),
          },
        ]}
      />
      <ChangeLoadSheet trip={trip} isVisible={openSheet === 'load'} onClose={closeSheet} />
      <CancelTripSheet trip={trip} isVisible={openSheet === 'cancel'} onClose={closeSheet} />
    </>
  );
}
