import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmProvider } from './ConfirmProvider';
import { OverlayStackContext } from './Overlay';
import { SnackbarProvider } from './SnackbarProvider';

/** Hosts sheets, dialogs and the snackbar. Mount it under every provider that their content uses. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return (): void => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const topOverlayId = overlayIds.at(-1);
  const overlayStack = useMemo(() => ({ topOverlayId, pushOverlay }), [topOverlayId, pushOverlay]);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <OverlayStackContext value={overlayStack}>
        <SnackbarProvider overlayCount={overlayIds.length}>
          <ConfirmProvider>
            <View aria-hidden={topOverlayId !== undefined} collapsable={false} style={styles.app}>
              {children}
            </View>
            <PortalHost name="root" />
          </ConfirmProvider>
        </SnackbarProvider>
      </OverlayStackContext>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
