import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../dev/testing/renderApp';

const listRecords = ({ services }, table) =>
  services.state.getState().wearer.records.listRecords(table);

async function submitAmount(app, label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await app.advanceClock(0);
}

test('N1: refuses 7,5 g and keeps the text', async () => {
  const app = await renderApp({ role: 'wearer', route: '/log/carbs' });
  await submitAmount(app, 'Carbs, g', '7,5');
  expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Carbs, g')).toHaveDisplayValue('7,5');
  expect(await listRecords(app, 'carb_entries')).toEqual([]);
});

test('stores an injection typed with a decimal comma', async () => {
  const app = await renderApp({ role: 'wearer', route: '/log/injection' });
  await submitAmount(app, 'Insulin injected, units', ' 0,5 ');
  expect(await listRecords(app, 'boluses')).toMatchObject([
    { source: 'injection', deliveredU: 0.5 },
  ]);
});

test('a double tap on Save stores one entry', async () => {
  const app = await renderApp({ role: 'wearer', route: '/log/carbs' });
  fireEvent.changeText(screen.getByLabelText('Carbs, g'), '40');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  act(() => [1, 2].forEach(() => fireEvent.press(saveButton)));
  await app.advanceClock(0);
  expect(await listRecords(app, 'carb_entries')).toHaveLength(1);
});

test('N2: refuses a reading for 23:45 at noon', async () => {
  const app = await renderApp({ role: 'wearer', route: '/log/glucose' });
  fireEvent.press(screen.getByRole('button', { name: 'Time: Now' }));
  act(() =>
    screen.UNSAFE_getByType(app.adapters.DatePicker).props.onClose(new Date('2026-03-02T23:45Z')),
  );
  await submitAmount(app, 'Glucose, mg/dL', '120');
  expect(screen.getByText(/This time is in the future/)).toBeOnTheScreen();
  expect(await listRecords(app, 'glucose_readings')).toEqual([]);
});
