import { FakeEventSocket } from '../../dev/fakes/api/FakeEventSocket';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createRealtimeConnection, HEARTBEAT_TIMEOUT_MS } from './realtime';
import { calculateBackoffMs } from './timers';

async function connectSocket() {
  const clock = new FakeClock();
  const sockets = [];
  const options = {
    serverUrl: 'https://api.kindose.test',
    getToken: () => 'token-1',
    startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
    openWebSocket: jest.fn(() => {
      sockets.push(new FakeEventSocket((socket) => socket.emitEvent({ type: 'ready' })));
      return sockets.at(-1);
    }),
    onEvent: jest.fn(),
    onError: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const connection = createRealtimeConnection(options);
  connection.connect();
  await clock.advance(0);
  sockets[0].onopen();
  await clock.advance(0);
  return { ...options, clock, connection, sockets };
}

test('sends the token in the first message and not in the URL', async () => {
  const { connection, openWebSocket, sockets } = await connectSocket();

  expect(openWebSocket).toHaveBeenCalledWith('wss://api.kindose.test/events');
  expect(sockets[0].token).toBe('token-1');
  expect(connection.state.getState().isConnected).toBe(true);
});

test('passes on events, but no heartbeat or unknown type', async () => {
  const { clock, onEvent, sockets } = await connectSocket();
  ['heartbeat', 'future_type', 'records'].forEach((type) => sockets[0].emitEvent({ type }));
  await clock.advance(0);

  expect(onEvent.mock.calls.flat()).toEqual([{ type: 'ready' }, { type: 'records' }]);
});

test('replaces a socket whose heartbeats stop', async () => {
  const { clock, connection, sockets } = await connectSocket();
  await clock.advance(30_000);
  sockets[0].emitEvent({ type: 'heartbeat' });
  await clock.advance(HEARTBEAT_TIMEOUT_MS - 1);
  expect(connection.state.getState().isConnected).toBe(true);

  await clock.advance(1001);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('reports close code 4401 as an ended login', async () => {
  const { clock, onUnauthorized, sockets } = await connectSocket();
  sockets[0].close(4401);
  await clock.advance(0);

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test('does not reconnect after disconnect', async () => {
  const { clock, connection, sockets } = await connectSocket();
  connection.disconnect();
  await clock.advance(10 * HEARTBEAT_TIMEOUT_MS);

  expect(sockets).toHaveLength(1);
});

test.each([
  [1, 500, 1000],
  [3, 2000, 4000],
  [5000, 7500, 15_000],
])('backs off after failure %i by %i to %i ms', (failureCount, minMs, maxMs) => {
  const delayMs = calculateBackoffMs(failureCount, 15_000);

  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
