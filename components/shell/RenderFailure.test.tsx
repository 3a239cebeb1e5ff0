import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderWearer } from '../../dev/testing/renderWearer';
import { TOUCH_DELAY_MS } from '../alarms/AlarmLayout';
import * as GuardianStatusModule from '../alarms/GuardianStatus';
import * as MeterScreenModule from '../meter/MeterScreen';
import * as SnackbarModule from '../ui/Snackbar';

function failRendering(module, componentName) {
  jest.spyOn(module, componentName).mockImplementation(() => {
    throw new Error(`${componentName} failed to render`);
  });
}

const getAlarm = () => within(screen.getByTestId('alarm-screen'));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a screen', MeterScreenModule, 'MeterScreen'],
  ['the root layout', SnackbarModule, 'SnackbarHost'],
])('after a render error in %s', (_subject, module, componentName) => {
  let app;

  beforeEach(async () => {
    failRendering(module, componentName);
    app = await renderWearer({ route: '/meter' });
  });

  test('a danger still opens its alarm', async () => {
    await app.saveReading(60);

    expect(getAlarm().getByRole('heading', { name: 'Low glucose' })).toBeOnTheScreen();
  });

  test('a running bolus can be cancelled', async () => {
    await app.startBolus(6);
    expect(screen.getByText('This screen couldn’t be shown')).toBeOnTheScreen();

    await app.press('Cancel bolus');

    expect(await app.wearer.records.listRecords('boluses')).toMatchObject([{ state: 'cancelled' }]);
  });
});

test('a screen that fails to render can be left', async () => {
  failRendering(MeterScreenModule, 'MeterScreen');
  const app = await renderWearer({ route: '/' });
  await app.perform(() => router.push('/meter'));

  await app.press('Go back');

  expect(screen.getByRole('button', { name: 'Bolus' })).toBeOnTheScreen();
});

test('an alarm whose details fail to render is still named and acknowledged', async () => {
  failRendering(GuardianStatusModule, 'GuardianStatus');
  const app = await renderWearer({ route: '/meter' });
  await app.saveReading(60);
  await app.advanceClock(TOUCH_DELAY_MS);
  expect(getAlarm().getByRole('heading', { name: 'Low glucose' })).toBeOnTheScreen();

  fireEvent.press(getAlarm().getByRole('button', { name: 'Acknowledge' }));
  await app.advanceClock(0);

  expect(screen.queryByTestId('alarm-screen')).toBeNull();
});
