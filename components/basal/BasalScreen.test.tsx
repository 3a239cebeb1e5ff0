import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { getButton, renderWearer } from '../../dev/testing/renderWearer';

const PERCENT = 'Share of your usual rate, percent';

const renderBasal = () => renderWearer({ route: '/basal' });

async function confirmTempBasal(app, percentText) {
  await app.press('Set temporary basal');
  app.fill(PERCENT, percentText);
  await app.press('Confirm');
}

describe('temporary basal', () => {
  test('is confirmed in plain terms and counts down', async () => {
    const app = await renderBasal();
    await confirmTempBasal(app, '50');
    expect(screen.getByText(/^50% less than usual: 0.8 → 0.4 U\/h until 1:00\sPM$/)).toBeVisible();

    await app.hold('Start 50% for 1 h');
    await app.advanceClock(18 * MINUTE_MS);
    expect(screen.getByText('50% · 0.4 U/h · 42 min left')).toBeVisible();
  });

  test('is refused above maxBasal', async () => {
    const app = await renderWearer({ route: '/basal/temporary', settings: { maxBasal: 1 } });
    app.fill(PERCENT, '150');
    expect(
      screen.getByText('This would reach 1.2 U/h, above your maximum of 1 U/h.'),
    ).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('returns to the program when it is stopped', async () => {
    const app = await renderBasal();
    await confirmTempBasal(app, '50');
    await app.hold('Start 50% for 1 h');
    await app.press('Stop temporary basal');
    expect(screen.queryByText('Temporary basal')).toBeNull();
    expect(app.patch.inspect().rateUh).toBe(0.8);
  });

  test('starts on a second hold after the patch refused the first', async () => {
    const app = await renderBasal();
    await confirmTempBasal(app, '50');
    app.patch.rejectNextCommand();
    await app.hold('Start 50% for 1 h');
    await app.hold('Start 50% for 1 h');
    expect(app.patch.inspect().rateUh).toBe(0.4);
  });

  test('is shown as unconfirmed when its ack is lost', async () => {
    const app = await renderBasal();
    await confirmTempBasal(app, '50');
    app.patch.dropNextAck();
    await app.hold('Start 50% for 1 h');
    await app.advanceClock(10 * SECOND_MS);
    expect(screen.getByText('Temporary basal not confirmed')).toBeVisible();
  });
});

describe('suspend', () => {
  async function suspendInsulin(app) {
    await app.press('Suspend insulin');
    await app.press('Suspend now');
  }

  test('A2: stays pending until the patch logs it', async () => {
    const app = await renderBasal();
    app.patch.dropNextCommand();
    await suspendInsulin(app);
    expect(screen.getByText('Suspending insulin…')).toBeVisible();
    expect(screen.queryByText('Insulin is suspended')).toBeNull();

    await app.advanceClock(MINUTE_MS);
    expect(screen.getByText('Insulin is suspended')).toBeVisible();
  });

  test('ends with Resume', async () => {
    const app = await renderBasal();
    await suspendInsulin(app);
    await app.press('Resume insulin');
    await app.hold('Resume basal insulin');
    expect(screen.getByText('Active')).toBeVisible();
    expect(app.patch.inspect().rateUh).toBe(0.8);
  });
});

describe('programs', () => {
  async function createCopy(app) {
    await app.press('Copy Weekday');
    app.fill('Program name', 'Weekend');
    app.fill('Rate, units an hour', '0.6');
    await app.press('Save program');
    await app.press(/Weekend/);
  }

  test('activates a changed copy', async () => {
    const app = await renderBasal();
    await createCopy(app);
    expect(app.patch.inspect().rateUh).toBe(0.8);

    await app.press('Activate Weekend');
    await app.hold('Activate Weekend, 14.4 units a day');
    expect(app.patch.inspect().rateUh).toBe(0.6);
  });

  test('deletes only a program that is not active', async () => {
    const app = await renderBasal();
    await createCopy(app);
    await app.press('Delete Weekend');
    await app.press('Delete program');
    expect(screen.queryByText('Weekend')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Delete Weekday' })).toBeNull();
  });

  test('compares the daily totals before it changes the active program', async () => {
    const app = await renderBasal();
    await app.press('Edit Weekday');
    await app.press('Add a segment');
    await app.press('Decrease start time');
    app.fill(/^Rate, 11\sAM to 12\sAM/, '1');
    await app.press('Review changes');
    expect(screen.getByLabelText('Change: 2.6 U more')).toBeVisible();

    await app.hold('Change to 21.8 units a day');
    expect(app.patch.inspect().rateUh).toBe(1);
  });

  test('refuses a rate above maxBasal', async () => {
    const app = await renderWearer({ route: '/basal/program' });
    app.fill('Program name', 'Sick day');
    app.fill('Rate, units an hour', '2.5');
    expect(screen.getByText('This rate is above your maximum of 2 U/h.')).toBeVisible();
    expect(getButton('Save program')).toBeDisabled();
  });

  test('asks before it discards an edit', async () => {
    const app = await renderBasal();
    await app.press('Edit Weekday');
    app.fill('Rate, units an hour', '1');
    await app.press('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
