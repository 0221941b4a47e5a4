import type { ReactElement } from 'react';

import type { Vehicle } from '../../types/api';
import { formatCalendarDate } from '../../utils/dateFormat';
import { getServiceStyle } from '../../utils/vehicles/vehicleStatus';
import { SelectField, useFormField, type Option } from '../ui';

function toOption(vehicle: Vehicle): Option {
  const expiry = formatCalendarDate(vehicle.serviceExpiry);
  return {
    value: vehicle.id,
    label: vehicle.plate,
    description: `${getServiceStyle(vehicle).label} · ${expiry}`,
  };
}

interface VehicleFieldProps {
  vehicles: Vehicle[];
  onChange: (vehicleId: string) => void;
}

/** Offers the active trucks, the earliest expiry first, and an inactive one that is selected. */
export function VehicleField({ vehicles, onChange }: VehicleFieldProps): ReactElement {
  const { value: vehicleId } = useFormField<string>('vehicleId');
  const options = vehicles
    .filter((vehicle) => vehicle.active || vehicle.id === vehicleId)
    .sort((first, second) => first.serviceDaysLeft - second.serviceDaysLeft)
    .map(toOption);
  return (
    <SelectField
      name="vehicleId"
      label="Truck"
      placeholder="Choose a truck"
      emptyText="No trucks yet"
      options={options}
      hint={options.find((option) => option.value === vehicleId)?.description}
      onChange={onChange}
    />
  );
}
