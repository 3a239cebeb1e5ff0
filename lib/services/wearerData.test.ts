import { createTestWorld } from '../../dev/testing/createTestWorld';

const QUERY_KEY = ['records', 'history'];

let world;
let phone;

beforeEach(async () => {
  world = createTestWorld();
  phone = await world.startPhoneAs(world.mia);
  phone.queryClient.setQueryData(QUERY_KEY, []);
});

afterEach(() => world.stopPhones());

async function commitChanges(...tables) {
  await phone.getRecords().transact(async (transaction) => {
    tables.forEach(transaction.markTableChanged);
  });
  await world.clock.advance(0);
}

const isQueryInvalidated = () => phone.queryClient.getQueryState(QUERY_KEY).isInvalidated;

test('a commit of a device’s status alone keeps the record queries', async () => {
  await commitChanges('devices');
  expect(isQueryInvalidated()).toBe(false);
});

test('a commit of a device’s status and a reading invalidates the record queries', async () => {
  await commitChanges('devices', 'glucose_readings');
  expect(isQueryInvalidated()).toBe(true);
});
