import { BleManager } from 'react-native-ble-plx';

const RESTORE_STATE_IDENTIFIER = 'kindose-bluetooth';

/**
 * Holds the app's one `BleManager`. On iOS, creating it shows the permission prompt, so it is
 * created only once the user has been asked, and never for a guardian.
 */
export interface BleManagerProvider {
  getManager(): BleManager | null;
  ensureManager(): BleManager;
  /** Resolves when `ensureManager` is first called. */
  readonly managerCreated: Promise<BleManager>;
}

export function createBleManagerProvider(): BleManagerProvider {
  let manager: BleManager | null = null;
  let resolveManager: (manager: BleManager) => void;
  const managerCreated = new Promise<BleManager>((resolve) => (resolveManager = resolve));

  return {
    managerCreated,
    getManager: () => manager,
    ensureManager() {
      manager ??= new BleManager({
        restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
        // The services connect to their stored addresses at launch, which adopts a restored link.
        restoreStateFunction: () => undefined,
      });
      resolveManager(manager);
      return manager;
    },
  };
}
