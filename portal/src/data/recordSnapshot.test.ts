import { createCarbs, createPeriod } from '../../../lib/stats/testing/recordBuilders';
import { fetchRecordSnapshot } from './recordSnapshot';

const request = { wearerId: 'mia', period: createPeriod('2026-03-02', '2026-03-03') };
const carbs = createCarbs('2026-03-02T12:00Z', 17);

async function loadAndRefresh(changes) {
  const api = {
    listRecords: jest
      .fn()
      .mockResolvedValueOnce({ records: [carbs], nextCursor: '1', hasMore: false })
      .mockResolvedValueOnce({ records: changes, nextCursor: '2', hasMore: false }),
  };
  const previous = await fetchRecordSnapshot(api, request);
  return { api, previous, next: await fetchRecordSnapshot(api, { ...request, previous }) };
}

test('a refresh reads only the changes since the last cursor', async () => {
  const { api, next } = await loadAndRefresh([]);
  expect(api.listRecords).toHaveBeenLastCalledWith('mia', { since: '1' }, undefined);
  expect(next.cursor).toBe('2');
});

test('a tombstone removes its record', async () => {
  const payload = { ...carbs.payload, version: 2, deletedAt: '2026-03-02T13:00:00.000Z' };
  const { next } = await loadAndRefresh([{ ...carbs, payload }]);
  expect(next.recordSet.carbEntries).toEqual([]);
});

test('a patch status alone keeps the same record set', async () => {
  const { previous, next } = await loadAndRefresh([{ table: 'devices', payload: { id: 'patch' } }]);
  expect(next.recordSet).toBe(previous.recordSet);
});
