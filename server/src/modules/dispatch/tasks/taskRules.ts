import { addMinutes, subMilliseconds } from 'date-fns';
import type { TaskRow, TaskStatus } from '../../../db/schema/dispatch.ts';
import { getProgressPct, getVolumeToSend } from '../volumeRules.ts';
import type { Task } from './schemas.ts';

export const OPEN_TASK_STATUSES: TaskStatus[] = ['planned', 'active'];
export const MIX_FIELDS = ['grade', 'projectId', 'plantId'] as const;
const STANDARD_GRADES = Array.from({ length: 11 }, (_, index) => `C${10 + 5 * index}`);

/** Sums over a task's trips that are not cancelled. */
export interface TripTotals {
  sentM3: number;
  producedM3: number;
  deliveredM3: number;
  notLoadedTripCount: number;
  openTripCount: number;
  arrivedTripCount: number;
  lastLoadedAt: Date | null;
}

type DerivedTaskFields = Omit<
  Task,
  keyof TaskRow | keyof TripTotals | 'projectName' | 'customer' | 'plantName'
>;

export function isTaskOpen({ status }: Pick<TaskRow, 'status'>): boolean {
  return OPEN_TASK_STATUSES.includes(status);
}

export function getTaskCodePrefix(requiredDate: string): string {
  return `T-${requiredDate.slice(2).replaceAll('-', '')}`;
}

export function formatTaskCode(prefix: string, sequenceNumber: number): string {
  return `${prefix}-${String(sequenceNumber).padStart(2, '0')}`;
}

export function mergeGrades(usedGrades: string[]): string[] {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...new Set([...STANDARD_GRADES, ...usedGrades])].sort(collator.compare);
}

function getStatusFromVolumes(task: TaskRow, totals: TripTotals): TaskStatus {
  if (totals.deliveredM3 >= task.orderedM3) return 'completed';
  return totals.producedM3 > 0 || task.status === 'active' ? 'active' : 'planned';
}

export function getStatusAfterTripChange(task: TaskRow, totals: TripTotals): TaskStatus {
  if (isTaskOpen(task)) return getStatusFromVolumes(task, totals);
  // A delivery can be recorded on a cancelled task, which then was not cancelled after all.
  return totals.deliveredM3 > 0 ? 'completed' : task.status;
}

export function getStatusAfterOrderChange(
  task: TaskRow,
  orderedM3: number,
  totals: TripTotals,
): TaskStatus {
  const isRaised = orderedM3 > task.orderedM3;
  return isTaskOpen(task) || isRaised
    ? getStatusFromVolumes({ ...task, orderedM3 }, totals)
    : task.status;
}

/** Each assigned trip that is not loaded yet takes one interval of the schedule. */
function getNextLoadDueAt(task: TaskRow, totals: TripTotals, travelMs: number | null): Date | null {
  const firstLoadDueAt = subMilliseconds(task.requiredAt, travelMs ?? 0);
  if (totals.sentM3 === 0) return firstLoadDueAt;
  if (task.loadIntervalMinutes === null) return null;
  return totals.lastLoadedAt === null
    ? addMinutes(firstLoadDueAt, task.loadIntervalMinutes * totals.notLoadedTripCount)
    : addMinutes(totals.lastLoadedAt, task.loadIntervalMinutes * (totals.notLoadedTripCount + 1));
}

export function deriveTaskFields(
  task: TaskRow,
  totals: TripTotals,
  travelMs: number | null,
): DerivedTaskFields {
  const isOpen = isTaskOpen(task);
  const toSendM3 = isOpen ? getVolumeToSend(task.orderedM3, totals.sentM3) : 0;
  const canEdit = task.status !== 'cancelled';
  return {
    toSendM3,
    progressPct: getProgressPct(task.orderedM3, totals.deliveredM3),
    nextLoadDueAt: toSendM3 > 0 ? getNextLoadDueAt(task, totals, travelMs) : null,
    canAddTrip: isOpen,
    canComplete: isOpen,
    canCancel: isOpen && totals.arrivedTripCount === 0,
    canEdit,
    canEditMix: canEdit && totals.producedM3 === 0,
  };
}

/** A started task without a load interval has no due time, and counts as due at once. */
export function sortByUrgency(openTasks: Task[], now: Date): Task[] {
  const getDueMs = (task: Task): number =>
    task.nextLoadDueAt?.getTime() ?? Math.max(task.requiredAt.getTime(), now.getTime());
  return openTasks.toSorted(
    (first, second) =>
      getDueMs(first) - getDueMs(second) ||
      first.requiredAt.getTime() - second.requiredAt.getTime() ||
      first.code.localeCompare(second.code),
  );
}
