import type { ReactElement } from 'react';

import { TripHeader, WaitingHeader } from '../../components/driver/DriverHeader';
import { OpenTrip } from '../../components/driver/OpenTrip';
import { StageFooter } from '../../components/driver/StageFooter';
import { SyncNotice } from '../../components/driver/SyncNotice';
import { TripAlerts } from '../../components/driver/TripAlerts';
import { WaitingForTrip } from '../../components/driver/WaitingForTrip';
import { QueryBoundary, Screen, ScreenScroll } from '../../components/ui';
import { useMarkTripSeen } from '../../hooks/driver/useMarkTripSeen';
import { useRecentTrips } from '../../hooks/driver/useRecentTrips';
import { useStageQueue } from '../../hooks/driver/useStageQueue';
import { canAddSignature, getCurrentProgress } from '../../utils/driver/tripProgress';

export function CurrentTripScreen(): ReactElement {
  const query = useRecentTrips();
  const queue = useStageQueue();
  const latestTrip = query.data?.[0];
  const progress = latestTrip && getCurrentProgress(latestTrip, queue.entries, queue.undoableEntry);
  useMarkTripSeen(progress?.trip, query.dataUpdatedAt);
  // A new key returns to the top, where a new trip's alerts and then its signature card appear.
  const scrollKey = progress && `${progress.trip.id}/${canAddSignature(progress)}`;

  return (
    <Screen>
      {progress ? <TripHeader progress={progress} /> : <WaitingHeader />}
      <QueryBoundary query={query} hasStaleNotice={false}>
        {(trips) => (
          <ScreenScroll key={scrollKey} hasFooter={Boolean(progress)} onRefresh={query.refetch}>
            <TripAlerts trips={trips} />
            <SyncNotice query={query} stageEntries={queue.entries} />
            {progress ? (
              <OpenTrip
                progress={progress}
                onSkip={(stage) => void queue.queueStage(progress.trip.id, stage)}
              />
            ) : (
              <WaitingForTrip lastTrip={latestTrip} />
            )}
          </ScreenScroll>
        )}
      </QueryBoundary>
      {progress && <StageFooter progress={progress} queue={queue} />}
    </Screen>
  );
}
