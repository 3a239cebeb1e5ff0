import { saveSettings, saveTimeZone } from '../account/settingsRecord';
import { readSettings } from '../records/settingsQueries';
import { countUnsyncedRecords } from '../records/syncQueries';
import { DEFAULT_SETTINGS } from '../units/defaultSettings';
import { HOUR_MS, toIsoTime } from '../units/time';
import { restoreRecords } from './restoreRecords';
import { createSyncFixture } from '../../dev/testing/createSyncFixture';
import { createCarbEntry, saveCarbEntries, START_TIME_MS } from '../../dev/testing/syncRecords';

const START_TIME = toIsoTime(START_TIME_MS);

let fixture;

function storeOnServer(table, ...payloads) {
  const records = payloads.map((payload) => ({ table, payload: { version: 1, ...payload } }));
  fixture.server.saveRecords(fixture.wearer.id, records);
}

function storeSettingsOnServer(values) {
  storeOnServer('settings', { ...DEFAULT_SETTINGS, id: fixture.wearer.id, ...values });
}

const restore = () => restoreRecords(fixture.api, fixture.records);
const listGrams = async () =>
  (await fixture.records.listRecords('carb_entries')).map(({ grams }) => grams);

beforeEach(async () => {
  fixture = await createSyncFixture();
});

test('restores records as synced, and hides deleted ones', async () => {
  const entry = createCarbEntry(40);
  storeOnServer('carb_entries', entry, { ...createCarbEntry(17), deletedAt: START_TIME });
  await restore();

  expect(await fixture.records.listRecords('carb_entries')).toEqual([{ ...entry, version: 1 }]);
  expect(await countUnsyncedRecords(fixture.records)).toEqual({ pendingCount: 0, failedCount: 0 });
});

test('resumes at the page that failed', async () => {
  const { server } = fixture;
  storeOnServer('carb_entries', ...[1, 2, 3, 4, 5].map((grams) => createCarbEntry(grams)));
  server.data.pageSize = 2;
  server.requests.length = 0;
  server.getFault = () => (server.requests.length === 3 ? 'unreachable' : null);
  await expect(restore()).rejects.toMatchObject({ code: 'network' });
  await restore();

  expect(await listGrams()).toEqual([1, 2, 3, 4, 5]);
  expect(server.requests).toHaveLength(4);
});

test('unpairs a device on this phone only', async () => {
  storeOnServer('devices', { id: 'patch-1', kind: 'patch', state: 'active', pairedAt: START_TIME });
  await restore();

  expect(await fixture.records.listRecords('devices')).toMatchObject([{ state: 'removed' }]);
  expect((await countUnsyncedRecords(fixture.records)).pendingCount).toBe(0);
});

test('keeps a pending record over a newer stored version', async () => {
  const entry = createCarbEntry(40);
  await saveCarbEntries(fixture.records, [entry]);
  storeOnServer('carb_entries', { ...entry, grams: 10, version: 4 });
  await restore();

  expect(await listGrams()).toEqual([40]);
});

test('replaces pending default settings with the stored ones', async () => {
  await saveTimeZone(fixture.records, 'Europe/Paris');
  storeSettingsOnServer({ maxBolus: 3, changedAt: START_TIME });
  await restore();

  expect((await readSettings(fixture.records)).maxBolus).toBe(3);
});

test('keeps pending settings that were changed after the stored ones', async () => {
  await fixture.records.transact((transaction) =>
    saveSettings(transaction, { maxBolus: 6 }, START_TIME_MS + HOUR_MS),
  );
  storeSettingsOnServer({ maxBolus: 3, changedAt: START_TIME, version: 5 });
  await restore();

  expect((await readSettings(fixture.records)).maxBolus).toBe(6);
});
