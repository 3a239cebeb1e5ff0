import { Problem } from '../../dev/fakes/api/routeTypes';
import { REQUEST_TIMEOUT_MS } from '../api/transport';
import { saveGlucoseReading } from '../alarms/glucoseAlarms';
import { HOUR_MS, MINUTE_MS } from '../units/time';
import { getSyncQueueKey, MAX_QUEUE_LENGTH } from './syncQueue';
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_BACKLOG_BACKOFF_MS,
  MAX_URGENT_BACKOFF_MS,
  startSyncService,
} from './syncService';
import { createSyncFixture } from '../../dev/testing/createSyncFixture';
import {
  createCarbEntry,
  createReading,
  saveCarbEntries,
  START_TIME_MS,
} from '../../dev/testing/syncRecords';

let fixture;
let sync;

async function startSync() {
  sync = await startSyncService(fixture);
  await fixture.clock.advance(0);
}

async function saveCarbs(...entries) {
  await saveCarbEntries(fixture.records, entries);
  await fixture.clock.advance(0);
}

async function saveLowReading() {
  const nowMs = fixture.clock.getTimeMs();
  await fixture.records.transact((transaction) =>
    saveGlucoseReading(transaction, createReading(52, nowMs), nowMs),
  );
  await fixture.clock.advance(0);
}

const createBacklog = (count) =>
  Array.from({ length: count }, (_, index) => createCarbEntry(10, START_TIME_MS - HOUR_MS + index));
const listStoredGrams = () => fixture.getStoredRecords().carbEntries.map(({ grams }) => grams);
const readQueueJson = () =>
  fixture.adapters.keyValueStorage.items.get(getSyncQueueKey(fixture.wearer.id));
const hasCarbs = ({ body }) => body.records.some(({ table }) => table === 'carb_entries');

beforeEach(async () => {
  fixture = await createSyncFixture();
  await startSync();
  fixture.server.requests.length = 0;
});

afterEach(() => sync.stop());

describe('uploads', () => {
  test('uploads a saved record without waiting for a timer', async () => {
    await saveCarbs(createCarbEntry(40));

    expect(listStoredGrams()).toEqual([40]);
    expect(sync.state.getState()).toMatchObject({ pendingCount: 0, isRetrying: false });
  });

  test('uploads a backlog oldest first, in batches of at most 500', async () => {
    const backlog = createBacklog(1100);
    await saveCarbs(...[...backlog].reverse());

    const batches = fixture.listBatches();
    expect(batches.map((batch) => batch.length)).toEqual([500, 500, 100]);
    expect(batches.flat().map(({ payload }) => payload.id)).toEqual(backlog.map(({ id }) => id));
  });

  test('keeps each request under 1 MB', async () => {
    await saveCarbs(...createBacklog(30).map((entry) => ({ ...entry, note: 'ü'.repeat(30_000) })));

    const byteCounts = fixture
      .listBatches()
      .map((batch) => Buffer.byteLength(JSON.stringify(batch)));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(listStoredGrams()).toHaveLength(30);
  });

  test('sends an empty batch after 5 minutes without an upload', async () => {
    await fixture.clock.advance(HEARTBEAT_INTERVAL_MS - 1);
    expect(fixture.listBatches()).toEqual([]);

    await fixture.clock.advance(1);
    expect(fixture.listBatches()).toEqual([[]]);
  });

  test('uploads an edit that was saved while its earlier version was in flight', async () => {
    const entry = createCarbEntry(10);
    fixture.server.getFault = () => {
      void saveCarbEntries(fixture.records, [{ ...entry, grams: 20 }]);
      return null;
    };
    await saveCarbs(entry);

    expect(listStoredGrams()).toEqual([20]);
  });
});

describe('queue', () => {
  test('bounds the stored queue, and still uploads every record', async () => {
    fixture.server.setReachable(false);
    await saveCarbs(...createBacklog(MAX_QUEUE_LENGTH + 300));
    expect(JSON.parse(readQueueJson())).toHaveLength(MAX_QUEUE_LENGTH);
    expect(readQueueJson().length).toBeLessThan(500_000);

    fixture.server.setReachable(true);
    await sync.syncNow();
    expect(listStoredGrams()).toHaveLength(MAX_QUEUE_LENGTH + 300);
    expect(readQueueJson()).toBe('[]');
  });

  test('uploads at start a record that was committed without a queue entry', async () => {
    await sync.stop();
    await saveCarbs(createCarbEntry(40));
    await startSync();

    expect(listStoredGrams()).toEqual([40]);
  });

  test('uploads while key-value storage fails', async () => {
    await sync.stop();
    fixture.adapters.keyValueStorage.error = new Error('disk full');
    await startSync();
    await saveCarbs(createCarbEntry(40));

    expect(listStoredGrams()).toEqual([40]);
  });
});

