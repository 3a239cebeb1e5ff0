import { pairFakePatch } from '../../dev/testing/pairFakePatch';
import { saveSettings } from '../account/settingsRecord';
import { saveGlucoseReading } from '../alarms/glucoseAlarms';
import { readSettings } from '../records/settingsQueries';
import { createCarbEntry, createReading, saveCarbEntries } from '../../dev/testing/syncRecords';
import { MINUTE_MS } from '../units/time';
import { createTestEnvironment } from '../../dev/testing/createTestEnvironment';

let environment;

beforeEach(() => {
  environment = createTestEnvironment();
});

afterEach(() => environment.stopPhones());

async function logCarbs(phone, grams) {
  await saveCarbEntries(phone.getRecords(), [createCarbEntry(grams)]);
  await environment.clock.advance(0);
}

async function logLowReading(phone) {
  await phone
    .getRecords()
    .transact((transaction) =>
      saveGlucoseReading(transaction, createReading(52), environment.clock.getTimeMs()),
    );
  await environment.clock.advance(0);
}

const listServerGrams = ({ id }) =>
  environment.server.getRecords(id).carbEntries.map(({ grams }) => grams);

function listStoredData({ adapters }) {
  return [
    ...adapters.databases.listNames(),
    ...adapters.keyValueStorage.items.keys(),
    ...adapters.secureStorage.items.keys(),
    ...adapters.notifications.listScheduled(),
    ...adapters.notifications.listShown(),
  ];
}

describe('start-up', () => {
  test('a new wearer gets default settings in the phone’s time zone', async () => {
    environment.clock.timeZone = 'Europe/Paris';
    const phone = await environment.startPhone();
    const input = { displayName: 'Ada', email: 'ada@example.com', password: 'ten letters' };
    await phone.account.signUp({ ...input, role: 'wearer' });
    await environment.clock.advance(0);

    expect(phone.getState()).toMatchObject({ status: 'signedIn', needsPermissionsStep: true });
    expect(environment.server.getRecords(phone.getState().account.id).settings).toMatchObject({
      maxBolus: 10,
      carbRatio: null,
      timeZone: 'Europe/Paris',
      changedAt: null,
    });
  });

  test('a guardian’s phone opens no database', async () => {
    const phone = await environment.startPhoneAs(environment.dana);

    expect(phone.getState()).toMatchObject({ status: 'signedIn', wearer: null });
    expect(phone.adapters.databases.listNames()).toEqual([]);
  });

  test('opens the stored account offline', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    environment.server.setReachable(false);
    const restarted = await phone.restart();

    expect(restarted.getState()).toMatchObject({ status: 'signedIn', account: environment.mia });
  });

  test('stays signed in while secure storage is unreadable, and uploads afterwards', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    phone.adapters.secureStorage.error = new Error('keychain is locked');
    const restarted = await phone.restart();
    await logCarbs(restarted, 40);
    expect(restarted.getState()).toMatchObject({ status: 'signedIn', isSignInRequired: false });

    phone.adapters.secureStorage.error = null;
    await environment.clock.advance(MINUTE_MS);
    expect(listServerGrams(environment.mia)).toEqual([40]);
  });

  test('a failed start leaves an open danger to its notification, with no sound', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    await logLowReading(phone);
    await phone.getRecords().transact((writer) => writer.setLocalState('meter.pairing', 'corrupt'));
    const { adapters, getState } = await phone.restart();

    expect(getState().status).toBe('failed');
    expect(adapters.alarmSound.isRunning).toBe(false);
    expect(adapters.notifications.listScheduled()).toContainEqual(
      expect.objectContaining({ title: 'Low glucose: 52 mg/dL' }),
    );
  });

  test('reports unreadable storage as a failure, which a retry clears', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    phone.adapters.keyValueStorage.error = new Error('disk error');
    const restarted = await phone.restart();
    expect(restarted.getState().status).toBe('failed');

    phone.adapters.keyValueStorage.error = null;
    await restarted.account.start();
    expect(restarted.getState().status).toBe('signedIn');
  });
});

