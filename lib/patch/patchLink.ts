import type { PatchConnection } from '../dosing/commandChecks';
import type { BluetoothConnection, BluetoothState, PlatformAdapters } from '../platform/types';
import type { ControlCommand } from './codec';
import { startPatchProtocol, STATUS_TIMEOUT_MS, type PatchProtocol } from './patchProtocol';
import type { PatchStore } from './patchStore';
import { startReconnection, type Reconnection } from './reconnection';

export const DISCONNECTED_STATES = {
  on: 'connecting',
  unknown: 'connecting',
  off: 'bluetoothOff',
  unsupported: 'bluetoothOff',
  unauthorized: 'unauthorized',
} as const satisfies Record<BluetoothState, PatchConnection>;

/** The connection to whichever patch is paired. */
export interface PatchLink {
  /** Drops the command when there is no connection: nothing is kept for a later one. */
  send(command: ControlCommand): void;
  /** Resolves to whether the patch has just answered and its whole log is stored. */
  readLog(): Promise<boolean>;
  /** Like `readLog`, after a short wait for a connection. */
  reconnectAndReadLog(): Promise<boolean>;
  stop(): void;
}

export function startPatchLink(
  adapters: Pick<PlatformAdapters, 'bluetooth' | 'clock' | 'logger' | 'createUuid'>,
  store: PatchStore,
): PatchLink {
  const { state } = store;
  let protocol: PatchProtocol | null = null;
  let reconnection: Reconnection | null = null;
  /** The session that `reconnection` serves, and the one that another phone has ended. */
  let servedControllerId: string | null = null;
  let replacedControllerId: string | null = null;

  function showDisconnected(): void {
    protocol = null;
    const isReplaced = store.getModel().paired?.session.controllerId === replacedControllerId;
    const { bluetoothState } = state.getState();
    const connection = isReplaced ? 'replaced' : DISCONNECTED_STATES[bluetoothState];
    if (state.getState().connection !== connection)
      state.setState({ connection, isLogRead: false });
  }

  async function serve(connection: BluetoothConnection, controllerId: string): Promise<boolean> {
    const onReplaced = () => {
      replacedControllerId = controllerId;
      followState();
    };
    const started = await startPatchProtocol(adapters, store, connection, controllerId, onReplaced);
    if (servedControllerId === controllerId) {
      protocol = started;
      state.setState({ connection: 'connected', isLogRead: false });
    }
    const hasAnswered = await started.closed;
    if (protocol === started) {
      showDisconnected();
      // The alarms' deadlines depend on the connection.
      store.refresh();
    }
    return hasAnswered;
  }

  /** Connects while a patch is paired with this phone and Bluetooth is on. */
  function followState(): void {
    const { paired } = store.getModel();
    const canConnect =
      state.getState().bluetoothState === 'on' &&
      paired?.session.controllerId !== replacedControllerId;
    const controllerId = canConnect && paired ? paired.session.controllerId : null;
    if (controllerId !== servedControllerId) {
      servedControllerId = controllerId;
      protocol = null;
      reconnection?.stop();
      reconnection =
        paired && controllerId
          ? startReconnection(adapters, paired.device.hwAddress, (connection) =>
              serve(connection, controllerId),
            )
          : null;
    }
    if (!protocol) showDisconnected();
  }

  const readLog = async () => protocol?.readLog() ?? false;
  const unsubscribeFromState = state.subscribe(followState);
  const unsubscribeFromBluetooth = adapters.bluetooth.subscribeToState((bluetoothState) =>
    state.setState({ bluetoothState }),
  );

  return {
    send: (command) => protocol?.send(command),
    readLog,
    async reconnectAndReadLog() {
      reconnection?.retryNow();
      await store.waitUntil(({ connection }) => connection !== 'connecting', STATUS_TIMEOUT_MS);
      return readLog();
    },
    stop() {
      unsubscribeFromState();
      unsubscribeFromBluetooth();
      servedControllerId = null;
      protocol = null;
      reconnection?.stop();
    },
  };
}
