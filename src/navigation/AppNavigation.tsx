import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { PushHost } from '../components/notifications/PushHost';
import { UiProvider } from '../components/ui';
import { SessionProvider, useAccount } from '../context/session';
import { useSessionState } from '../hooks/session/useSessionState';
import type { Account } from '../types/api';
import { CompanySetupStack } from './CompanySetupStack';
import { DeskStack } from './DeskStack';
import { DriverStack } from './DriverStack';
import { OfficeStack } from './OfficeStack';
import { SignedOutStack } from './SignedOutStack';

const stacks = {
  companySetup: CompanySetupStack,
  office: OfficeStack,
  driver: DriverStack,
  desk: DeskStack,
};

function getStackName({ user, company }: Account): keyof typeof stacks {
  if (user.role === 'desk') return 'desk';
  if (!company) return 'companySetup';
  return user.role === 'driver' ? 'driver' : 'office';
}

/** UiProvider is inside the container, so that the content of a sheet can navigate. */
function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <UiProvider>{children}</UiProvider>
    </NavigationContainer>
  );
}

function SignedInNavigation(): ReactElement {
  const stackName = getStackName(useAccount());
  const RoleStack = stacks[stackName];
  // The key discards the history and the open sheets when the role changes.
  return (
    <NavigationRoot key={stackName}>
      <RoleStack />
      <PushHost />
    </NavigationRoot>
  );
}

export function AppNavigation(): ReactElement {
  const state = useSessionState();
  if (state.status !== 'signed_in') {
    return (
      <NavigationRoot>
        <SignedOutStack />
      </NavigationRoot>
    );
  }
  return (
    <SessionProvider key={state.session.userId} session={state.session}>
      <SignedInNavigation />
    </SessionProvider>
  );
}
