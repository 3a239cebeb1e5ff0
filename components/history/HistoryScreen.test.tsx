import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { renderGuardianApp } from '../../dev/testing/renderGuardianApp';
import { renderWearerHistory } from '../../dev/testing/renderWearerHistory';
import {
  createAlarm,
  createBolus,
  createCarbs,
  createExercise,
  createPatchEvents,
  createReading,
} from '../../lib/stats/testing/recordBuilders';
import { HOUR_MS, MINUTE_MS } from '../../lib/units/time';

const MORNING = '2026-03-02T08:00Z';
/** Seven days, which take two pages. */
const WEEK_OF_READINGS = Array.from({ length: 78 }, (_, index) =>
  createReading(Date.parse('2026-02-24') + index * 2 * HOUR_MS, 120),
);

const getList = () => screen.UNSAFE_getByType(FlatList);

async function press(app, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceClock(0);
  await app.advanceClock(0);
}

test('lists every record type, and a filter keeps one', async () => {
  const app = await renderWearerHistory('/history', [
    createReading(MORNING, 118),
    createBolus(MORNING, 3),
    ...createPatchEvents(MORNING, 0.8),
    createCarbs(MORNING, 45),
    createExercise(MORNING, 30),
    createAlarm(MORNING, 'low_glucose', '65', { ackAt: MORNING, resolvedAt: MORNING }),
  ]);
  const getRows = () => screen.getAllByRole('button', { name: /8:00/ });
  expect(getRows()).toHaveLength(6);

  await press(app, 'radio', 'Bolus');

  expect(getRows()).toEqual([screen.getByRole('button', { name: /3 U bolus/ })]);
});

test('a deleted entry leaves the list, and Undo restores it', async () => {
  const app = await renderWearerHistory('/history', [createCarbs(MORNING, 45)]);
  await press(app, 'button', /45 g carbs/);
  await press(app, 'button', 'Delete');
  expect(screen.getByText('No records in this period')).toBeOnTheScreen();

  await press(app, 'button', 'Undo');

  expect(screen.getByRole('button', { name: /45 g carbs/ })).toBeOnTheScreen();
});

test('loads earlier days when the end of the list is reached during a refresh', async () => {
  const app = await renderWearerHistory('/history', WEEK_OF_READINGS);
  expect(getList().props.data).toHaveLength(3);

  act(() => {
    void app.services.queryClient.invalidateQueries({ queryKey: ['records'] });
    getList().props.onEndReached();
  });
  await app.advanceClock(0);

  expect(getList().props.data.length).toBeGreaterThan(3);
});

test('a guardian is told when the wearer’s phone has stopped syncing', async () => {
  const app = await renderGuardianApp('/history');
  await screen.findByText('In range · meter');
  expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();

  await app.advanceClock(20 * MINUTE_MS);

  expect(screen.getByText('Last updated 20 min ago')).toBeOnTheScreen();
});
