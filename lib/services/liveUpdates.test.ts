import { QueryObserver } from '@tanstack/react-query';

import { createCarbEntry } from '../../dev/testing/syncRecords';
import { POLL_INTERVAL_MS } from './liveUpdates';
import { createTestWorld } from '../../dev/testing/createTestWorld';

let world;
let phone;
let share;

beforeEach(async () => {
  world = createTestWorld();
  share = world.server.addActiveShare(world.mia, world.dana);
  phone = await world.startPhoneAs(world.dana);
});

afterEach(() => world.stopPhones());

/** Observes Mia's records as a mounted screen would. */
async function observeRecords() {
  const observer = new QueryObserver(phone.queryClient, {
    queryKey: ['wearers', world.mia.id, 'records'],
    queryFn: async () => (await phone.api.listRecords(world.mia.id, {})).records,
  });
  observer.subscribe(() => undefined);
  await world.clock.advance(0);
  return () => observer.getCurrentResult().data;
}

function uploadCarbs() {
  const payload = { ...createCarbEntry(40), version: 1 };
  world.server.saveRecords(world.mia.id, [{ table: 'carb_entries', payload }]);
}

function blockSocket() {
  world.server.setReachable(false);
  world.server.getFault = ({ route }) => (route === 'get /events' ? 'unreachable' : null);
}

test('refetches a wearer’s data on their upload', async () => {
  const getData = await observeRecords();
  uploadCarbs();
  await world.clock.advance(0);

  expect(getData()).toHaveLength(1);
});

test('polls while the socket is down', async () => {
  const getData = await observeRecords();
  blockSocket();
  uploadCarbs();
  await world.clock.advance(POLL_INTERVAL_MS);

  expect(getData()).toHaveLength(1);
});

test('refetches on a push', async () => {
  const getData = await observeRecords();
  blockSocket();
  uploadCarbs();
  phone.adapters.notifications.receivePush({ kind: 'alarm', wearerId: world.mia.id });
  await world.clock.advance(0);

  expect(getData()).toHaveLength(1);
});

test('drops a wearer’s data on a revoke, before any refetch answers', async () => {
  const getData = await observeRecords();
  world.server.getFault = () => 'stalled';
  world.server.revokeShare(share);
  await world.clock.advance(0);

  expect(getData()).toBeUndefined();
});

test('drops a wearer’s data on a 403', async () => {
  const getData = await observeRecords();
  blockSocket();
  world.server.revokeShare(share);
  await world.clock.advance(POLL_INTERVAL_MS);

  expect(getData()).toBeUndefined();
});

test('drops a guardian’s cache when their login ends', async () => {
  await observeRecords();
  await world.endLogins(world.dana);

  expect(phone.queryClient.getQueryCache().getAll()).toEqual([]);
});
