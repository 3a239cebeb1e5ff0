import { FakeDatabases } from '../../dev/fakes/FakeDatabases';
import { createPeriod } from '../stats/testing/recordBuilders';
import { createLocalRecordSource } from './recordSource';
import { openRecordStore } from './recordStore';

const PERIOD = createPeriod('2026-03-10T00:00:00Z', '2026-03-11T00:00:00Z');

async function readPeriod(table, drafts) {
  const store = await openRecordStore(new FakeDatabases(), 'wearer-1');
  await store.transact(async (transaction) => {
    for (const draft of drafts) await transaction.saveRecord(table, draft);
  });
  return createLocalRecordSource(store).readPeriod(PERIOD);
}

const listIds = (records) => records.map(({ id }) => id);

test('a period includes its start and excludes its end, oldest first', async () => {
  const { carbEntries } = await readPeriod('carb_entries', [
    { id: 'end', at: '2026-03-11T00:00:00.000Z' },
    { id: 'last', at: '2026-03-10T23:59:59.999Z' },
    { id: 'start', at: '2026-03-10T00:00:00.000Z' },
    { id: 'before', at: '2026-03-09T23:59:59.999Z' },
  ]);
  expect(listIds(carbEntries)).toEqual(['start', 'last']);
});

test('a period includes the basal events of one patch lifetime before it, and one more', async () => {
  const { basalEvents } = await readPeriod('basal_events', [
    { id: 'superseded', at: '2026-02-01T00:00:00.000Z' },
    { id: 'in-force', at: '2026-02-02T00:00:00.000Z' },
    { id: 'deleted', at: '2026-02-03T00:00:00.000Z', deletedAt: '2026-02-04T00:00:00.000Z' },
    { id: 'overlapping', at: '2026-03-08T00:00:00.000Z' },
    { id: 'within', at: '2026-03-10T08:00:00.000Z' },
  ]);
  expect(listIds(basalEvents)).toEqual(['in-force', 'overlapping', 'within']);
});

test('a period includes the settings, which have no time', async () => {
  const { settings } = await readPeriod('settings', [{ id: 'wearer-1', unit: 'mmol' }]);
  expect(settings).toMatchObject({ unit: 'mmol' });
});
