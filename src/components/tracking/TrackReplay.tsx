import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplay } from '../../hooks/tracking/useReplay';
import { useTimeZone } from '../../hooks/useTimeZone';
import { sizes, spacing } from '../../theme';
import type { Track } from '../../types/api';
import type { Coordinates, MapMarker, MapPolyline } from '../../types/map';
import { formatDateTime, formatDuration, formatTime } from '../../utils/dateFormat';
import { describeSpeed } from '../../utils/tracking/liveMap';
import {
  getReplayFrame,
  splitAtGaps,
  type ReplayFrame,
  type Timeline,
} from '../../utils/tracking/track';
import { AppMap } from '../map/AppMap';
import { AppText, Button, IconButton } from '../ui';
import { MapButton, MapPanel, PANEL_OVERLAP } from './MapPanel';
import { ActivityLegend, TimeSlider } from './TimeSlider';

function describeFrame({ period, speedKmh }: ReplayFrame): string {
  if (!period) return 'Last position';
  if (period.activity === 'driving') return (speedKmh && describeSpeed(speedKmh)) || 'Driving';
  const duration = formatDuration(Math.ceil((period.endMs - period.startMs) / 60_000));
  return `${period.activity === 'gap' ? 'No signal' : 'Stopped'} for ${duration}`;
}

function toPolylines(name: string, segments: Coordinates[][], isMuted: boolean): MapPolyline[] {
  return segments.map((points, index) => ({
    id: `${name}-${index}`,
    points,
    tone: 'blue',
    isMuted,
  }));
}

interface TrackReplayProps extends Pick<Track, 'plate'> {
  timeline: Timeline;
  /** Plants and sites, for orientation. */
  landmarks: MapMarker[];
}

export function TrackReplay({ plate, timeline, landmarks }: TrackReplayProps): ReactElement {
  const timeZone = useTimeZone();
  const replay = useReplay(timeline);
  const [fitCount, setFitCount] = useState(0);
  const route = useMemo(() => toPolylines('route', splitAtGaps(timeline.points), true), [timeline]);

  const frame = getReplayFrame(timeline, replay.timeMs);
  const time = formatDateTime(replay.timeMs, timeZone);
  const activity = describeFrame(frame);
  const marker: MapMarker = {
    id: 'vehicle',
    lat: frame.lat,
    lng: frame.lng,
    name: plate,
    label: plate,
    icon: 'mixer-truck',
    tone: frame.period?.activity === 'gap' ? 'grey' : 'blue',
  };

  return (
    <>
      <AppMap
        label={`Track of ${plate}`}
        markers={[...landmarks, marker]}
        polylines={[...route, ...toPolylines('driven', frame.segments, false)]}
        focus={timeline.points}
        focusKey={fitCount}
        bottomInset={PANEL_OVERLAP}
      >
        <MapButton
          icon="scan-outline"
          label="Fit the track on the map"
          bottomInset={PANEL_OVERLAP}
          onPress={() => setFitCount(fitCount + 1)}
        />
      </AppMap>
      <MapPanel label="Replay">
        <View style={styles.row}>
          <IconButton
            icon={replay.isPlaying ? 'pause' : 'play'}
            label={replay.isPlaying ? 'Pause' : 'Play'}
            variant="primary"
            size={sizes.control}
            isDisabled={timeline.periods.length === 0}
            onPress={replay.togglePlaying}
          />
          <View style={styles.summary}>
            <AppText variant="section" numberOfLines={1} style={styles.time}>
              {time}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {activity}
            </AppText>
          </View>
          <Button
            label={`${replay.speed}×`}
            aria-label={`Replay speed ${replay.speed}×`}
            variant="secondary"
            size="small"
            onPress={replay.cycleSpeed}
          />
        </View>
        <View style={styles.timeline}>
          <TimeSlider
            timeline={timeline}
            timeMs={replay.timeMs}
            valueText={`${time}, ${activity}`}
            onSeek={replay.seek}
          />
          <View style={styles.axis}>
            <AppText variant="small" weight="semibold" color="muted">
              {formatTime(timeline.startMs, timeZone)}
            </AppText>
            <ActivityLegend />
            <AppText variant="small" weight="semibold" color="muted">
              {formatTime(timeline.endMs, timeZone)}
            </AppText>
          </View>
        </View>
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  timeline: { marginTop: -spacing.sm },
  axis: { flexDirection: 'row', gap: spacing.xs },
});
