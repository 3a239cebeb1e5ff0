import type { InvalidationEvent } from '../../../lib/api/types';

/** The part of WebSocket that the realtime connection uses, with the server's end beside it. */
export class FakeEventSocket {
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  token: string | null = null;
  isClosed = false;

  constructor(private readonly onLogin: (socket: FakeEventSocket) => void) {}

  send(data: string): void {
    this.token = (JSON.parse(data) as { token: string }).token;
    this.onLogin(this);
  }

  close(code = 1000): void {
    if (this.isClosed) return;
    this.isClosed = true;
    void Promise.resolve().then(() => this.onclose?.({ code }));
  }

  emitEvent(event: InvalidationEvent): void {
    if (this.isClosed) return;
    void Promise.resolve().then(() => this.onmessage?.({ data: JSON.stringify(event) }));
  }
}
