import { boolean, object, string, type InferType } from 'yup';

import type { NewTaskInput, Task } from '../../types/api';
import { createNumberSchema, createOptionalNumberSchema, toNumberInput } from '../numberInput';

/** Lower case, so that it cannot equal a grade: the server stores those in upper case. */
export const OTHER_GRADE = 'other';

const DEFAULT_SLUMP_MM = 120;
const HALF_HOUR_MS = 30 * 60_000;

export const taskFormSchema = object({
  projectId: string().required('Choose a project'),
  requiredAt: string().required('Choose a time'),
  plantId: string().required('Choose a plant'),
  grade: string().required('Choose a grade'),
  otherGrade: string()
    .trim()
    .default('')
    .when('grade', { is: OTHER_GRADE, then: (schema) => schema.required('Enter the grade') }),
  orderedM3: createNumberSchema({
    requiredMessage: 'Enter the volume',
    moreThan: 0,
    decimalPlaces: 1,
    unit: 'm³',
  }),
  pourPart: string().trim().default(''),
  slumpMm: createNumberSchema({ requiredMessage: 'Enter the slump', decimalPlaces: 0, unit: 'mm' }),
  pump: boolean().required(),
  loadIntervalMinutes: createOptionalNumberSchema({ decimalPlaces: 0, unit: 'min' }),
});

type TaskFormOutput = InferType<typeof taskFormSchema>;
export type TaskFormValues = Record<Exclude<keyof TaskFormOutput, 'pump'>, string> & {
  pump: boolean;
};

/** A new task is required at the first half hour that is at least 30 minutes away. */
function getDefaultRequiredAt(now: Date): string {
  return new Date(Math.ceil(now.getTime() / HALF_HOUR_MS + 1) * HALF_HOUR_MS).toISOString();
}

export function toTaskFormValues(task: Task | undefined, now: Date): TaskFormValues {
  return {
    projectId: task?.projectId ?? '',
    requiredAt: task?.requiredAt ?? getDefaultRequiredAt(now),
    plantId: task?.plantId ?? '',
    grade: task?.grade ?? '',
    otherGrade: '',
    orderedM3: toNumberInput(task?.orderedM3),
    pourPart: task?.pourPart ?? '',
    slumpMm: toNumberInput(task?.slumpMm ?? DEFAULT_SLUMP_MM),
    pump: task?.pump ?? false,
    loadIntervalMinutes: toNumberInput(task?.loadIntervalMinutes),
  };
}

export function toTaskInput({ grade, otherGrade, ...fields }: TaskFormOutput): NewTaskInput {
  return { ...fields, grade: grade === OTHER_GRADE ? otherGrade : grade };
}
