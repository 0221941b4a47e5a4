import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';

import { useRecordRefill } from '../../hooks/tanks/useTankHistory';
import type { Tank } from '../../types/api';
import { formatTonnes } from '../../utils/numberFormat';
import { createNumberSchema } from '../../utils/numberInput';
import { FormSheet, NumberField } from '../ui';

const refillSchema = object({
  addedT: createNumberSchema({
    requiredMessage: 'Enter the tonnes delivered',
    moreThan: 0,
    decimalPlaces: 3,
    unit: 't',
  }),
});

export interface TankSheetProps {
  tank: Tank;
  isVisible: boolean;
  onClose: () => void;
}

export function RefillSheet({ tank, isVisible, onClose }: TankSheetProps): ReactElement {
  const recordRefill = useRecordRefill(tank.id);
  // One id for each opening, so that a retry after a lost response records the refill once.
  const [refillId, setRefillId] = useState(() => randomUUID());
  return (
    <FormSheet
      isVisible={isVisible}
      title="Record refill"
      subtitle={`${tank.code} · ${tank.material}`}
      submitLabel="Save refill"
      initialValues={{ addedT: '' }}
      validationSchema={refillSchema}
      onSubmit={({ addedT }) => recordRefill({ id: refillId, addedT })}
      successMessage={({ addedT }) => `Refill of ${formatTonnes(addedT)} recorded`}
      onClose={() => {
        setRefillId(randomUUID());
        onClose();
      }}
    >
      <NumberField
        name="addedT"
        label="Amount added"
        suffix="t"
        autoFocus
        hint="From the delivery note. The level follows with the sensor’s next reading."
      />
    </FormSheet>
  );
}
