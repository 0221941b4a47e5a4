import { useMemo, useState, type ReactElement } from 'react';

import { createPlantMarker, createSiteMarker } from '../../components/map/mapFeatures';
import { TrackReplay } from '../../components/tracking/TrackReplay';
import {
  ChipRow,
  EmptyState,
  FilterChip,
  QueryBoundary,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../../components/ui';
import { useLiveMapSnapshot, useTrack } from '../../hooks/tracking/useTracking';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, formatDistance } from '../../utils/numberFormat';
import { buildTimeline } from '../../utils/tracking/track';

const DEFAULT_HOURS = 12;
const HOUR_OPTIONS = [1, 4, DEFAULT_HOURS, 24];

export function VehicleTrackScreen({ route }: ScreenProps<'VehicleTrack'>): ReactElement {
  const { vehicleId } = route.params;
  const [hours, setHours] = useState(DEFAULT_HOURS);
  const query = useTrack(vehicleId, hours);
  const { plants = [], sites = [], vehicles = [] } = useLiveMapSnapshot() ?? {};
  const points = query.data?.items;
  const timeline = useMemo(() => (points?.length ? buildTimeline(points) : null), [points]);

  const plate = query.data?.plate ?? vehicles.find(({ id }) => id === vehicleId)?.plate;
  const period = hours === 1 ? 'hour' : `${hours} hours`;
  const distance = timeline ? ` · ${formatDistance(timeline.drivenM)} driven` : '';

  return (
    <Screen>
      <ScreenHeader
        title={plate ? `Track ${plate}` : 'Track'}
        subtitle={`Last ${period}${distance}`}
      >
        <ChipRow>
          {HOUR_OPTIONS.map((option) => (
            <FilterChip
              key={option}
              label={formatCount(option, 'hour')}
              isSelected={option === hours}
              onPress={() => setHours(option)}
            />
          ))}
        </ChipRow>
      </ScreenHeader>
      <QueryBoundary query={query} placeholder="map">
        {(track) =>
          timeline ? (
            <TrackReplay
              key={hours}
              plate={track.plate}
              timeline={timeline}
              landmarks={[...plants.map(createPlantMarker), ...sites.map(createSiteMarker)]}
            />
          ) : (
            <ScreenScroll>
              <EmptyState
                icon="navigate-outline"
                title="No track to replay"
                hint={`${track.plate} sent no location in the last ${period}.`}
              />
            </ScreenScroll>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
