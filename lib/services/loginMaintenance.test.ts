import { MINUTE_MS } from '../units/time';
import { RENEWAL_INTERVAL_MS } from './loginMaintenance';
import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';

let environment;
let phone;

beforeEach(async () => {
  environment = createTestEnvironment();
  phone = await environment.startPhoneAs(environment.dana);
});

afterEach(() => environment.stopPhones());

const getLogin = () => environment.server.data.logins[0];

async function changeNotificationPermission(status) {
  phone.adapters.permissions.setStatus('notifications', status);
  phone.adapters.lifecycle.setInForeground(true);
  await environment.clock.advance(0);
}

test('the push token follows the notification permission', async () => {
  expect(getLogin().pushToken).toBe('fake-push-token');

  await changeNotificationPermission('denied');
  expect(getLogin().pushToken).toBeNull();

  await changeNotificationPermission('granted');
  expect(getLogin().pushToken).toBe('fake-push-token');
});

test('registers a changed push token once the server is reachable', async () => {
  environment.server.setReachable(false);
  phone.adapters.notifications.changePushToken({ token: 'new-token', platform: 'ios' });
  await environment.clock.advance(MINUTE_MS);
  environment.server.setReachable(true);
  await environment.clock.advance(5 * MINUTE_MS);

  expect(getLogin().pushToken).toBe('new-token');
});

test('renews the token while the app stays in the background', async () => {
  phone.adapters.lifecycle.setInForeground(false);
  const login = getLogin();
  const earlierTokenCount = login.tokens.length;
  await environment.clock.advance(RENEWAL_INTERVAL_MS);
  login.tokens = login.tokens.slice(earlierTokenCount);

  await expect(phone.api.getAccount()).resolves.toEqual(environment.dana);
});