test('the background service runs from pairing until sign-out', async () => {
  const phone = await environment.startPhoneAs(environment.mia);
  const { backgroundService } = phone.adapters;
  expect(backgroundService.isRunning).toBe(false);

  await pairFakePatch(phone);
  expect(backgroundService.isRunning).toBe(true);

  await phone.account.signOut();
  expect(backgroundService.isRunning).toBe(false);
});

describe('an ended login', () => {
  test('S3: during a bolus, Cancel works and queued records upload after sign-in', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    const patch = await pairFakePatch(phone);
    const entries = { carbsG: null, glucoseMgdl: null, isGlucoseTyped: false };
    await patch.deliverBolus({ ...entries, units: 5, confirmation: patch.createConfirmation() });
    await environment.endLogins(environment.mia);
    const expectedGrams = Array.from({ length: 12 }, (_, index) => index + 1);
    for (const grams of expectedGrams) await logCarbs(phone, grams);
    await environment.clock.advance(19_000);
    await patch.cancelBolus();
    await phone.signIn(environment.mia);

    expect(listServerGrams(environment.mia)).toEqual(expectedGrams);
    expect(environment.server.getRecords(environment.mia.id)).toMatchObject({
      boluses: [{ state: 'cancelled', deliveredU: 0.5 }],
      devices: [{ state: 'active' }],
    });
    expect(patch.state.getState().connection).toBe('connected');
  });

  test('returns to sign-in while alarms keep working, also after a restart', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    await environment.endLogins(environment.mia);
    const restarted = await phone.restart();
    await logLowReading(restarted);

    expect(restarted.getState()).toMatchObject({ status: 'signedOut', isSignInRequired: true });
    expect(restarted.adapters.alarmSound.isRunning).toBe(true);
  });
});

describe('a second phone', () => {
  test('needs the wearer’s consent', async () => {
    const firstPhone = await environment.startPhoneAs(environment.mia);

    await expect(environment.startPhoneAs(environment.mia)).rejects.toMatchObject({
      code: 'other_phone_active',
    });
    expect(firstPhone.getState().status).toBe('signedIn');
  });

  test('restores settings, and alarms as silent history', async () => {
    const firstPhone = await environment.startPhoneAs(environment.mia);
    await firstPhone.getRecords().transact((writer) => saveSettings(writer, { maxBolus: 3 }, 1));
    await logLowReading(firstPhone);
    const phone = await environment.startPhoneAs(environment.mia, { replacePhone: true });

    expect((await readSettings(phone.getRecords())).maxBolus).toBe(3);
    expect(environment.server.getRecords(environment.mia.id).settings.maxBolus).toBe(3);
    expect(await phone.getRecords().listRecords('alarms')).toHaveLength(1);
    expect(phone.adapters.alarmSound.isRunning).toBe(false);
  });

  test('has no patch, while guardians still see the running one', async () => {
    await pairFakePatch(await environment.startPhoneAs(environment.mia));
    const phone = await environment.startPhoneAs(environment.mia, { replacePhone: true });
    await environment.clock.advance(10 * MINUTE_MS);

    expect(phone.getState().wearer.patch.state.getState().patch).toBeNull();
    expect(environment.server.getRecords(environment.mia.id).devices).toMatchObject([
      { state: 'active' },
    ]);
  });

  test('stays signed out until its restore has completed', async () => {
    environment.server.getFault = ({ route }) =>
      route.endsWith('/records') ? 'unreachable' : null;
    const phone = await environment.startPhone();

    await expect(phone.signIn(environment.mia)).rejects.toMatchObject({ code: 'network' });
    expect((await phone.restart()).getState()).toMatchObject({ status: 'signedOut', wearer: null });
  });

  test('loses no record of either phone when the first one returns', async () => {
    const firstPhone = await environment.startPhoneAs(environment.mia);
    const secondPhone = await environment.startPhoneAs(environment.mia, { replacePhone: true });
    await logCarbs(secondPhone, 20);
    await logCarbs(firstPhone, 10);
    await firstPhone.signIn(environment.mia, { replacePhone: true });

    expect(listServerGrams(environment.mia)).toEqual([20, 10]);
    expect(await firstPhone.getRecords().listRecords('carb_entries')).toHaveLength(2);
  });
});

