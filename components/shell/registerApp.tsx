import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';

import type { PlatformAdapters } from '../../lib/platform/types';
import { createAppServices } from '../../lib/services/createAppServices';
import { ServicesProvider } from '../hooks/useServices';

/**
 * Starts the services and registers the root component. The services start outside React, so they
 * also run when the OS launches the app in the background for a Bluetooth event.
 */
export function registerApp(
  adapters: PlatformAdapters,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createAppServices(adapters);
  const routes = require.context('../../app');

  registerRootComponent(function App() {
    return (
      <ServicesProvider services={services}>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </ServicesProvider>
    );
  });
}
