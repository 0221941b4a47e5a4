import { useState, type ReactElement, type ReactNode } from 'react';

import { useResetAccountPassword } from '../../hooks/desk/useDeskAccounts';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { User } from '../../types/api';
import { ResetPasswordSheet } from '../people/ResetPasswordSheet';
import { ActionSheet, AppText, OFFLINE_REASON, type SheetAction } from '../ui';
import { DeskListCard } from './DeskListCard';

interface AccountCardProps {
  user: User;
  pills?: ReactNode;
  /** Listed after Call and Reset password. */
  extraAction?: SheetAction;
}

/** A manager or a colleague. A press opens what the desk can do for that account. */
export function AccountCard({ user, pills, extraAction }: AccountCardProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'actions' | 'password' | null>(null);
  const resetPassword = useResetAccountPassword(user);
  const callPhone = useCallPhone();
  const isOnline = useIsOnline();
  const { name, username, phone } = user;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <DeskListCard name={name} pills={pills} hasMenu onPress={() => setOpenSheet('actions')}>
        <AppText variant="bodySmall" color="muted" numberOfLines={2}>
          {phone ? `${username}\n${phone}` : username}
        </AppText>
      </DeskListCard>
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
            onPress: () => setOpenSheet('password'),
          },
          extraAction,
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
