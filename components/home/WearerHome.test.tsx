import { screen } from '@testing-library/react-native';

import { createBolus } from '../../lib/stats/testing/recordBuilders';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { startPhone } from '../../dev/testing/patchHarness';
import { getButton, renderWearer } from '../../dev/testing/renderWearer';

function denyLocation(app) {
  app.adapters.permissions.setStatus('location', 'denied');
  return app.perform(() => app.services.permissions.refresh());
}

test('offers pairing and no bolus before the first patch', async () => {
  await renderWearer({ isPaired: false });
  expect(getButton('Pair patch')).toBeEnabled();
  expect(screen.getByText('No readings yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Bolus' })).toBeNull();
});

test('marks a reading as old after 15 minutes, with no interaction', async () => {
  const app = await renderWearer();
  await app.saveReading(118);
  expect(screen.getByLabelText('Glucose: 118 mg/dL, In range, just now')).toBeVisible();

  await app.advanceClock(16 * MINUTE_MS);
  expect(screen.getByLabelText('Glucose: 118 mg/dL, Old reading, 16 min ago')).toBeVisible();
});

test('cancels a running bolus', async () => {
  const app = await renderWearer();
  await app.startBolus(6);
  await app.advanceClock(20 * SECOND_MS);
  await app.press('Cancel bolus');
  expect(getButton(/^Insulin on board: 0.5 units, Last 0.5 U/)).toBeVisible();
});

test('dates a last bolus from an earlier day', async () => {
  const app = await renderWearer({ isPaired: false });
  const startedMs = app.adapters.clock.getTimeMs();
  const { payload } = createBolus(startedMs, 1, { source: 'injection' });
  await app.perform(() =>
    app.wearer.records.transact((transaction) => transaction.saveRecord('boluses', payload)),
  );
  app.adapters.clock.shiftWallClock(DAY_MS);
  await app.advanceClock(MINUTE_MS);
  expect(getButton(/^Insulin on board: .* Last 1 U, Mar \d, /)).toBeVisible();
});

test('locks Bolus while location is denied', async () => {
  await denyLocation(await renderWearer());
  expect(screen.getByText('Patch and meter are locked')).toBeVisible();
  expect(getButton('Bolus')).toBeDisabled();
});

test('gives the banner to the most urgent condition', async () => {
  const app = await renderWearer();
  await app.perform(() => app.adapters.network.setOnline(false));
  expect(screen.getByText('You’re offline')).toBeVisible();

  await app.perform(() => app.wearer.patch.suspend());
  await denyLocation(app);
  expect(screen.getByText('Insulin is suspended')).toBeVisible();
  expect(screen.queryByText('Patch and meter are locked')).toBeNull();
  expect(screen.queryByText('You’re offline')).toBeNull();
});

test('reports a lost connection, and an old status after 15 minutes', async () => {
  const app = await renderWearer();
  await app.perform(() => app.patch.setInRange(false));
  await app.advanceClock(3 * MINUTE_MS);
  expect(screen.getByText('Can’t reach your patch')).toBeVisible();

  await app.advanceClock(13 * MINUTE_MS);
  expect(screen.getByText('Old status')).toBeVisible();
});

test('says that sharing is paused after the login has ended, and still offers Bolus', async () => {
  const app = await renderWearer();
  app.server.endLogins(app.account.id);
  await app.advanceClock(MINUTE_MS);
  await app.press('Continue to Home');
  expect(screen.getByText('Sharing is paused')).toBeVisible();
  expect(getButton('Bolus')).toBeEnabled();
});

test('says when another phone has taken over the patch', async () => {
  const app = await renderWearer();
  const otherPhone = await startPhone(createFakeAdapters({ clock: app.adapters.clock }), app.patch);
  await app.perform(() => otherPhone.pair());
  await app.advanceClock(2 * MINUTE_MS);
  expect(screen.getByText('Another phone controls your patch')).toBeVisible();
});

test('shows no basal rate for a blocked patch, and offers to log an injection', async () => {
  const app = await renderWearer();
  await app.perform(() => app.patch.occlude());
  await app.press('Acknowledge');
  expect(getButton('Basal now: 0 units an hour, Stopped')).toBeVisible();
  expect(getButton(/Log an injection/)).toBeVisible();
});

test('P3: offers to update the patch time after travel', async () => {
  const app = await renderWearer();
  app.adapters.clock.utcOffsetMin = -300;
  await app.advanceClock(5 * SECOND_MS);
  await app.press(/Your patch is 5 h ahead/);
  await app.press('Update time');
  expect(screen.queryByText('Your patch is 5 h ahead')).toBeNull();
  expect((await app.wearer.records.listRecords('basal_events')).at(-1).utcOffsetMin).toBe(-300);
});
