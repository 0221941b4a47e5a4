import { useState, type ReactElement } from 'react';

import { useLocationControls, useLocationState } from '../../hooks/driver/useLocationSharing';
import { useNow } from '../../hooks/useNow';
import { describeSharing, type Destination } from '../../utils/driver/locationStatus';
import { Notice, PermissionNotice, RowGroup, SwitchRow, useConfirm } from '../ui';
import { LocationExplanationSheet } from './LocationExplanationSheet';

const NOT_SHARED_TITLE = 'Location not shared';

export function LocationCard({ destination }: { destination?: Destination }): ReactElement | null {
  const { assignment, access, isEnabled, hasStartFailed, lastFix } = useLocationState();
  const { enableSharing, disableSharing } = useLocationControls();
  const confirm = useConfirm();
  const now = useNow(15_000);
  const [isExplaining, setIsExplaining] = useState(false);

  if (!assignment?.vehicle?.active) return null;
  if (!assignment.shouldReport) {
    return (
      <Notice
        tone="grey"
        icon="radio"
        message="This truck has a tracker, so your phone’s location isn’t used."
      />
    );
  }
  if (!access) return null;
  const { plate } = assignment.vehicle;

  if (access === 'denied') {
    return (
      <PermissionNotice
        title={NOT_SHARED_TITLE}
        message="Dispatch can’t see your truck, so mark Arrived and Returned yourself. Allow location for Drumway to share it."
      />
    );
  }
  if (isEnabled && (access === 'services_off' || hasStartFailed)) {
    return (
      <Notice
        tone="amber"
        title={NOT_SHARED_TITLE}
        message={
          access === 'services_off'
            ? 'Location is switched off on this phone. Switch it on in the phone’s settings.'
            : 'The phone couldn’t start location sharing.'
        }
        action={{ label: 'Retry', onPress: enableSharing }}
      />
    );
  }

  async function changeSharing(shouldShare: boolean): Promise<void> {
    if (shouldShare) {
      if (access === 'granted') enableSharing();
      else setIsExplaining(true);
      return;
    }
    const isConfirmed = await confirm({
      title: 'Stop sharing your location?',
      message: `After five minutes ${plate} shows as offline, and dispatch can’t give it a new trip.`,
      confirmLabel: 'Stop sharing',
    });
    if (isConfirmed) disableSharing();
  }

  const isSharing = isEnabled && access === 'granted';
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={isSharing ? 'navigate' : 'navigate-outline'}
          tone={isSharing ? 'green' : 'amber'}
          label={isSharing ? 'Sharing location' : NOT_SHARED_TITLE}
          description={
            isSharing ? describeSharing(lastFix, destination, now) : 'Turn on to show on the map'
          }
          value={isSharing}
          onChange={(shouldShare) => void changeSharing(shouldShare)}
        />
      </RowGroup>
      <LocationExplanationSheet
        isVisible={isExplaining}
        plate={plate}
        onAccept={enableSharing}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}
