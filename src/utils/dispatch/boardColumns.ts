import type { Tone } from '../../theme';
import type { Board, BoardVehicle, WorkStatus } from '../../types/api';
import { vehicleStatusStyles } from '../vehicles/vehicleStatus';

export const WORK_STATUSES: WorkStatus[] = ['idle', 'loading', 'en_route', 'at_site', 'returning'];

export interface BoardColumn {
  id: string;
  workStatus: WorkStatus;
  title: string;
  tone: Tone;
  vehicles: BoardVehicle[];
  /** The assignable vehicle that has waited longest. */
  firstInId?: string;
}

/** A queue for each plant, with the vehicles that cannot be sent at its end, then a column for each status. */
export function buildBoardColumns({ plants, vehicles }: Board): BoardColumn[] {
  const plantColumns = plants.map(({ id, name }): BoardColumn => {
    const queue = vehicles.filter(
      (vehicle) => vehicle.workStatus === 'idle' && vehicle.plantId === id,
    );
    const assignable = queue.filter((vehicle) => vehicle.unavailableReason === null);
    return {
      id,
      workStatus: 'idle',
      title: name,
      tone: vehicleStatusStyles.idle.tone,
      vehicles: [...assignable, ...queue.filter((vehicle) => vehicle.unavailableReason !== null)],
      firstInId: assignable[0]?.id,
    };
  });
  const tripColumns = WORK_STATUSES.filter((workStatus) => workStatus !== 'idle').map(
    (workStatus): BoardColumn => ({
      id: workStatus,
      workStatus,
      title: vehicleStatusStyles[workStatus].label,
      tone: vehicleStatusStyles[workStatus].tone,
      vehicles: vehicles.filter((vehicle) => vehicle.workStatus === workStatus),
    }),
  );
  return [...plantColumns, ...tripColumns];
}
