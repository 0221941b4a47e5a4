import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { BoardView } from '../../components/dispatch/BoardView';
import {
  EmptyState,
  IconButton,
  QueryBoundary,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../../components/ui';
import { useBoard } from '../../hooks/dispatch/useBoard';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/numberFormat';

/** A shorter window hides the map by default, since it would leave no room for the columns. */
const MIN_HEIGHT_WITH_MAP = 700;

export function DispatchBoardScreen({ navigation }: ScreenProps<'DispatchBoard'>): ReactElement {
  const query = useBoard();
  const isLive = useIsOnline() && !query.error;
  const { height } = useWindowDimensions();
  const [isMapRequested, setIsMapRequested] = useState<boolean>();
  const isMapVisible = isMapRequested ?? height >= MIN_HEIGHT_WITH_MAP;
  const vehicleCount = query.data?.vehicles.length ?? 0;
  const hasVehicles = vehicleCount > 0;

  return (
    <Screen>
      <ScreenHeader
        title="Dispatch board"
        subtitle={hasVehicles && `${isLive ? 'Live · ' : ''}${formatCount(vehicleCount, 'truck')}`}
        actions={
          hasVehicles && (
            <IconButton
              icon={isMapVisible ? 'map' : 'map-outline'}
              label={isMapVisible ? 'Hide map' : 'Show map'}
              onPress={() => setIsMapRequested(!isMapVisible)}
            />
          )
        }
      />
      <QueryBoundary query={query}>
        {(board) =>
          hasVehicles ? (
            <BoardView board={board} isMapVisible={isMapVisible} />
          ) : (
            <ScreenScroll>
              <EmptyState
                icon="mixer-truck"
                title="No trucks to dispatch"
                hint="Add a truck with its driver, and it queues here at its plant."
                action={{
                  label: 'New truck',
                  icon: 'add',
                  onPress: () => navigation.navigate('VehicleEdit'),
                }}
              />
            </ScreenScroll>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
