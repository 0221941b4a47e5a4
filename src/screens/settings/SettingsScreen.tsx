import type { ReactElement } from 'react';

import {
  Button,
  DetailRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../../components/ui';
import { useAccount } from '../../context/session';
import { useSignOut } from '../../hooks/session/useSignOut';

export function SettingsScreen(): ReactElement {
  const { user, company } = useAccount();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Screen>
      <ScreenHeader title="Settings" subtitle={company?.name} />
      <ScreenScroll>
        <RowGroup>
          <DetailRow label="Name" value={user.name} />
          <DetailRow label="User name" value={user.username} />
        </RowGroup>
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          tone="red"
          isLoading={isSigningOut}
          onPress={signOut}
        />
      </ScreenScroll>
    </Screen>
  );
}
