import type { Page } from '@playwright/test';

import type { SimulatorControls } from '../../dev/simulator/controls';

export type RemoteSimulator = {
  [Name in keyof SimulatorControls]: (
    ...parameters: Parameters<SimulatorControls[Name]>
  ) => Promise<Awaited<ReturnType<SimulatorControls[Name]>>>;
};

/** Returns the page's `window.simulator`. Each call waits until the app has loaded. */
export function getSimulator(page: Page): RemoteSimulator {
  async function callControl(name: string, parameters: unknown[]) {
    await page.waitForFunction(() => window.simulator !== undefined);
    return page.evaluate(
      (call) => Reflect.get(window.simulator as object, call.name)(...call.parameters),
      { name, parameters },
    );
  }
  return new Proxy({} as RemoteSimulator, {
    // With a `then`, `await` would take the proxy for a promise.
    get: (_target, name: string) =>
      name === 'then' ? undefined : (...parameters: unknown[]) => callControl(name, parameters),
  });
}
