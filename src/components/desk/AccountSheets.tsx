import type { ReactElement } from 'react';

import { useResetAccountPassword, useUpdateDeskAccount } from '../../hooks/desk/useDeskAccounts';
import { useActivation } from '../../hooks/useActivation';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { User } from '../../types/api';
import { ResetPasswordSheet } from '../people/ResetPasswordSheet';
import { ActionSheet, OFFLINE_REASON } from '../ui';

export interface AccountSelection {
  user: User;
  openSheet?: 'actions' | 'password';
}

/** What the desk can do for an account. The screen owns it, because a refetch can remove a row. */
export function AccountSheets({
  user,
  openSheet,
  onChange,
}: AccountSelection & { onChange: (selection: AccountSelection) => void }): ReactElement {
  const { name, username, phone } = user;
  const resetPassword = useResetAccountPassword(user);
  const callPhone = useCallPhone();
  const isOnline = useIsOnline();
  const activation = useActivation({
    name,
    isActive: user.active,
    hasOpenTrip: false,
    consequence: 'They are signed out at once, and their conversations become unassigned.',
    update: useUpdateDeskAccount(user.id),
  });
  const closeSheet = (): void => onChange({ user });
  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={name}
        subtitle={`Signs in as ${username}`}
        onClose={closeSheet}
        actions={[
          phone !== null && {
            label: `Call ${phone}`,
            icon: 'call-outline',
            onPress: () => callPhone(phone),
          },
          {
            label: 'Reset password',
            icon: 'key-outline',
            disabledReason: isOnline ? null : OFFLINE_REASON,
            onPress: () => onChange({ user, openSheet: 'password' }),
          },
          user.role === 'desk' && activation,
        ]}
      />
      <ResetPasswordSheet
        isVisible={openSheet === 'password'}
        personName={name}
        onReset={resetPassword}
        onClose={closeSheet}
      />
    </>
  );
}
