import { getDistanceM, PLANT_RADIUS_M } from '../../../lib/geometry.ts';
import type { Vehicle } from '../../vehicles/schemas.ts';
import type { PlantLocation } from '../geofenceRules.ts';
import { getDefaultLoad } from '../volumeRules.ts';
import type { Suggestions, VehicleCandidate } from './schemas.ts';

interface Demand {
  plant: PlantLocation;
  toSendM3: number;
  loadM3: number | undefined;
}

function toCandidate(vehicle: Vehicle, { plant, toSendM3 }: Demand): VehicleCandidate {
  const distanceM = vehicle.lastPosition && getDistanceM(vehicle.lastPosition, plant);
  return {
    id: vehicle.id,
    plate: vehicle.plate,
    capacityM3: vehicle.capacityM3,
    plantId: vehicle.plantId,
    driver: vehicle.driver,
    unavailableReason: vehicle.unavailableReason,
    waitingSince: vehicle.waitingSince,
    defaultLoadM3: getDefaultLoad(vehicle.capacityM3, toSendM3),
    distanceM: distanceM && Math.round(distanceM),
    isAtPlant: distanceM !== null && distanceM <= PLANT_RADIUS_M,
  };
}

/** Vehicles inside the plant's radius are equally near. Those without a position come last. */
function getRankingDistance({ isAtPlant, distanceM }: VehicleCandidate): number {
  return isAtPlant ? 0 : (distanceM ?? Number.MAX_SAFE_INTEGER);
}

export function rankVehicles(fleet: Vehicle[], demand: Demand): Suggestions {
  const getPlantRank = (vehicle: VehicleCandidate): number =>
    vehicle.distanceM === null && vehicle.plantId !== demand.plant.id ? 1 : 0;
  const candidates = fleet
    .map((vehicle) => toCandidate(vehicle, demand))
    .sort(
      (first, second) =>
        getRankingDistance(first) - getRankingDistance(second) ||
        getPlantRank(first) - getPlantRank(second) ||
        first.waitingSince.getTime() - second.waitingSince.getTime(),
    );
  const assignable = candidates.filter((vehicle) => vehicle.unavailableReason === null);
  const unassignable = candidates.filter((vehicle) => vehicle.unavailableReason !== null);

  const fitsInOneLoad = assignable.some((vehicle) => vehicle.capacityM3 >= demand.toSendM3);
  const minimumCapacityM3 = demand.loadM3 ?? (fitsInOneLoad ? demand.toSendM3 : 0);
  return {
    items: assignable.filter((vehicle) => vehicle.capacityM3 >= minimumCapacityM3),
    nextCursor: null,
    otherVehicles: [
      ...assignable.filter((vehicle) => vehicle.capacityM3 < minimumCapacityM3),
      ...unassignable,
    ],
  };
}
