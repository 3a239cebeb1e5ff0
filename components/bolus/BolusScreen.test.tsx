import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS } from '../../lib/units/time';
import { getButton, renderWearer } from '../../dev/testing/renderWearer';

const AMOUNT = 'Amount, units';
const CARBS = 'Carbs, g';
const GLUCOSE = 'Glucose, mg/dL';

const renderForm = (options = {}) => renderWearer({ route: '/bolus', ...options });

describe('typed numbers', () => {
  test('N1: reads a decimal comma as a decimal mark', async () => {
    const app = await renderForm();
    app.fill(AMOUNT, '0,5');
    await app.press('Confirm');
    expect(getButton('Deliver 0.5 units')).toBeEnabled();
  });

  test('N1: keeps each keystroke of ".05" as typed', async () => {
    const app = await renderForm();
    for (const key of ['.', '0', '5']) {
      app.fill(AMOUNT, screen.getByLabelText(AMOUNT).props.value + key);
    }
    await app.press('Confirm');
    expect(getButton('Deliver 0.05 units')).toBeEnabled();
  });

  test('N1: refuses 7,5 g and suggests nothing for it', async () => {
    const app = await renderForm();
    app.fill(GLUCOSE, '160');
    app.fill(CARBS, '7,5');
    app.fill(AMOUNT, '1');
    expect(screen.getByText('Enter a whole number.')).toBeVisible();
    expect(screen.queryByText(/^Suggested/)).toBeNull();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test.each([
    ['12', 'Above your maximum bolus of 10 U'],
    ['1.03', 'Use steps of 0.05 U.'],
    ['0', 'Enter at least 0.05 U.'],
    ['1e2', 'Use digits only, with no letters or spaces.'],
  ])('refuses the amount %s with its reason', async (text, expectedMessage) => {
    const app = await renderForm();
    app.fill(AMOUNT, text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });
});

describe('suggestion', () => {
  test('shows its terms and fills the amount only when Use is pressed', async () => {
    const app = await renderForm();
    app.fill(CARBS, '45');
    app.fill(GLUCOSE, '160');
    expect(screen.getByLabelText('Carbs 45 ÷ 10: 4.5 U')).toBeVisible();
    expect(screen.getByLabelText('Correction (160 − 110) ÷ 50: + 1 U')).toBeVisible();
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('');

    await app.press('Use 5.5 units');
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('5.5');
  });

  test('shows the correction in mmol/L', async () => {
    const app = await renderForm({ settings: { unit: 'mmol', targetMgdl: 108, sensitivity: 54 } });
    app.fill('Glucose, mmol/L', '9');
    expect(screen.getByLabelText('Correction (9.0 − 6.0) ÷ 3: + 1 U')).toBeVisible();
  });

  test('allows a typed bolus before the calculator is set up', async () => {
    const app = await renderForm({ settings: { carbRatio: null } });
    app.fill(AMOUNT, '2');
    expect(screen.getByText('The calculator isn’t set up')).toBeVisible();
    expect(getButton('Confirm')).toBeEnabled();
  });

  test('prefills glucose only while the reading is at most 10 minutes old', async () => {
    const app = await renderForm();
    await app.saveReading(160, 2);
    expect(screen.getByLabelText(GLUCOSE)).toHaveDisplayValue('160');

    await app.advanceClock(9 * MINUTE_MS);
    expect(screen.getByLabelText(GLUCOSE)).toHaveDisplayValue('');
  });

  test.each([
    ['the carbs are lowered', (app) => app.fill(CARBS, '15')],
    ['its reading is over 10 minutes old', (app) => app.advanceClock(11 * MINUTE_MS)],
  ])('clears the amount that it filled in when %s', async (_description, changeInput) => {
    const app = await renderForm();
    await app.saveReading(160);
    app.fill(CARBS, '45');
    await app.press('Use 5.5 units');
    await changeInput(app);
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('');
  });

  test('leaves an amount that was edited after Use', async () => {
    const app = await renderForm();
    app.fill(CARBS, '45');
    await app.press('Use 4.5 units');
    app.fill(AMOUNT, '4');
    app.fill(CARBS, '15');
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('4');
  });

  test('is not offered from a cached reading when the readings cannot be read', async () => {
    const app = await renderWearer();
    jest.spyOn(app.wearer.records, 'listRecords').mockRejectedValue(new Error('disk I/O error'));
    await app.press('Bolus');
    await app.perform(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText('Couldn’t load your records')).toBeVisible();
  });

  test('B8: gives advice instead for 50 mg/dL and 30 g', async () => {
    const app = await renderForm();
    app.fill(CARBS, '30');
    app.fill(GLUCOSE, '50');
    expect(screen.getByText(/Treat the low first/)).toBeVisible();
    expect(screen.queryByText(/^Suggested/)).toBeNull();
  });

  test('B8: Save reading stores a typed low and opens its alarm', async () => {
    const app = await renderForm();
    app.fill(GLUCOSE, '50');
    await app.press('Save reading');
    expect(await app.wearer.records.listRecords('glucose_readings')).toMatchObject([
      { valueMgdl: 50, source: 'manual' },
    ]);
    expect(getButton('Acknowledge')).toBeVisible();
  });
});

describe('typed glucose', () => {
  test('is replaced by a reading that is taken later', async () => {
    const app = await renderForm();
    app.fill(GLUCOSE, '240');
    await app.saveReading(90);
    expect(screen.getByLabelText(GLUCOSE)).toHaveDisplayValue('90');
  });

  test('is kept when an earlier reading arrives late', async () => {
    const app = await renderForm();
    app.fill(GLUCOSE, '50');
    await app.saveReading(160, 8);
    expect(screen.getByLabelText(GLUCOSE)).toHaveDisplayValue('50');
  });

  test('is refused after 10 minutes', async () => {
    const app = await renderForm();
    app.fill(GLUCOSE, '240');
    app.fill(AMOUNT, '2');
    await app.advanceClock(11 * MINUTE_MS);
    expect(screen.getByText(/Over 10 minutes old/)).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('is converted when the unit changes', async () => {
    const app = await renderForm();
    app.fill(GLUCOSE, '30');
    const settings = { ...app.wearer.patch.state.getState().settings, unit: 'mmol' };
    await app.perform(() =>
      app.wearer.records.transact((transaction) => transaction.saveRecord('settings', settings)),
    );
    expect(screen.getByLabelText('Glucose, mmol/L')).toHaveDisplayValue('1.7');
  });
});

describe('blocks', () => {
  test.each([
    [/Insulin is suspended/, (app) => app.wearer.patch.suspend()],
    [/Your patch isn’t connected/, (app) => app.patch.setInRange(false)],
    [/Turn on Bluetooth/, (app) => app.adapters.bluetooth.setState('off')],
    [/Your patch has only 1.5 U left/, (app) => app.patch.setReservoir(1.5)],
    [
      /Patch and meter are locked/,
      (app) => {
        app.adapters.permissions.setStatus('location', 'denied');
        return app.services.permissions.refresh();
      },
    ],
  ])('disables Confirm and shows %s', async (expectedMessage, causeBlock) => {
    const app = await renderForm();
    app.fill(AMOUNT, '2');
    await app.perform(() => causeBlock(app));
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });
});

describe('confirmation', () => {
  async function openConfirmation() {
    const app = await renderForm();
    app.fill(CARBS, '20');
    app.fill(AMOUNT, '3');
    await app.press('Confirm');
    return app;
  }

  test('says when the amount is above the suggestion', async () => {
    await openConfirmation();
    expect(screen.getByText('1 U more than suggested')).toBeVisible();
  });

  test('delivers nothing on a tap', async () => {
    const app = await openConfirmation();
    fireEvent(getButton('Deliver 3 units'), 'pressIn');
    fireEvent(getButton('Deliver 3 units'), 'pressOut');
    await app.perform(() => jest.advanceTimersByTimeAsync(2000));
    expect(await app.wearer.records.listRecords('boluses')).toEqual([]);
  });

  test('expires after 5 minutes and keeps the input', async () => {
    const app = await openConfirmation();
    await app.advanceClock(5 * MINUTE_MS);
    expect(screen.queryByRole('button', { name: 'Deliver 3 units' })).toBeNull();

    await app.press('Check it again');
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('3');
  });

  test('delivers nothing when a low arrives during the hold', async () => {
    const app = await openConfirmation();
    fireEvent(getButton('Deliver 3 units'), 'pressIn');
    await app.saveReading(55);
    await app.perform(() => jest.advanceTimersByTimeAsync(2000));
    await app.press('Acknowledge');
    expect(app.patch.inspect().boluses).toEqual([]);
    expect(getButton('Check it again')).toBeVisible();
  });

  test('returns to the form, with its input, on the system’s back action', async () => {
    const app = await renderWearer();
    await app.press('Bolus');
    app.fill(AMOUNT, '3');
    await app.press('Confirm');
    await app.perform(() => router.back());
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('3');
  });

  test('delivers while the phone is offline', async () => {
    const app = await openConfirmation();
    await app.perform(() => app.adapters.network.setOnline(false));
    await app.hold('Deliver 3 units');
    expect(screen.getByRole('heading', { name: 'Delivering bolus' })).toBeVisible();
  });
});
