import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { RecoveryBoundary } from './src/components/session/RecoveryBoundary';
import { AppProviders, type AppProps } from './src/context/AppProviders';
import { useStore } from './src/hooks/useStore';
import { AppNavigation } from './src/navigation/AppNavigation';
import { fontAssets } from './src/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies, services }: AppProps): ReactElement | null {
  const { sessionManager } = services;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status } = useStore(sessionManager.state);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'restoring';

  useEffect(() => {
    void sessionManager.restore();
  }, [sessionManager]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders dependencies={dependencies} services={services}>
      <StatusBar style="dark" />
      <RecoveryBoundary>
        <AppNavigation />
      </RecoveryBoundary>
    </AppProviders>
  );
}
