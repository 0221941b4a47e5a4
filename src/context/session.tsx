import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';

import { useStore } from '../hooks/useStore';
import type { ApiClient } from '../services/api/apiClient';
import type { Session } from '../services/session/session';
import type { Account, Permission } from '../types/api';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | null>(null);
SessionContext.displayName = 'SessionContext';

export const AccountContext = createContext<Account | null>(null);
AccountContext.displayName = 'AccountContext';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const account = useStore(session.account);
  return (
    <SessionContext value={session}>
      <AccountContext value={account}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}

export function useApiClient(): ApiClient {
  return useSession().client;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}

export function useHasPermission(permission: Permission): boolean {
  return useAccount().permissions.includes(permission);
}
