import type { LiveVehicle } from '../../types/api';
import { formatAge } from '../dateFormat';
import { preventLineBreaks } from '../textFormat';

export const MAP_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'on_trip', label: 'On trip' },
  { value: 'idle', label: 'Waiting' },
  { value: 'offline', label: 'Offline' },
] as const;

export type MapFilter = (typeof MAP_FILTERS)[number]['value'];

/** An offline vehicle still counts as waiting or on a trip, as on Home and the board. */
const filterPredicates: Record<MapFilter, (vehicle: LiveVehicle) => boolean> = {
  all: () => true,
  on_trip: ({ trip }) => trip !== null,
  idle: ({ trip }) => trip === null,
  offline: ({ status }) => status === 'offline',
};

export function filterVehicles(vehicles: LiveVehicle[], filter: MapFilter): LiveVehicle[] {
  return vehicles.filter(filterPredicates[filter]);
}

interface SignalCounts {
  online: number;
  offline: number;
  unlocated: number;
}

export function countSignals(vehicles: LiveVehicle[]): SignalCounts {
  const offline = filterVehicles(vehicles, 'offline').length;
  const unlocated = vehicles.filter((vehicle) => !vehicle.lastPosition).length;
  return { online: vehicles.length - offline - unlocated, offline, unlocated };
}

/** "9 online · 1 offline · 2 no location". */
export function describeSignals({ online, offline, unlocated }: SignalCounts): string {
  return [
    `${online} online`,
    offline > 0 && `${offline} offline`,
    unlocated > 0 && `${unlocated} no location`,
  ]
    .filter((phrase) => phrase !== false)
    .map(preventLineBreaks)
    .join(' · ');
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\-.·]/g, '');
}

/** Matches a plate or a driver's name, ignoring case, spaces and punctuation: `hr 22` finds HR-2207. */
export function searchVehicles(vehicles: LiveVehicle[], searchText: string): LiveVehicle[] {
  const term = normalizeSearchText(searchText);
  return vehicles.filter(({ plate, driver }) =>
    [plate, driver?.name ?? ''].some((text) => normalizeSearchText(text).includes(term)),
  );
}

export function describeSpeed(speedKmh: number | null): string | null {
  if (speedKmh === null) return null;
  return speedKmh === 0 ? 'Stopped' : `${speedKmh} km/h`;
}

/** "42 km/h · last fix 6 s ago". An offline truck's speed is out of date, so it is left out. */
export function describeLastFix({ lastPosition, status }: LiveVehicle, now: Date): string {
  if (!lastPosition) return 'No location yet';
  const ageSeconds = Math.floor((now.getTime() - Date.parse(lastPosition.at)) / 1_000);
  const age =
    ageSeconds > 0 && ageSeconds < 60 ? `${ageSeconds} s ago` : formatAge(lastPosition.at, now);
  const speed = status === 'offline' ? null : describeSpeed(lastPosition.speedKmh);
  return speed ? `${speed} · last fix ${age}` : `Last fix ${age}`;
}
