import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import type { Board, BoardVehicle } from '../../types/api';
import { buildBoardColumns, type BoardColumn } from '../../utils/boardColumns';
import { Notice } from '../ui';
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
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const columnsRef = useRef<BoardColumnsHandle>(null);
  const [selectedVehicleId, setSelectedVehicleId] = useState<string>();
  const [taskIdToAssign, setTaskIdToAssign] = useState<string>();
  const [driverChangeVehicle, setDriverChangeVehicle] = useState<BoardVehicle>();
  const vehicleToSend = board.vehicles.find(
    ({ id, unavailableReason }) => id === selectedVehicleId && unavailableReason === null,
  );
  const [tripToReview] = board.tripsToReview;

  const toggleSelection = (vehicleId: string): void =>
    setSelectedVehicleId(vehicleId === selectedVehicleId ? undefined : vehicleId);

  const renderCard = (vehicle: BoardVehicle, { firstInId }: BoardColumn): ReactElement => {
    const cardProps = { vehicle, now, isSelected: vehicle.id === selectedVehicleId };
    return vehicle.trip ? (
      <TripVehicleCard {...cardProps} trip={vehicle.trip} />
    ) : (
      <WaitingVehicleCard
        {...cardProps}
        isFirstIn={vehicle.id === firstInId}
        onPress={() => toggleSelection(vehicle.id)}
        onChangeDriver={() => setDriverChangeVehicle(vehicle)}
      />
    );
  };

  return (
    <>
      {tripToReview && (
        <Notice
          isFullWidth
          tone="amber"
          message={`${tripToReview.vehicle.plate} unloaded a cancelled trip`}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('TripDetail', { tripId: tripToReview.id }),
          }}
        />
      )}
      {isMapVisible && (
        <BoardMap
          board={board}
          now={now}
          selectedVehicleId={selectedVehicleId}
          onVehiclePress={(vehicleId) => {
            toggleSelection(vehicleId);
            columnsRef.current?.showVehicle(vehicleId);
          }}
        />
      )}
      <BoardColumns ref={columnsRef} columns={buildBoardColumns(board)} renderCard={renderCard} />
      <TaskTray
        tasks={board.tasks}
        now={now}
        selectedPlate={vehicleToSend?.plate}
        onTaskPress={(task) => setTaskIdToAssign(task.id)}
      />
      <NewTripSheet
        isVisible={taskIdToAssign !== undefined}
        taskId={taskIdToAssign ?? ''}
        vehicleId={vehicleToSend?.id}
        onClose={() => setTaskIdToAssign(undefined)}
        onAssigned={() => setSelectedVehicleId(undefined)}
      />
      <ChangeDriverSheet
        vehicle={driverChangeVehicle}
        onClose={() => setDriverChangeVehicle(undefined)}
      />
    </>
  );
}
