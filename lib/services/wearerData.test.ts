import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';

const QUERY_KEY = ['records', 'history'];

let environment;
let phone;

beforeEach(async () => {
  environment = createTestEnvironment();
  phone = await environment.startPhoneAs(environment.mia);
  phone.queryClient.setQueryData(QUERY_KEY, []);
});

afterEach(() => environment.stopPhones());

async function commitChanges(...tables) {
  await phone.getRecords().transact(async (transaction) => {
    tables.forEach(transaction.markTableChanged);
  });
  await environment.clock.advance(0);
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
