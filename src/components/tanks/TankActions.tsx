import { useState, type ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { Tank } from '../../types/api';
import { Button, ButtonRow, OFFLINE_REASON } from '../ui';
import { CalibrationSheet } from './CalibrationSheet';
import { RefillSheet } from './RefillSheet';

export function TankActions({ tank }: { tank: Tank }): ReactElement {
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'calibration' | 'refill' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasReading = tank.lastRawT !== null;
  const sensorReason = hasReading ? null : 'Calibration needs a sensor reading';
  return (
    <>
      <ButtonRow disabledReason={isOnline ? sensorReason : OFFLINE_REASON}>
        <Button
          label="Calibrate"
          variant="secondary"
          isDisabled={!isOnline || !hasReading}
          onPress={() => setOpenSheet('calibration')}
        />
        <Button
          label="Record refill"
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('refill')}
        />
      </ButtonRow>
      <CalibrationSheet tank={tank} isVisible={openSheet === 'calibration'} onClose={closeSheet} />
      <RefillSheet tank={tank} isVisible={openSheet === 'refill'} onClose={closeSheet} />
    </>
  );
}
