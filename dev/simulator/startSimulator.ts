import type { AppServices } from '../../lib/services/types';
import { DEMO_ACCOUNTS, type DemoAccountName } from '../demo/demoAccounts';
import { createControls, type SimulatorControls } from './controls';
import { createDevServer } from './devServer';
import { startNotificationCenter } from './notificationCenter';
import { IS_BROWSER, type SimulatedPhone } from './simulatedPhone';

declare global {
  interface Window {
    /** For Playwright and the browser's console. */
    simulator?: SimulatorControls;
  }
}

export type Simulator = ReturnType<typeof startSimulator>;

function isDemoAccountName(name: string | null): name is DemoAccountName {
  return name !== null && name in DEMO_ACCOUNTS;
}

/** Connects the simulated phone to the running app, and follows a `?demo=` link. */
export function startSimulator(phone: SimulatedPhone, services: AppServices) {
  const devServer = createDevServer(phone.adapters.http.serverUrl);
  const notificationCenter = startNotificationCenter(phone, services, devServer);
  const controls = createControls(phone, services, notificationCenter);
  let demoSignIn: Promise<void> | null = null;

  if (IS_BROWSER) {
    window.simulator = controls;
    const name = new URLSearchParams(location.search).get('demo');
    if (isDemoAccountName(name)) demoSignIn = controls.signInAsDemo(name);
  }
  return { phone, controls, devServer, notificationCenter, demoSignIn };
}
