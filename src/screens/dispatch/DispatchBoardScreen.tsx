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
import type { BoardVehicle } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/numberFormat';

/** A shorter window hides the map by default, since it would leave no room for the columns. */
const MIN_HEIGHT_WITH_MAP = 700;

/** "Live · 12 trucks · 1 offline". */
function describeFleet(vehicles: BoardVehicle[], isLive: boolean): string {
  const offlineCount = vehicles.filter(({ status }) => status === 'offline').length;
  return [
    isLive && 'Live',
    formatCount(vehicles.length, 'truck'),
    offlineCount > 0 && `${offlineCount} offline`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function DispatchBoardScreen({ navigation }: ScreenProps<'DispatchBoard'>): ReactElement {
  const query = useBoard();
  const isLive = useIsOnline() && !query.error;
  const { height } = useWindowDimensions();
  const [isMapRequested, setIsMapRequested] = useState<boolean>();
  const isMapVisible = isMapRequested ?? height >= MIN_HEIGHT_WITH_MAP;
  const vehicles = query.data?.vehicles ?? [];
  const hasVehicles = vehicles.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title="Dispatch board"
        subtitle={hasVehicles && describeFleet(vehicles, isLive)}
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
          hasVehicles || board.tripsToReview.length > 0 ? (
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
