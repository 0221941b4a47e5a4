import type { ReactElement } from 'react';
import { object, string, type InferType } from 'yup';

import { useSaveTank } from '../../hooks/tanks/useTanks';
import type { Tank } from '../../types/api';
import { createNumberSchema, toNumberInput } from '../../utils/numberInput';
import { optionalTextSchema } from '../../utils/textInput';
import { ProjectField } from '../sites/ProjectField';
import { FormRow, FormScaffold, FormSection, NumberField, TextField, useConfirm } from '../ui';

const DEFAULT_ALARM_PCT = 15;

const tankSchema = object({
  code: string().trim().required('Enter the tank’s code'),
  projectId: string().required('Choose a project'),
  material: string().trim().required('Enter the material'),
  capacityT: createNumberSchema({
    requiredMessage: 'Enter the capacity',
    moreThan: 0,
    decimalPlaces: 1,
    unit: 't',
  }),
  lowAlarmPct: createNumberSchema({
    requiredMessage: 'Enter a percentage',
    min: 0,
    decimalPlaces: 0,
  }),
  sensorId: optionalTextSchema,
});

export function TankForm({ tank }: { tank?: Tank }): ReactElement {
  const saveTank = useSaveTank(tank);
  const confirm = useConfirm();

  async function submitTank(fields: InferType<typeof tankSchema>): Promise<Tank | false> {
    const { sensorId } = fields;
    const losesLevel = Boolean(tank?.lastReadingAt) && sensorId !== tank?.sensorId;
    const isConfirmed =
      !losesLevel ||
      (await confirm({
        title: sensorId ? 'Change the sensor?' : 'Remove the sensor?',
        message:
          'The current level and calibration belong to the old sensor and will be cleared. The history stays.',
        confirmLabel: sensorId ? 'Change' : 'Remove',
        isDestructive: true,
      }));
    return isConfirmed && saveTank(fields);
  }

  return (
    <FormScaffold
      title={tank ? 'Edit tank' : 'New tank'}
      subtitle={tank?.code}
      submitLabel="Save tank"
      successMessage={({ code }) => `Tank ${code} saved`}
      initialValues={{
        code: tank?.code ?? '',
        projectId: tank?.projectId ?? '',
        material: tank?.material ?? '',
        capacityT: toNumberInput(tank?.capacityT),
        lowAlarmPct: toNumberInput(tank?.lowAlarmPct ?? DEFAULT_ALARM_PCT),
        sensorId: tank?.sensorId ?? '',
      }}
      validationSchema={tankSchema}
      onSubmit={submitTank}
    >
      <FormSection title="Tank">
        <FormRow>
          <TextField
            name="code"
            label="Code"
            placeholder="e.g. MT-01"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField name="capacityT" label="Capacity" suffix="t" />
        </FormRow>
        <ProjectField name="projectId" />
        <TextField name="material" label="Material" placeholder="e.g. M10 masonry mortar" />
      </FormSection>
      <FormSection title="Sensor and alarm">
        <TextField
          name="sensorId"
          label="Sensor ID (optional)"
          hint="Exactly as the sensor sends it. You can add it later."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <NumberField
          name="lowAlarmPct"
          label="Alarm below"
          suffix="%"
          isInteger
          hint="People with the tank permission are notified when the level falls below this."
        />
      </FormSection>
    </FormScaffold>
  );
}
