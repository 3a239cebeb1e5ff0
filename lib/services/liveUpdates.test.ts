import { QueryObserver } from '@tanstack/react-query';

import { createCarbEntry } from '../../dev/testing/syncRecords';
import { POLL_INTERVAL_MS } from './liveUpdates';
import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';

let environment;
let phone;
let share;

beforeEach(async () => {
  environment = createTestEnvironment();
  share = environment.server.addActiveShare(environment.mia, environment.dana);
  phone = await environment.startPhoneAs(environment.dana);
});

afterEach(() => environment.stopPhones());

/** Observes Mia's records as a mounted screen would. */
async function observeRecords() {
  const observer = new QueryObserver(phone.queryClient, {
    queryKey: ['wearers', environment.mia.id, 'records'],
    queryFn: async () => (await phone.api.listRecords(environment.mia.id, {})).records,
  });
  observer.subscribe(() => undefined);
  await environment.clock.advance(0);
  return () => observer.getCurrentResult().data;
}

function uploadCarbs() {
  const payload = { ...createCarbEntry(40), version: 1 };
  environment.server.saveRecords(environment.mia.id, [{ table: 'carb_entries', payload }]);
}

function blockSocket() {
  environment.server.setReachable(false);
  environment.server.getFault = ({ route }) => (route === 'get /events' ? 'unreachable' : null);
}

test('refetches a wearer’s data on their upload', async () => {
  const getData = await observeRecords();
  uploadCarbs();
  await environment.clock.advance(0);

  expect(getData()).toHaveLength(1);
});

test('polls while the socket is down', async () => {
  const getData = await observeRecords();
  blockSocket();
  uploadCarbs();
  await environment.clock.advance(POLL_INTERVAL_MS);

  expect(getData()).toHaveLength(1);
});

test('refetches on a push', async () => {
  const getData = await observeRecords();
  blockSocket();
  uploadCarbs();
  phone.adapters.notifications.receivePush({ kind: 'alarm', wearerId: environment.mia.id });
  await environment.clock.advance(0);

  expect(getData()).toHaveLength(1);
});

test('drops a wearer’s data on a revoke, before any refetch answers', async () => {
  const getData = await observeRecords();
  environment.server.getFault = () => 'stalled';
  environment.server.revokeShare(share);
  await environment.clock.advance(0);

  expect(getData()).toBeUndefined();
});

test('drops a wearer’s data on a 403', async () => {
  const getData = await observeRecords();
  blockSocket();
  environment.server.revokeShare(share);
  await environment.clock.advance(POLL_INTERVAL_MS);

  expect(getData()).toBeUndefined();
});

test('drops a guardian’s cache when their login ends', async () => {
  await observeRecords();
  await environment.endLogins(environment.dana);

  expect(phone.queryClient.getQueryCache().getAll()).toEqual([]);
});
