import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useAllPlants } from '../../hooks/sites/usePlants';
import { QuerySelectField, type RecordFieldProps } from '../ui';

/** Holds a plant's id. A company's only plant is selected from the start. */
export function PlantField({ label = 'Plant', ...fieldProps }: RecordFieldProps): ReactElement {
  const query = useAllPlants();
  const form = useFormikContext<Record<string, unknown>>();
  const plants = query.data ?? [];
  const onlyPlantId = plants.length === 1 ? plants[0]?.id : undefined;

  const selectByDefault = useEffectEvent((plantId: string) => {
    if (form.values[fieldProps.name]) return;
    // A default is not an edit, so leaving the form must not ask about discarding it.
    // A reset would also hide the errors of a submit that came before the plants.
    if (form.dirty || form.submitCount > 0) void form.setFieldValue(fieldProps.name, plantId);
    else form.resetForm({ values: { ...form.values, [fieldProps.name]: plantId } });
  });
  useEffect(() => {
    if (onlyPlantId) selectByDefault(onlyPlantId);
  }, [onlyPlantId]);

  return (
    <QuerySelectField
      {...fieldProps}
      label={label}
      query={query}
      options={plants.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
