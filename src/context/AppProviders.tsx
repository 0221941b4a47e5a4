import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services/createServices';
import type { AppDependencies } from '../types/dependencies';
import { DependenciesContext } from './dependencies';
import { ServicesContext } from './services';

export interface AppProps {
  dependencies: AppDependencies;
  services: Services;
}

export function AppProviders({
  dependencies,
  services,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <ServicesContext value={services}>{children}</ServicesContext>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
