import { FakeDatabases } from '../../dev/fakes/FakeDatabases';
import { migrateDatabase } from './migrations';
import { openRecordStore } from './recordStore';

const CARBS = { id: 'carbs-1', grams: 40, at: '2026-03-02T12:00:00.000Z' };

const openStore = (databases = new FakeDatabases(), accountId = 'wearer-1') =>
  openRecordStore(databases, accountId);
const saveCarbs = (store, draft) => store.transact((tx) => tx.saveRecord('carb_entries', draft));

test('raises the version on each change', async () => {
  const store = await openStore();
  await saveCarbs(store, CARBS);
  expect(await saveCarbs(store, { ...CARBS, grams: 45 })).toMatchObject({ version: 2, grams: 45 });
});

test('keeps the version and notifies nobody when nothing changed', async () => {
  const store = await openStore();
  await saveCarbs(store, CARBS);
  const listener = jest.fn();
  store.subscribe(listener);
  expect((await saveCarbs(store, CARBS)).version).toBe(1);
  expect(listener).not.toHaveBeenCalled();
});

test('rolls back every write of a failed transaction', async () => {
  const store = await openStore();
  const transaction = store.transact(async (tx) => {
    await tx.saveRecord('carb_entries', CARBS);
    await tx.setLocalState('cursor', 7);
    throw new Error('interrupted');
  });
  await expect(transaction).rejects.toThrow('interrupted');
  expect(await store.listRecords('carb_entries')).toEqual([]);
  expect(await store.getLocalState('cursor')).toBeNull();
});

test('serialises overlapping transactions', async () => {
  const store = await openStore();
  const incrementCounter = () =>
    store.transact(async (tx) => tx.setLocalState('count', (await tx.getLocalState('count')) + 1));
  await Promise.all(Array.from({ length: 20 }, incrementCounter));
  expect(await store.getLocalState('count')).toBe(20);
});

test('leaves tombstones out of lists', async () => {
  const store = await openStore();
  await saveCarbs(store, { ...CARBS, deletedAt: CARBS.at });
  expect(await store.listRecords('carb_entries')).toEqual([]);
});

test('includes startMs and excludes endMs', async () => {
  const store = await openStore();
  await saveCarbs(store, CARBS);
  const timeMs = Date.parse(CARBS.at);
  expect(await store.listRecords('carb_entries', { startMs: timeMs })).toHaveLength(1);
  expect(await store.listRecords('carb_entries', { endMs: timeMs })).toHaveLength(0);
});

test('stores SQL in a name as text', async () => {
  const store = await openStore();
  const name = "'); DROP TABLE records; --";
  const program = { id: 'program-1', name, segments: [], active: false };
  await store.transact((tx) => tx.saveRecord('basal_programs', program));
  expect(
    await store.listRecords('basal_programs', { where: { name, active: false } }),
  ).toHaveLength(1);
});

test('hides one account’s records from another', async () => {
  const databases = new FakeDatabases();
  await saveCarbs(await openStore(databases, 'wearer-1'), CARBS);
  const otherStore = await openStore(databases, 'wearer-2');
  expect(await otherStore.listRecords('carb_entries')).toEqual([]);
});

describe('migrateDatabase', () => {
  const FIRST = 'CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES (1)';

  test('applies only the new migrations and keeps stored rows', async () => {
    const database = await new FakeDatabases().open('test');
    await migrateDatabase(database, [FIRST]);
    await migrateDatabase(database, [FIRST, 'ALTER TABLE notes ADD COLUMN tag TEXT']);
    expect(await database.queryRows('SELECT * FROM notes', [])).toEqual([{ text: '1', tag: null }]);
  });

  test('leaves the earlier version intact when a migration fails', async () => {
    const database = await new FakeDatabases().open('test');
    await expect(
      migrateDatabase(database, [FIRST, 'DELETE FROM notes; INVALID']),
    ).rejects.toThrow();
    expect(await database.queryRows('SELECT * FROM notes', [])).toHaveLength(1);
  });

  test('refuses a database from a later release', async () => {
    const database = await new FakeDatabases().open('test');
    await migrateDatabase(database, [FIRST]);
    await expect(migrateDatabase(database, [])).rejects.toThrow('version 1 exceeds supported 0');
  });
});

test('commits nothing between the reads of one read task', async () => {
  const store = await openStore();
  const counts = store.read(async (reader) => [
    (await reader.listRecords('carb_entries')).length,
    (await reader.listRecords('carb_entries')).length,
  ]);
  await saveCarbs(store, CARBS);
  expect(await counts).toEqual([0, 0]);
});