describe('sign-out', () => {
  test('another account neither sees nor uploads the records left behind', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    environment.server.setReachable(false);
    await logCarbs(phone, 40);
    phone.queryClient.setQueryData(['records', 'history'], 'Mia’s history');
    await phone.account.signOut();
    environment.server.setReachable(true);
    await phone.signIn(environment.theo);
    await environment.clock.advance(10 * MINUTE_MS);

    expect(await phone.getRecords().listRecords('carb_entries')).toEqual([]);
    expect(phone.queryClient.getQueryData(['records', 'history'])).toBeUndefined();
    expect([listServerGrams(environment.mia), listServerGrams(environment.theo)]).toEqual([[], []]);
  });

  test('unsynced records upload at their wearer’s next sign-in', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    environment.server.setReachable(false);
    await logCarbs(phone, 40);
    await phone.account.signOut();
    environment.server.setReachable(true);
    await phone.signIn(environment.mia);

    expect(listServerGrams(environment.mia)).toEqual([40]);
  });

  test('offline, it ends the login and its pushes after the next start', async () => {
    const phone = await environment.startPhoneAs(environment.dana);
    environment.server.setReachable(false);
    await phone.account.signOut();
    await phone.stop();
    environment.server.setReachable(true);
    await phone.restart();

    expect(environment.server.data.logins).toEqual([]);
  });
});

describe('deletion', () => {
  const EXPECTED_REMAINDER = ['install-id.v1'];

  test('leaves nothing of the account on the phone or the server', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    await pairFakePatch(phone);
    await logLowReading(phone);
    await phone.account.deleteAccount();
    await environment.clock.advance(MINUTE_MS);

    expect(phone.getState()).toMatchObject({ status: 'signedOut', account: null, wearer: null });
    expect(listStoredData(phone)).toEqual(EXPECTED_REMAINDER);
    expect(phone.adapters.alarmSound.isRunning).toBe(false);
    expect(environment.server.data.findUser(environment.mia.email)).toBeUndefined();
  });

  test('a replaced phone erases its copy at sign-out, with no login', async () => {
    const replacedPhone = await environment.startPhoneAs(environment.mia);
    await pairFakePatch(replacedPhone);
    const phone = await environment.startPhoneAs(environment.mia, { replacePhone: true });
    await phone.account.deleteAccount();
    await environment.clock.advance(MINUTE_MS);
    await replacedPhone.account.signOut({ shouldErase: true });

    expect(listStoredData(replacedPhone)).toEqual(EXPECTED_REMAINDER);
  });

  test('erasing at sign-out ends the login and keeps the server’s records', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    await logCarbs(phone, 40);
    await phone.account.signOut({ shouldErase: true });
    await environment.clock.advance(0);

    expect(listStoredData(phone)).toEqual(EXPECTED_REMAINDER);
    expect(environment.server.data.logins).toEqual([]);
    expect(listServerGrams(environment.mia)).toEqual([40]);
  });

  test('erases the phone when the server’s answer is lost', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    environment.server.getFault = ({ route }) =>
      route === 'delete /account' ? 'responseLost' : null;
    await expect(phone.account.deleteAccount()).rejects.toMatchObject({ code: 'network' });
    await environment.clock.advance(MINUTE_MS);

    expect(listStoredData(phone)).toEqual(EXPECTED_REMAINDER);
  });

  test('a request that never arrived does not turn a later 401 into an erasure', async () => {
    const phone = await environment.startPhoneAs(environment.mia);
    environment.server.setReachable(false);
    await expect(phone.account.deleteAccount()).rejects.toMatchObject({ code: 'network' });
    environment.server.setReachable(true);
    await environment.clock.advance(MINUTE_MS);
    await environment.endLogins(environment.mia);

    expect(phone.getState()).toMatchObject({ account: environment.mia, isSignInRequired: true });
    expect(phone.adapters.databases.listNames()).toHaveLength(1);
  });
});
