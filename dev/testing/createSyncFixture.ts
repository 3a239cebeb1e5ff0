import { FAKE_PASSWORD, FakeApi } from '../fakes/api/FakeApi';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeClock } from '../fakes/FakeClock';
import { createApiClient } from '../../lib/api/client';
import { openRecordStore } from '../../lib/records/recordStore';

/** Returns a signed-in wearer's empty record store, and the in-memory server behind `api`. */
export async function createSyncFixture() {
  const clock = new FakeClock();
  const server = new FakeApi(clock);
  const adapters = createFakeAdapters({ clock, http: server });
  const wearer = server.addAccount('wearer', 'Mia');
  const api = createApiClient({
    serverUrl: server.serverUrl,
    fetch: (request) => server.fetch(request),
    getToken: () => token,
    startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
  });
  const { token } = await api.logIn({ email: wearer.email, password: FAKE_PASSWORD });
  const records = await openRecordStore(adapters.databases, wearer.id);

  return {
    adapters,
    api,
    clock,
    records,
    server,
    wearer,
    getStoredRecords: () => server.getRecords(wearer.id),
    listBatches: () =>
      server.requests.filter(({ route }) => route === 'post /sync').map(({ body }) => body.records),
  };
}
