import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesProvider } from '../../components/hooks/useServices';
import type { Account, Role } from '../../lib/api/types';
import { createAppServices } from '../../lib/services/createAppServices';
import type { AppServices } from '../../lib/services/types';
import { FAKE_PASSWORD, FakeApi } from '../fakes/api/FakeApi';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { FakeClock, flushPromises } from '../fakes/FakeClock';

export interface TestApp {
  adapters: FakeAdapters;
  /** The in-memory server. */
  server: FakeApi;
  services: AppServices;
  /** Null when the app starts signed out. */
  account: Account | null;
}

interface RenderOptions {
  /** Signs in as Mia (wearer) or Dana (guardian). Without it the app starts signed out. */
  role?: Role;
  route?: string;
  /** Runs before the services start: add server data, peripherals or permissions. */
  beforeStart?: (app: Omit<TestApp, 'services'>) => void | Promise<void>;
  /** Runs after sign-in and before the first render: pair devices or save records. */
  beforeRender?: (app: TestApp) => void | Promise<void>;
}

const runningServices: AppServices[] = [];

afterEach(async () => {
  await act(() => Promise.all(runningServices.splice(0).map((services) => services.stop())));
});

/** Renders the real routes over the real services, with the fakes and `FakeApi`. */
export async function renderApp({
  role,
  route = '/',
  beforeStart,
  beforeRender,
}: RenderOptions = {}) {
  const clock = new FakeClock();
  const server = new FakeApi(clock);
  const adapters = createFakeAdapters({ clock, http: server });
  const account = role ? server.addAccount(role, role === 'wearer' ? 'Mia' : 'Dana') : null;
  await beforeStart?.({ adapters, server, account });

  const services = createAppServices(adapters);
  runningServices.push(services);
  if (account) {
    await services.account.signIn({ email: account.email, password: FAKE_PASSWORD });
    await services.account.completePermissionsStep();
  }
  await flushPromises();
  const app: TestApp = { adapters, server, services, account };
  await beforeRender?.(app);

  renderRouter('app', {
    initialUrl: route,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  });

  /** Advances the app's clock, then renders what follows from it. */
  async function advanceClock(durationMs: number) {
    await act(() => clock.advance(durationMs));
    // TanStack Query announces results through a zero timeout, and the router fakes Jest's timers.
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  /** Presses the control with this accessible name, then renders what follows from it. */
  async function pressControl(name: string | RegExp, controlRole = 'button') {
    fireEvent.press(screen.getByRole(controlRole, { name }));
    await advanceClock(0);
  }

  await advanceClock(0);
  return { ...app, advanceClock, pressControl };
}
