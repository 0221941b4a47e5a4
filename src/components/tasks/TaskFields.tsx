import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useGrades } from '../../hooks/tasks/useTasks';
import type { Task } from '../../types/api';
import { OTHER_GRADE, type TaskFormValues } from '../../utils/tasks/taskForm';
import { PlantField } from '../sites/PlantField';
import { ProjectField } from '../sites/ProjectField';
import {
  DateTimeField,
  FormRow,
  FormSection,
  NumberField,
  PickerField,
  SwitchField,
  TextField,
} from '../ui';

export function TaskFields({ task }: { task?: Task }): ReactElement {
  const { values } = useFormikContext<TaskFormValues>();
  const knownGrades = useGrades().data ?? [];
  // The cached list can be older than the task.
  const grades =
    task && !knownGrades.includes(task.grade) ? [task.grade, ...knownGrades] : knownGrades;
  const gradeOptions = [
    ...grades.map((grade) => ({ value: grade, label: grade })),
    { value: OTHER_GRADE, label: 'Other' },
  ];
  const mixDisabledReason = task && !task.canEditMix ? 'Fixed after loading.' : undefined;
  return (
    <>
      <FormSection title="Where and when">
        <ProjectField name="projectId" disabledReason={mixDisabledReason} />
        <TextField name="pourPart" label="Pour part (optional)" placeholder="e.g. Level 4 slab" />
        <DateTimeField name="requiredAt" label="Required time" />
        <PlantField name="plantId" disabledReason={mixDisabledReason} />
      </FormSection>
      <FormSection title="Concrete">
        <NumberField name="orderedM3" label="Ordered volume" suffix="m³" />
        <FormRow>
          <PickerField
            name="grade"
            label="Grade"
            options={gradeOptions}
            disabledReason={mixDisabledReason}
          />
          <NumberField name="slumpMm" label="Slump" suffix="mm" isInteger />
        </FormRow>
        {values.grade === OTHER_GRADE && (
          <TextField
            name="otherGrade"
            label="Other grade"
            placeholder="e.g. C30/37"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </FormSection>
      <FormSection title="Delivery">
        <SwitchField name="pump" label="Pump needed" />
        <NumberField
          name="loadIntervalMinutes"
          label="Truck spacing (optional)"
          hint="The board then shows when the next load is due."
          suffix="min"
          isInteger
        />
      </FormSection>
    </>
  );
}
