import { useState, type ReactElement } from 'react';

import { useResetUserPassword, useUpdateUser } from '../../hooks/people/useUsers';
import { useActivation } from '../../hooks/useActivation';
import type { CompanyUser } from '../../types/api';
import { MenuRow, RowGroup } from '../ui';
import { ResetPasswordSheet } from './ResetPasswordSheet';

/** The actions on another person's account, which apply at once, apart from the form. */
export function PersonAccessSection({ user }: { user: CompanyUser }): ReactElement {
  const [isResetting, setIsResetting] = useState(false);
  const resetPassword = useResetUserPassword(user.id);
  const vehicleConsequence = user.vehicle ? ` ${user.vehicle.plate} will need another driver.` : '';
  const activation = useActivation({
    name: user.name,
    isActive: user.active,
    hasOpenTrip: user.hasOpenTrip,
    consequence: `They are signed out at once and can’t sign in until you reactivate them.${vehicleConsequence}`,
    update: useUpdateUser(user.id).mutateAsync,
  });
  return (
    <>
      <RowGroup>
        <MenuRow icon="key-outline" label="Reset password" onPress={() => setIsResetting(true)} />
        <MenuRow {...activation} trailing={null} />
      </RowGroup>
      <ResetPasswordSheet
        isVisible={isResetting}
        personName={user.name}
        onReset={resetPassword}
        onClose={() => setIsResetting(false)}
      />
    </>
  );
}
