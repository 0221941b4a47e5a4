import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAccount, useHasPermission } from '../../context/session';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Trip } from '../../types/api';
import {
  formatDateTimeUnlessToday,
  formatShortDuration,
  getElapsedMinutes,
} from '../../utils/dateFormat';
import { getFirstStage, hasPassedStage, type TripProgress } from '../../utils/driver/tripProgress';
import { formatGreeting } from '../../utils/greeting';
import { formatVolume } from '../../utils/numberFormat';
import { preventLineBreaks } from '../../utils/textFormat';
import { SettingsButton } from '../settings/SettingsButton';
import { DashboardHeader, IconButton, type HeaderStat } from '../ui';

const CLOCK_INTERVAL_MS = 10_000;
/** In a shorter window, the tiles would leave too little room between header and button. */
const MIN_TILES_WINDOW_HEIGHT = 620;

function HeaderActions(): ReactElement {
  const navigation = useNavigation();
  const canViewTanks = useHasPermission('view_tanks');
  return (
    <>
      {canViewTanks && (
        <IconButton
          icon="silo"
          label="Tanks"
          variant="inverse"
          onPress={() => navigation.navigate('Tanks')}
        />
      )}
      <IconButton
        icon="list"
        label="My trips"
        variant="inverse"
        onPress={() => navigation.navigate('DriverTrips')}
      />
      <SettingsButton />
    </>
  );
}

/** The slump matters at the plant, the concrete's age on the road, and the way back after that. */
function getStageStat(progress: TripProgress, now: Date): HeaderStat {
  const stage = hasPassedStage(progress, 'unloaded') ? 'unloaded' : getFirstStage(progress);
  const stageTime = stage && progress.stageTimes[stage];
  if (!stageTime) return { value: `${progress.trip.task.slumpMm} mm`, label: 'Slump' };
  return { value: formatShortDuration(getElapsedMinutes(stageTime, now)), label: `Since ${stage}` };
}

/** The later loads of a pour are assigned after its required time, and are not overdue. */
function describeRequiredTime({ task, stageTimes }: Trip, timeZone: string, now: Date): string {
  const isAssignedLater = new Date(stageTimes.assigned ?? now) > new Date(task.requiredAt);
  const time = formatDateTimeUnlessToday(task.requiredAt, timeZone, now);
  return preventLineBreaks(`${isAssignedLater ? 'pour from' : 'due'} ${time}`);
}

export function TripHeader({ progress }: { progress: TripProgress }): ReactElement {
  const timeZone = useTimeZone();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { height, fontScale } = useWindowDimensions();
  const hasTiles = height / fontScale >= MIN_TILES_WINDOW_HEIGHT;
  const { vehicle, site, task, loadM3 } = progress.trip;
  const dueText = describeRequiredTime(progress.trip, timeZone, now);
  const load = formatVolume(loadM3);
  // Without tiles the subtitle can be truncated, so the pour part, which is repeated below, is last.
  const facts = hasTiles
    ? [task.pourPart, dueText, task.pump && 'Pump']
    : [`${load} ${task.grade}`, dueText, task.pourPart];
  const stats = [
    { value: load, label: 'Load' },
    { value: task.grade, label: 'Grade' },
    getStageStat(progress, now),
  ];
  return (
    <DashboardHeader
      overline={hasTiles ? `${vehicle.plate} · Current trip` : vehicle.plate}
      title={site.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      actions={<HeaderActions />}
      stats={hasTiles ? stats : undefined}
    />
  );
}

export function WaitingHeader(): ReactElement {
  const { user, company } = useAccount();
  const timeZone = useTimeZone();
  const now = useNow(CLOCK_INTERVAL_MS);
  return (
    <DashboardHeader
      overline={company?.name ?? ''}
      title={formatGreeting(user.name, now, timeZone)}
      actions={<HeaderActions />}
    />
  );
}
