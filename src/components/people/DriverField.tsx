import { useState, type ReactElement } from 'react';

import { useHasPermission } from '../../context/session';
import { useAllDrivers, useSaveUser } from '../../hooks/people/useUsers';
import type { CompanyUser } from '../../types/api';
import { newAccountSchema } from '../../utils/people/accountSchemas';
import {
  FormSheet,
  QuerySelectField,
  useFormField,
  type Option,
  type RecordFieldProps,
} from '../ui';
import { AssignedPasswordField, ContactFields, UsernameField } from './AccountFields';

const NO_DRIVER_OPTION: Option<string> = { value: '', label: 'No driver' };

function toOption({ id, name, active, vehicle, hasOpenTrip }: CompanyUser): Option<string> {
  const option = {
    value: id,
    label: name,
    description: vehicle ? `Drives ${vehicle.plate}` : 'No truck',
  };
  if (!active) return { ...option, disabledReason: 'Deactivated' };
  return hasOpenTrip ? { ...option, disabledReason: `On a trip with ${vehicle?.plate}` } : option;
}

/** Drivers without a truck come first, and those on a trip last. */
function compareAvailability(first: CompanyUser, second: CompanyUser): number {
  const getRank = ({ vehicle, hasOpenTrip }: CompanyUser): number =>
    Number(vehicle !== null) + Number(hasOpenTrip);
  return getRank(first) - getRank(second);
}

function getHint(
  driver: CompanyUser | undefined,
  vehicleId: string | undefined,
): string | undefined {
  if (!driver?.active) return 'A truck needs an active driver to take trips.';
  const isMoved = driver.vehicle && driver.vehicle.id !== vehicleId;
  return isMoved ? `Saving takes ${driver.name} off ${driver.vehicle?.plate}.` : undefined;
}

/** Holds the id of the driver of `vehicleId`, or '' for none. A manager can add a driver from it. */
export function DriverField({
  vehicleId,
  ...fieldProps
}: RecordFieldProps & { vehicleId?: string }): ReactElement {
  const query = useAllDrivers();
  const saveUser = useSaveUser();
  const canAddDriver = useHasPermission('manage_users');
  const field = useFormField<string>(fieldProps.name);
  const [isCreating, setIsCreating] = useState(false);
  const [createdDriver, setCreatedDriver] = useState<CompanyUser>();
  const drivers =
    query.data
      ?.filter(({ id, active }) => active || id === field.value)
      .sort(compareAvailability) ?? [];
  const selectedDriver = [...drivers, createdDriver].find((driver) => driver?.id === field.value);
  return (
    <>
      <QuerySelectField
        {...fieldProps}
        label="Driver"
        hint={query.data && getHint(selectedDriver, vehicleId)}
        query={query}
        options={query.data ? [NO_DRIVER_OPTION, ...drivers.map(toOption)] : []}
        extraOption={createdDriver && toOption(createdDriver)}
        addAction={
          canAddDriver ? { label: 'New driver', onPress: () => setIsCreating(true) } : undefined
        }
      />
      <FormSheet
        isVisible={isCreating}
        title="New driver"
        submitLabel="Save driver"
        initialValues={{ name: '', phone: '', username: '', password: '' }}
        validationSchema={newAccountSchema}
        onSubmit={(account) => saveUser({ ...account, role: 'driver' })}
        onSuccess={(driver) => {
          setCreatedDriver(driver);
          field.onChange(driver.id);
        }}
        onClose={() => setIsCreating(false)}
      >
        <ContactFields />
        <UsernameField />
        <AssignedPasswordField />
      </FormSheet>
    </>
  );
}
