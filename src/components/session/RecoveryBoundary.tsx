import { Component, type ReactElement, type ReactNode } from 'react';

import { useSessionState } from '../../hooks/session/useSessionState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState, Screen, ScreenScroll } from '../ui';

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const state = useSessionState();
  const isOnline = useIsOnline();

  function restartApp(): void {
    // Cached data may have caused the error. Offline, it could not be fetched again.
    if (isOnline && state.status === 'signed_in') state.session.discardCachedData();
    onRestart();
  }

  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon="construct"
          tone="amber"
          title="Something went wrong"
          hint="Drumway couldn’t show this screen. Anything waiting to be sent is safe."
          action={{ label: 'Reopen Drumway', icon: 'refresh', onPress: restartApp }}
        />
      </ScreenScroll>
    </Screen>
  );
}

interface RecoveryBoundaryState {
  hasError: boolean;
}

/** Replaces its children with a recovery screen after a render error. The services keep running. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, RecoveryBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RecoveryBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
