import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { UiProvider } from '../../src/components/ui';
import { AppProviders } from '../../src/context/AppProviders';
import { SessionProvider } from '../../src/context/session';
import { startTestSession, type TestSession, type TestSessionOptions } from './testServices';

const TestStack = createNativeStackNavigator();

interface RenderedScreen extends TestSession {
  /** The routes that the screen navigated to, as `{ name, params }`. They are not rendered. */
  navigations: unknown[];
  hasGoneBack: () => boolean;
}

/** Renders a screen for a signed-in account, on top of an empty one that it can go back to. */
export async function renderScreen<Props>(
  ScreenComponent: ComponentType<Props>,
  { params, ...options }: TestSessionOptions & { params?: object } = {},
): Promise<RenderedScreen> {
  const testSession = await startTestSession(options);
  const navigations: unknown[] = [];
  const container = createNavigationContainerRef();

  render(
    <AppProviders dependencies={testSession.dependencies} services={testSession.services}>
      <SessionProvider session={testSession.session}>
        <NavigationContainer
          ref={container}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
          onUnhandledAction={(action) => navigations.push(action.payload)}
        >
          <UiProvider>
            <TestStack.Navigator screenOptions={{ headerShown: false }}>
              <TestStack.Screen name="Previous">{() => null}</TestStack.Screen>
              <TestStack.Screen name="Tested" component={ScreenComponent as ComponentType} />
            </TestStack.Navigator>
          </UiProvider>
        </NavigationContainer>
      </SessionProvider>
    </AppProviders>,
  );
  return { ...testSession, navigations, hasGoneBack: () => !container.canGoBack() };
}

/** Renders a component as the whole content of a screen. */
export function renderWithProviders(
  element: ReactElement,
  options?: TestSessionOptions,
): Promise<RenderedScreen> {
  return renderScreen(() => element, options);
}
