import { useRef, useState, type ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import type { Board, BoardVehicle } from '../../types/api';
import { buildBoardColumns, type BoardColumn } from '../../utils/dispatch/boardColumns';
import { BoardAlertNotice } from './BoardAlertNotice';
import { BoardColumns, type BoardColumnsHandle } from './BoardColumns';
import { BoardMap } from './BoardMap';
import { ChangeDriverSheet } from './ChangeDriverSheet';
import { NewTripSheet } from './NewTripSheet';
import { TaskTray } from './TaskTray';
import { TripVehicleCard } from './TripVehicleCard';
import { WaitingVehicleCard } from './WaitingVehicleCard';

const CLOCK_INTERVAL_MS = 10_000;

export function BoardView({
  board,
  isMapVisible,
}: {
  board: Board;
  isMapVisible: boolean;
}): ReactElement {
  const now = useNow(CLOCK_INTERVAL_MS);
  const columnsRef = useRef<BoardColumnsHandle>(null);
  const [selectedVehicleId, setSelectedVehicleId] = useState<string>();
  const [taskIdToAssign, setTaskIdToAssign] = useState<string>();
  const [driverChangeVehicle, setDriverChangeVehicle] = useState<BoardVehicle>();
  const vehicleToSend = board.vehicles.find(
    ({ id, unavailableReason }) => id === selectedVehicleId && unavailableReason === null,
  );

  const clearSelection = (): void => setSelectedVehicleId(undefined);
  const showVehicle = (vehicleId: string): void => {
    setSelectedVehicleId(vehicleId);
    columnsRef.current?.showVehicle(vehicleId);
  };

  const renderCard = (vehicle: BoardVehicle, { firstInId }: BoardColumn): ReactElement => {
    const cardProps = { vehicle, now, isSelected: vehicle.id === selectedVehicleId };
    return vehicle.trip ? (
      <TripVehicleCard {...cardProps} trip={vehicle.trip} />
    ) : (
      <WaitingVehicleCard
        {...cardProps}
        isFirstIn={vehicle.id === firstInId}
        onPress={() => setSelectedVehicleId(cardProps.isSelected ? undefined : vehicle.id)}
        onChangeDriver={() => setDriverChangeVehicle(vehicle)}
      />
    );
  };

  return (
    <>
      <BoardAlertNotice board={board} onShowVehicle={showVehicle} />
      {isMapVisible && (
        <BoardMap
          board={board}
          now={now}
          selectedVehicleId={selectedVehicleId}
          onVehiclePress={(vehicleId) =>
            vehicleId === selectedVehicleId ? clearSelection() : showVehicle(vehicleId)
          }
        />
      )}
      <BoardColumns ref={columnsRef} columns={buildBoardColumns(board)} renderCard={renderCard} />
      <TaskTray
        tasks={board.tasks}
        plants={board.plants}
        now={now}
        selectedPlate={vehicleToSend?.plate}
        onClearSelection={selectedVehicleId ? clearSelection : undefined}
        onTaskPress={(task) => setTaskIdToAssign(task.id)}
      />
      <NewTripSheet
        isVisible={taskIdToAssign !== undefined}
        taskId={taskIdToAssign ?? ''}
        vehicleId={vehicleToSend?.id}
        onClose={() => setTaskIdToAssign(undefined)}
        onAssigned={clearSelection}
      />
      <ChangeDriverSheet
        vehicle={driverChangeVehicle}
        onClose={() => setDriverChangeVehicle(undefined)}
      />
    </>
  );
}
