import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmProvider } from './ConfirmProvider';
import { RegisterOverlayContext } from './Overlay';
import { SnackbarProvider } from './SnackbarProvider';

/** Hosts sheets, dialogs and the snackbar. Mount it under every provider that their content uses. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const [openOverlayCount, setOpenOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOpenOverlayCount((count) => count + 1);
    return (): void => setOpenOverlayCount((count) => count - 1);
  }, []);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <RegisterOverlayContext value={registerOverlay}>
        <SnackbarProvider>
          <ConfirmProvider>
            <View aria-hidden={openOverlayCount > 0} collapsable={false} style={styles.app}>
              {children}
            </View>
            <PortalHost name="root" />
          </ConfirmProvider>
        </SnackbarProvider>
      </RegisterOverlayContext>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
