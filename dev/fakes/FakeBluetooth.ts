import type {
  Bluetooth,
  BluetoothConnection,
  BluetoothState,
  ScannedDevice,
  Unsubscribe,
} from '../../lib/platform/types';
import { FakeBluetoothConnection } from './FakeBluetoothConnection';
import type { FakePeripheral } from './FakePeripheral';
import { Listeners } from './Listeners';

const DEFAULT_MTU = 185;
const RSSI_DBM = -58;

/** One phone's radio. Several may share a peripheral, as several phones would. */
export class FakeBluetooth implements Bluetooth {
  /** Applies to new connections. 23 is the protocol's minimum. */
  mtu = DEFAULT_MTU;
  /** Emits when the state, a peripheral or a connection changes. */
  readonly changes = new Listeners();
  readonly scanStarts = new Listeners();
  private state: BluetoothState = 'on';
  private readonly stateListeners = new Listeners<BluetoothState>();
  private readonly peripherals = new Map<string, FakePeripheral>();
  private readonly unsubscribeByAddress = new Map<string, Unsubscribe>();
  private readonly connections = new Map<string, FakeBluetoothConnection>();
  private readonly outOfRangeAddresses = new Set<string>();

  constructor(peripherals: FakePeripheral[] = []) {
    peripherals.forEach((peripheral) => this.addPeripheral(peripheral));
  }

  /** Replaces any peripheral that has the same `hwAddress`. */
  addPeripheral(peripheral: FakePeripheral): void {
    this.removePeripheral(peripheral.hwAddress);
    this.peripherals.set(peripheral.hwAddress, peripheral);
    const unsubscribe = peripheral.subscribe(() => this.emitChange());
    this.unsubscribeByAddress.set(peripheral.hwAddress, unsubscribe);
    this.emitChange();
  }

  removePeripheral(hwAddress: string): void {
    this.unsubscribeByAddress.get(hwAddress)?.();
    this.unsubscribeByAddress.delete(hwAddress);
    this.peripherals.delete(hwAddress);
    this.cutConnection(hwAddress);
  }

  getState(): BluetoothState {
    return this.state;
  }

  /** Any state but `on` ends every connection, scan and connection attempt. */
  setState(state: BluetoothState): void {
    if (state === this.state) return;
    this.state = state;
    if (state !== 'on') this.cutAllConnections();
    this.stateListeners.emit(state);
    this.emitChange();
  }

  isInRange(hwAddress: string): boolean {
    return !this.outOfRangeAddresses.has(hwAddress);
  }

  /** A device that is out of range loses its connection, and `connect` waits for its return. */
  setInRange(hwAddress: string, isInRange: boolean): void {
    if (isInRange) {
      this.outOfRangeAddresses.delete(hwAddress);
    } else {
      this.outOfRangeAddresses.add(hwAddress);
      this.cutConnection(hwAddress);
    }
    this.emitChange();
  }

  isConnected(hwAddress: string): boolean {
    return this.connections.has(hwAddress);
  }

  /** Ends the connection once. The device stays in range. */
  cutConnection(hwAddress: string): void {
    this.connections.get(hwAddress)?.close();
  }

  cutAllConnections(): void {
    [...this.connections.values()].forEach((connection) => connection.close());
  }

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.state);
    return this.stateListeners.subscribe(listener);
  }

  scan(
    serviceUuid: string,
    onDevice: (device: ScannedDevice) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    this.scanStarts.emit();
    const reportedAddresses = new Set<string>();
    const stopScan = this.changes.subscribe(() => {
      if (this.state !== 'on') {
        stopScan();
        onError(this.createStateError());
        return;
      }
      for (const peripheral of this.peripherals.values()) {
        const { hwAddress, name } = peripheral;
        if (peripheral.serviceUuid !== serviceUuid) continue;
        if (reportedAddresses.has(hwAddress) || !this.findConnectable(hwAddress)) continue;
        reportedAddresses.add(hwAddress);
        onDevice({ hwAddress, name, rssiDbm: RSSI_DBM });
      }
    });
    this.emitChange();
    return stopScan;
  }

  connect(hwAddress: string, signal: AbortSignal): Promise<BluetoothConnection> {
    return new Promise((resolve, reject) => {
      const endAttempt = () => {
        unsubscribe();
        signal.removeEventListener('abort', attemptConnection);
      };
      const attemptConnection = () => {
        if (signal.aborted || this.state !== 'on') {
          endAttempt();
          reject(
            signal.aborted ? new Error(`connect to ${hwAddress} aborted`) : this.createStateError(),
          );
          return;
        }
        const peripheral = this.findConnectable(hwAddress);
        if (!peripheral) return;
        endAttempt();
        resolve(this.openConnection(peripheral));
      };
      const unsubscribe = this.changes.subscribe(attemptConnection);
      signal.addEventListener('abort', attemptConnection);
      this.emitChange();
    });
  }

  private findConnectable(hwAddress: string): FakePeripheral | undefined {
    const peripheral = this.peripherals.get(hwAddress);
    const isConnectable =
      this.isInRange(hwAddress) && !this.isConnected(hwAddress) && peripheral?.isAdvertising();
    return isConnectable ? peripheral : undefined;
  }

  private openConnection(peripheral: FakePeripheral): FakeBluetoothConnection {
    const connection = new FakeBluetoothConnection(peripheral, this.mtu, () => {
      this.connections.delete(peripheral.hwAddress);
      this.emitChange();
    });
    this.connections.set(peripheral.hwAddress, connection);
    this.emitChange();
    return connection;
  }

  /** Deferred, so that a peripheral is never entered again from inside its own method. */
  private emitChange(): void {
    void Promise.resolve().then(() => this.changes.emit());
  }

  private createStateError(): Error {
    return new Error(`Bluetooth state is ${this.state}`);
  }
}
