import { FakeDatabases } from '../../dev/fakes/FakeDatabases';
import { openRecordStore } from './recordStore';
import { saveSyncResults } from './syncQueries';

// Alarms and doses wait in the same queue as this statement.
it('stores sync results without scanning the records table', async () => {
  const records = await openRecordStore(new FakeDatabases(), 'mia');
  const planSteps = [];

  await records.transact((transaction) => {
    async function explainStatement(sql, parameters) {
      const rows = await transaction.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...rows.map(({ detail }) => detail));
    }
    return saveSyncResults({ ...transaction, run: explainStatement }, [], []);
  });

  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH records/));
  expect(planSteps).not.toContainEqual(expect.stringMatching(/^SCAN records/));
});
