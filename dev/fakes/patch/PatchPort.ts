import type { FakeCentral } from '../FakePeripheral';
import type { Frame } from './PumpModel';

export const SERVICE_UUID = '7b1e0001-5d3a-4f6c-9c2e-8a41d0f3b6c7';
export const COMMAND_CHARACTERISTIC = {
  serviceUuid: SERVICE_UUID,
  characteristicUuid: '7b1e0002-5d3a-4f6c-9c2e-8a41d0f3b6c7',
};
export const EVENT_CHARACTERISTIC = {
  serviceUuid: SERVICE_UUID,
  characteristicUuid: '7b1e0003-5d3a-4f6c-9c2e-8a41d0f3b6c7',
};

/** The patch's end of one connection, with its buffers. */
export class PatchPort {
  /** The `controllerId` of the last command on this connection. */
  controllerId: unknown = null;
  private readonly decoder = new TextDecoder();
  private receivedText = '';
  private heldTexts: string[] | null = null;

  constructor(readonly central: FakeCentral) {}

  /** Returns the frames that `bytes` completes. Malformed JSON throws, to expose the app's fault. */
  receive(bytes: Uint8Array): Frame[] {
    const lines = (this.receivedText + this.decoder.decode(bytes, { stream: true })).split('\n');
    this.receivedText = lines.pop() ?? '';
    return lines.map((line) => JSON.parse(line) as Frame);
  }

  send(text: string, chunkSize = this.central.mtu - 3): void {
    if (this.heldTexts) return void this.heldTexts.push(text);
    const bytes = new TextEncoder().encode(text);
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      this.central.notify(EVENT_CHARACTERISTIC, bytes.slice(offset, offset + chunkSize));
    }
  }

  /** Keeps what is sent, in order, until `release`. */
  hold(): void {
    this.heldTexts ??= [];
  }

  release(): void {
    const texts = this.heldTexts ?? [];
    this.heldTexts = null;
    texts.forEach((text) => this.send(text));
  }
}
