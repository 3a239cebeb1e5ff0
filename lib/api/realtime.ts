import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { calculateBackoffMs, startSystemTimer } from './timers';
import type { ApiClientOptions } from './transport';
import type { InvalidationEvent } from './types';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = 15_000;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat at least every 30 s. */
export const HEARTBEAT_TIMEOUT_MS = 45_000;

const eventSchema: z.ZodType<InvalidationEvent> = z.object({
  type: z.enum(['ready', 'heartbeat', 'records', 'alerts', 'shares', 'share_revoked']),
  wearerId: z.string().optional(),
});

export interface RealtimeOptions extends Omit<ApiClientOptions, 'fetch'> {
  openWebSocket(url: string): WebSocket;
  /** Receives every event but heartbeats. After `ready`, refetch: events may have been missed. */
  onEvent(event: InvalidationEvent): void;
  /** Receives failures that the connection recovers from by itself. */
  onError(error: unknown): void;
}

export interface RealtimeConnection {
  /** Poll while `isConnected` is false. */
  state: StoreApi<{ isConnected: boolean }>;
  /** Connects now, with the current token, and reconnects until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

export function createRealtimeConnection(options: RealtimeOptions): RealtimeConnection {
  const { startTimer = startSystemTimer } = options;
  const state = createStore(() => ({ isConnected: false }));
  let socket: WebSocket | null = null;
  let cancelTimer: (() => void) | undefined;
  let attemptNumber = 0;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number) {
    cancelTimer?.();
    cancelTimer = startTimer(callback, delayMs);
  }

  function disconnect() {
    attemptNumber += 1;
    cancelTimer?.();
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
    state.setState({ isConnected: false });
  }

  function scheduleReconnect() {
    disconnect();
    failureCount += 1;
    replaceTimer(connect, calculateBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS));
  }

  function handleMessage(message: MessageEvent<string>) {
    replaceTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    // A newer server may send event types that this release does not know.
    const { data: event } = eventSchema.safeParse(JSON.parse(message.data));
    if (!event || event.type === 'heartbeat') return;
    if (event.type === 'ready') {
      failureCount = 0;
      state.setState({ isConnected: true });
    }
    options.onEvent(event);
  }

  async function openSocket() {
    const currentAttemptNumber = attemptNumber;
    const token = await options.getToken();
    if (currentAttemptNumber !== attemptNumber) return;
    if (token === null) return disconnect();

    socket = options.openWebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized?.(token);
    };
  }

  function connect() {
    disconnect();
    replaceTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    openSocket().catch(options.onError);
  }

  return { state, connect, disconnect };
}
