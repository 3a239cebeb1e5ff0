import { FakeClock } from '../../dev/fakes/FakeClock';
import { describeError, isTransientError } from './apiError';
import { createApiClient } from './client';
import { fetchAllRecords } from './fetchAllRecords';
import { REQUEST_TIMEOUT_MS } from './transport';

const clock = new FakeClock();

function createClient(fetch, options = {}) {
  return createApiClient({
    serverUrl: 'https://api.kindose.test',
    fetch,
    getToken: () => 'token-1',
    startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
    ...options,
  });
}

const respondWithProblem = (status, code) => async () => Response.json({ code }, { status });
const stallUntilAbort = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

test('sends the bearer token', async () => {
  const fetch = jest.fn(async () => Response.json({ shares: [] }));
  await createClient(fetch).listShares();

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('times out after 15 s', async () => {
  const error = createClient(stallUntilAbort)
    .listShares()
    .catch((cause) => cause);
  await clock.advance(REQUEST_TIMEOUT_MS);

  expect(await error).toMatchObject({ status: 0, code: 'timeout' });
});

test('reports the token that got a 401', async () => {
  const onUnauthorized = jest.fn();
  const api = createClient(respondWithProblem(401, 'unauthorized'), { onUnauthorized });

  await expect(api.listShares()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test('does not report a wrong password as an ended login', async () => {
  const onUnauthorized = jest.fn();
  const api = createClient(respondWithProblem(401, 'invalid_credentials'), { onUnauthorized });

  await expect(api.logIn({ email: 'a@b.c', password: 'x' })).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ['a proxy’s error page', 502, 'Kindose is unavailable right now. Please try again shortly.'],
  ['a captive portal’s page', 200, 'Can’t reach Kindose. Check your connection and try again.'],
])('treats %s as a transient failure', async (_name, status, expectedText) => {
  const api = createClient(async () => new Response('<html></html>', { status }));
  const error = await api.listShares().catch((cause) => cause);

  expect(isTransientError(error)).toBe(true);
  expect(describeError(error)).toBe(expectedText);
});

test('fetchAllRecords follows the cursor and keeps the period', async () => {
  const listRecords = jest
    .fn()
    .mockResolvedValueOnce({ records: ['first'], nextCursor: 'a', hasMore: true })
    .mockResolvedValueOnce({ records: ['second'], nextCursor: 'b', hasMore: false });
  const period = { startTime: '2026-03-01T00:00:00Z', endTime: '2026-03-02T00:00:00Z' };

  const result = await fetchAllRecords({ listRecords }, 'wearer-1', period);

  expect(result).toEqual({ records: ['first', 'second'], nextCursor: 'b' });
  expect(listRecords.mock.calls[1][1]).toEqual({ ...period, since: 'a' });
});

test('sends the phone’s time with each upload', async () => {
  const fetch = jest.fn(async () => Response.json({ results: [] }));
  await createClient(fetch, { getTimeMs: () => 1000 }).syncRecords([]);

  expect((await fetch.mock.calls[0][0].json()).sentAt).toBe('1970-01-01T00:00:01.000Z');
});
