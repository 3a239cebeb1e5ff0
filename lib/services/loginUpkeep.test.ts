import { MINUTE_MS } from '../units/time';
import { RENEWAL_INTERVAL_MS } from './loginUpkeep';
import { createTestWorld } from '../../dev/testing/createTestWorld';

let world;
let phone;

beforeEach(async () => {
  world = createTestWorld();
  phone = await world.startPhoneAs(world.dana);
});

afterEach(() => world.stopPhones());

const getLogin = () => world.server.data.logins[0];

async function changeNotificationPermission(status) {
  phone.adapters.permissions.setStatus('notifications', status);
  phone.adapters.lifecycle.setInForeground(true);
  await world.clock.advance(0);
}

test('the push token follows the notification permission', async () => {
  expect(getLogin().pushToken).toBe('fake-push-token');

  await changeNotificationPermission('denied');
  expect(getLogin().pushToken).toBeNull();

  await changeNotificationPermission('granted');
  expect(getLogin().pushToken).toBe('fake-push-token');
});

test('registers a changed push token once the server is reachable', async () => {
  world.server.setReachable(false);
  phone.adapters.notifications.changePushToken({ token: 'new-token', platform: 'ios' });
  await world.clock.advance(MINUTE_MS);
  world.server.setReachable(true);
  await world.clock.advance(5 * MINUTE_MS);

  expect(getLogin().pushToken).toBe('new-token');
});

test('renews the token while the app stays in the background', async () => {
  phone.adapters.lifecycle.setInForeground(false);
  const login = getLogin();
  const earlierTokenCount = login.tokens.length;
  await world.clock.advance(RENEWAL_INTERVAL_MS);
  login.tokens = login.tokens.slice(earlierTokenCount);

  await expect(phone.api.getAccount()).resolves.toEqual(world.dana);
});