describe('failures', () => {
  test('backs off up to the cap, and keeps retrying', async () => {
    fixture.server.setReachable(false);
    await saveCarbs(createCarbEntry(40));
    await fixture.clock.advance(10 * MINUTE_MS);
    expect(fixture.listBatches().length).toBeLessThan(35);
    expect(sync.state.getState()).toMatchObject({ pendingCount: 1, isRetrying: true });

    fixture.server.setReachable(true);
    await fixture.clock.advance(MAX_BACKLOG_BACKOFF_MS);
    expect(listStoredGrams()).toEqual([40]);
  });

  test('uploads at once when the network returns', async () => {
    fixture.server.setReachable(false);
    await saveCarbs(createCarbEntry(40));
    fixture.server.setReachable(true);
    fixture.adapters.network.setOnline(true);
    await fixture.clock.advance(0);

    expect(listStoredGrams()).toEqual([40]);
  });

  test('shrinks the batch until a slow connection finishes one', async () => {
    fixture.server.getFault = ({ body }) => (body.records.length > 200 ? 'stalled' : null);
    await saveCarbs(...createBacklog(500));
    await fixture.clock.advance(10 * REQUEST_TIMEOUT_MS);

    expect(listStoredGrams()).toHaveLength(500);
  });

  test.each([
    [401, 'unauthorized'],
    [408, 'unavailable'],
    [429, 'rate_limited'],
    [500, 'internal'],
  ])('keeps a record pending after a %i', async (status, code) => {
    fixture.server.getFault = () => new Problem(status, code);
    await saveCarbs(createCarbEntry(40));

    expect(sync.state.getState()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });

  test('S1: a deletion and a re-entry that upload twice total once', async () => {
    const entry = createCarbEntry(17);
    await saveCarbs(entry);
    fixture.server.getFault = () => 'responseLost';
    await saveCarbs({ ...entry, deletedAt: entry.at }, createCarbEntry(17));
    fixture.server.setReachable(true);
    await sync.syncNow();

    expect(fixture.listBatches().map((batch) => batch.length)).toEqual([1, 2, 2]);
    expect(listStoredGrams()).toEqual([17]);
  });

  test('S2: an invalid record fails alone, is not retried, and blocks no later alarm', async () => {
    fixture.server.data.validateRecord = ({ payload }) => (payload.grams > 300 ? 'grams' : null);
    const entries = createBacklog(10);
    entries[2].grams = 301;
    await saveCarbs(...entries);
    await saveLowReading();

    expect(listStoredGrams()).toHaveLength(9);
    expect(sync.state.getState()).toMatchObject({ pendingCount: 0, failedCount: 1 });
    expect(fixture.server.requests.filter(hasCarbs)).toHaveLength(1);
    expect(fixture.server.data.alerts).toHaveLength(1);
  });

  test('isolates the record for which the server refuses a whole request', async () => {
    fixture.server.getFault = ({ body }) =>
      body.records.some(({ payload }) => payload.grams === 3)
        ? new Problem(400, 'invalid_request')
        : null;
    await saveCarbs(...[1, 2, 3, 4, 5].map((grams) => createCarbEntry(grams)));

    expect(listStoredGrams()).toEqual([1, 2, 4, 5]);
    expect(sync.state.getState().failedCount).toBe(1);
  });

  test.each([1, 7])('sends a record above the stored version %i', async (version) => {
    const entry = createCarbEntry(40);
    const payload = { ...entry, grams: 10, version };
    fixture.server.saveRecords(fixture.wearer.id, [{ table: 'carb_entries', payload }]);
    await saveCarbs(entry);

    const expected = { ...entry, version: version + 1 };
    expect(fixture.getStoredRecords().carbEntries).toEqual([expected]);
    expect(await fixture.records.getRecord('carb_entries', entry.id)).toEqual(expected);
  });
});

describe('danger alarms', () => {
  test('go ahead of the backlog, with their reading', async () => {
    fixture.server.setReachable(false);
    await saveCarbs(...createBacklog(1200));
    await saveLowReading();
    fixture.server.setReachable(true);
    fixture.server.requests.length = 0;
    await sync.syncNow();

    expect(fixture.listBatches()[0].map(({ table }) => table)).toEqual([
      'glucose_readings',
      'alarms',
    ]);
  });

  test('upload while backlog requests stall', async () => {
    fixture.server.getFault = (request) => (hasCarbs(request) ? 'stalled' : null);
    await saveCarbs(...createBacklog(600));
    await saveLowReading();

    expect(fixture.getStoredRecords()).toMatchObject({
      carbEntries: [],
      alarms: [{ value: '52' }],
    });
  });

  test('do not wait for an earlier danger whose request stalls', async () => {
    fixture.server.getFault = () => 'stalled';
    await saveLowReading();
    fixture.server.setReachable(true);
    await saveLowReading();

    expect(fixture.server.data.alerts).toHaveLength(2);
  });

  test('reset the backoff', async () => {
    fixture.server.setReachable(false);
    await saveCarbs(createCarbEntry(40));
    await fixture.clock.advance(10 * MINUTE_MS);
    fixture.server.setReachable(true);
    await saveLowReading();

    expect(sync.state.getState().pendingCount).toBe(0);
  });

  test('reach the server within 5 s of its return, after a long outage', async () => {
    fixture.server.setReachable(false);
    await saveLowReading();
    await fixture.clock.advance(10 * MINUTE_MS);
    fixture.server.setReachable(true);
    await fixture.clock.advance(MAX_URGENT_BACKOFF_MS);

    expect(fixture.server.data.alerts).toHaveLength(1);
  });
});
