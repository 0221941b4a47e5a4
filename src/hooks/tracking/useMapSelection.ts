import { useState } from 'react';

import type { Coordinates } from '../../types/map';

export interface MapSelection {
  selectedId: string | undefined;
  isFollowing: boolean;
  /** Without `points`, the map shows all its vehicles. */
  focus: { key: number; points?: Coordinates[] };
  /** Follows the vehicle. With `point`, the map also zooms in on it. */
  select: (vehicleId: string, point?: Coordinates | null) => void;
  clear: () => void;
  stopFollowing: () => void;
  showPoints: (points?: Coordinates[]) => void;
}

export function useMapSelection(initialVehicleId: string | undefined): MapSelection {
  const [selectedId, setSelectedId] = useState(initialVehicleId);
  const [isFollowing, setIsFollowing] = useState(true);
  const [focus, setFocus] = useState<MapSelection['focus']>({ key: 0 });

  const showPoints = (points?: Coordinates[]): void => {
    setIsFollowing(false);
    setFocus({ key: focus.key + 1, points });
  };

  return {
    selectedId,
    isFollowing,
    focus,
    select: (vehicleId, point) => {
      if (point) showPoints([point]);
      setSelectedId(vehicleId);
      setIsFollowing(true);
    },
    clear: () => setSelectedId(undefined),
    stopFollowing: () => setIsFollowing(false),
    showPoints,
  };
}
