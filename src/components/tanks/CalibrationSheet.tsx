import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { useServices } from '../../context/services';
import { useCalibrateTank } from '../../hooks/tanks/useTankHistory';
import { colors, spacing } from '../../theme';
import type { Tank, TankCalibration } from '../../types/api';
import { formatAge } from '../../utils/dateFormat';
import { formatTonnes } from '../../utils/numberFormat';
import { createNumberSchema, parseNumberInput } from '../../utils/numberInput';
import { formatSignedTonnes, getLevelPct } from '../../utils/tanks/tankFormat';
import { AppText, Card, FormSheet, Icon, NumberField, useConfirm } from '../ui';
import type { TankSheetProps } from './RefillSheet';

const calibrationSchema = object({
  actualT: createNumberSchema({
    requiredMessage: 'Enter the tonnes you measured',
    min: 0,
    decimalPlaces: 3,
    unit: 't',
  }),
});

/** Explains why the last reading may not describe what is in the tank now. */
function getReadingWarning(tank: Tank, now: Date): string | null {
  if (tank.isAwaitingSensor) return 'The sensor hasn’t reported since the last refill.';
  if (tank.isReadingStale && tank.lastReadingAt)
    return `The sensor last reported ${formatAge(tank.lastReadingAt, now)}.`;
  return null;
}

function LevelPreview({ label, tank }: { label: string; tank: Tank }): ReactElement {
  const { remainingT, remainingPct, offsetT } = tank;
  return (
    <View accessible style={styles.level}>
      <AppText variant="small" color="muted">
        {label}
      </AppText>
      <AppText variant="section">
        {remainingT === null ? '–' : `${formatTonnes(remainingT)} · ${remainingPct}%`}
      </AppText>
      <AppText variant="small" color="muted">
        {remainingT === null ? 'Enter an amount' : `Offset ${formatSignedTonnes(offsetT)}`}
      </AppText>
    </View>
  );
}

function previewCalibration(tank: Tank, actualT: number | null): Tank {
  if (actualT === null || actualT < 0 || actualT > tank.capacityT)
    return { ...tank, remainingT: null };
  return {
    ...tank,
    remainingT: actualT,
    remainingPct: getLevelPct(actualT, tank.capacityT),
    offsetT: actualT - (tank.lastRawT ?? 0),
  };
}

export function CalibrationSheet({ tank, isVisible, onClose }: TankSheetProps): ReactElement {
  const calibrateTank = useCalibrateTank(tank.id);
  const confirm = useConfirm();
  const { clock } = useServices();

  async function submitCalibration({
    actualT,
  }: {
    actualT: number;
  }): Promise<TankCalibration | false> {
    const warning = getReadingWarning(tank, clock.getNow());
    const isConfirmed =
      warning === null ||
      (await confirm({
        title: 'Calibrate with an old reading?',
        message: `${warning} If the level has changed since, every later level will be off by that amount.`,
        confirmLabel: 'Calibrate',
      }));
    return isConfirmed && calibrateTank(actualT);
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title="Calibrate"
      subtitle={`${tank.code} · the sensor reads ${formatTonnes(tank.lastRawT ?? 0)}`}
      submitLabel="Save calibration"
      initialValues={{ actualT: '' }}
      validationSchema={calibrationSchema}
      onSubmit={submitCalibration}
      successMessage={({ actualT }) => `Level set to ${formatTonnes(actualT)}`}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <NumberField
            name="actualT"
            label="Measured amount"
            suffix="t"
            autoFocus
            hint={`In the tank now, from 0 to ${formatTonnes(tank.capacityT)}.`}
          />
          <Card isFlat style={styles.preview}>
            <LevelPreview label="Now" tank={tank} />
            <Icon name="arrow-forward" color={colors.faint} />
            <LevelPreview
              label="After"
              tank={previewCalibration(tank, parseNumberInput(values.actualT))}
            />
          </Card>
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.field,
  },
  level: { flex: 1, alignSelf: 'flex-start' },
});
