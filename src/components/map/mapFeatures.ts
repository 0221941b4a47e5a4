import type { Vehicle } from '../../types/api';
import type { Coordinates, MapCircle, MapMarker } from '../../types/map';
import { getCurrentStatus, vehicleStatusStyles } from '../../utils/vehicles/vehicleStatus';

/** The radius within which the server considers a truck to be at a plant. */
export const PLANT_RADIUS_M = 200;

type MappedVehicle = Pick<Vehicle, 'id' | 'plate' | 'status' | 'offlineAt'> & {
  lastPosition: Coordinates | null;
};

interface MappedPlant extends Coordinates {
  id: string;
  name: string;
}

interface MappedSite {
  id: string;
  name: string;
  siteLat: number;
  siteLng: number;
  siteRadiusM: number;
}

/** Returns no marker for a vehicle without a position, so use it with `flatMap`. */
export function createVehicleMarker(
  vehicle: MappedVehicle,
  now: Date,
  isSelected = false,
): MapMarker[] {
  if (!vehicle.lastPosition) return [];
  const { label: statusLabel, tone } = vehicleStatusStyles[getCurrentStatus(vehicle, now)];
  return [
    {
      id: vehicle.id,
      lat: vehicle.lastPosition.lat,
      lng: vehicle.lastPosition.lng,
      name: `${vehicle.plate}, ${statusLabel}`,
      label: vehicle.plate,
      icon: 'mixer-truck',
      tone,
      isSelected,
      isClustered: !isSelected,
    },
  ];
}

export function createPlantMarker({ id, name, lat, lng }: MappedPlant): MapMarker {
  return { id, lat, lng, name, label: name, icon: 'business', tone: 'green', shape: 'square' };
}

export function createPlantCircle({ id, lat, lng }: Omit<MappedPlant, 'name'>): MapCircle {
  return { id, lat, lng, radiusM: PLANT_RADIUS_M, tone: 'green' };
}

export function createSiteMarker(site: Omit<MappedSite, 'siteRadiusM'>): MapMarker {
  const { id, name, siteLat: lat, siteLng: lng } = site;
  return { id, lat, lng, name, label: name, icon: 'flag', tone: 'violet', shape: 'square' };
}

export function createSiteCircle(site: Omit<MappedSite, 'name'>): MapCircle {
  const { id, siteLat: lat, siteLng: lng, siteRadiusM: radiusM } = site;
  return { id, lat, lng, radiusM, tone: 'violet' };
}
