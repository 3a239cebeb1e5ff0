import type { BluetoothConnection, CharacteristicId } from '../../lib/platform/types';
import type { FakePeripheral, FakePeripheralConnection } from './FakePeripheral';

const ATT_HEADER_BYTE_COUNT = 3;

function toKey({ serviceUuid, characteristicUuid }: CharacteristicId): string {
  return `${serviceUuid}/${characteristicUuid}`;
}

/** One connection. Bytes travel asynchronously and in order; `disconnect` drops those in flight. */
export class FakeBluetoothConnection implements BluetoothConnection {
  readonly closed: Promise<void>;
  private isOpen = true;
  private resolveClosed: () => void = () => undefined;
  private readonly listeners = new Map<string, (bytes: Uint8Array) => void>();
  private readonly peripheralConnection: FakePeripheralConnection;

  constructor(
    private readonly peripheral: FakePeripheral,
    readonly mtu: number,
    private readonly onClose: () => void,
  ) {
    this.closed = new Promise((resolve) => (this.resolveClosed = resolve));
    this.peripheralConnection = peripheral.acceptConnection({
      mtu,
      notify: (characteristic, bytes) => this.notify(characteristic, bytes),
      // Queued behind earlier notifications, which therefore still arrive.
      disconnect: () => void Promise.resolve().then(() => this.close()),
    });
  }

  hasCharacteristic(characteristic: CharacteristicId): boolean {
    return this.peripheral.listCharacteristics().map(toKey).includes(toKey(characteristic));
  }

  async read(characteristic: CharacteristicId): Promise<Uint8Array> {
    await this.beginOperation(characteristic);
    return this.peripheralConnection.read(characteristic);
  }

  async write(characteristic: CharacteristicId, bytes: Uint8Array): Promise<void> {
    const maxByteCount = this.mtu - ATT_HEADER_BYTE_COUNT;
    if (bytes.length > maxByteCount) {
      throw new Error(`bytes.length ${bytes.length} exceeds mtu - 3 (${maxByteCount})`);
    }
    await this.beginOperation(characteristic);
    this.assertOpen();
    this.peripheralConnection.write(characteristic, bytes.slice());
  }

  async subscribe(
    characteristic: CharacteristicId,
    listener: (bytes: Uint8Array) => void,
  ): Promise<void> {
    await this.beginOperation(characteristic);
    this.listeners.set(toKey(characteristic), listener);
  }

  async disconnect(): Promise<void> {
    this.close();
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.peripheralConnection.close();
    this.onClose();
    this.resolveClosed();
  }

  private notify(characteristic: CharacteristicId, bytes: Uint8Array): void {
    const listener = this.listeners.get(toKey(characteristic));
    const sentBytes = bytes.slice();
    void Promise.resolve().then(() => this.isOpen && listener?.(sentBytes));
  }

  private async beginOperation(characteristic: CharacteristicId): Promise<void> {
    this.assertOpen();
    if (!this.hasCharacteristic(characteristic)) {
      throw new Error(`characteristic ${toKey(characteristic)} not found`);
    }
  }

  private assertOpen(): void {
    if (!this.isOpen) throw new Error(`device ${this.peripheral.hwAddress} is not connected`);
  }
}
