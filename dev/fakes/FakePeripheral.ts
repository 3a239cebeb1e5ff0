import type { CharacteristicId, Unsubscribe } from '../../lib/platform/types';

/** The phone's end of a connection, as a peripheral sees it. */
export interface FakeCentral {
  readonly mtu: number;
  /** Delivers bytes asynchronously and in order, if the phone has subscribed. */
  notify(characteristic: CharacteristicId, bytes: Uint8Array): void;
  disconnect(): void;
}

/** The peripheral's end of one connection. */
export interface FakePeripheralConnection {
  read(characteristic: CharacteristicId): Uint8Array;
  write(characteristic: CharacteristicId, bytes: Uint8Array): void;
  /** Called once, when either end has disconnected. */
  close(): void;
}

/** A device at the byte level, which `FakeBluetooth` scans for and connects to. */
export interface FakePeripheral {
  readonly hwAddress: string;
  readonly name: string;
  readonly serviceUuid: string;
  listCharacteristics(): CharacteristicId[];
  /** Whether it is in range and accepts a connection now. */
  isAdvertising(): boolean;
  /** Calls `listener` whenever `isAdvertising` may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  acceptConnection(central: FakeCentral): FakePeripheralConnection;
}
