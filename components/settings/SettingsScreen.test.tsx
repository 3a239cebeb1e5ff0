import { fireEvent, screen } from 'expo-router/testing-library';

import { pairFakePatch } from '../../dev/testing/pairFakePatch';
import { renderApp } from '../../dev/testing/renderApp';

let app;

async function editSetting(label, text) {
  await app.pressControl(new RegExp(`^${label}:`));
  fireEvent.changeText(screen.getByLabelText(/^New value/), text);
  await app.pressControl('Save');
}

const getUploadedSettings = () => app.server.getRecords(app.account.id).settings;

beforeEach(async () => {
  app = await renderApp({
    role: 'wearer',
    route: '/settings',
    beforeRender: ({ services }) => pairFakePatch(services),
  });
});

test('saves and uploads a value typed with a decimal comma', async () => {
  await editSetting('Carb ratio', '12,5');

  expect(screen.getByRole('button', { name: 'Carb ratio: 12.5 g/U' })).toBeOnTheScreen();
  expect(getUploadedSettings()).toMatchObject({
    carbRatio: 12.5,
    changedAt: '2026-03-02T12:00:00.000Z',
  });
});

test('raises a maximum only after a confirmation', async () => {
  await editSetting('Maximum bolus', '15');
  await app.pressControl('Raise to 15 U');
  expect(getUploadedSettings().maxBolus).toBe(10);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Yes, allow up to 15 U' }));
  await app.pressControl('Raise to 15 U');
  expect(getUploadedSettings().maxBolus).toBe(15);
});

test('refuses a maximum above its hard cap', async () => {
  await editSetting('Maximum bolus', '26');

  expect(screen.getByText('Enter 0.05 to 25 U.')).toBeOnTheScreen();
  expect(getUploadedSettings().maxBolus).toBe(10);
});

test('refuses a maximum basal below the active program', async () => {
  await editSetting('Maximum basal', '0.5');

  expect(screen.getByText(/active program reaches 0.8 U\/h/)).toBeOnTheScreen();
  expect(getUploadedSettings().maxBasal).toBe(2);
});

test('a change of unit converts what is shown and no stored value', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'mmol/L' }));
  await app.advanceClock(0);

  expect(screen.getByRole('button', { name: 'High alarm: 13.9 mmol/L' })).toBeOnTheScreen();
  expect(getUploadedSettings()).toMatchObject({ unit: 'mmol', highAlert: 250, changedAt: null });
});
