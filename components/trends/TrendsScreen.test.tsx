import { fireEvent, screen } from 'expo-router/testing-library';

import { generateDemoHistory } from '../../dev/demo/demoHistory';
import { renderGuardianApp } from '../../dev/testing/renderGuardianApp';
import { renderWearerHistory } from '../../dev/testing/renderWearerHistory';
import {
  createBolus,
  createCarbs,
  createPatchEvents,
  createReading,
} from '../../lib/stats/testing/recordBuilders';
import { DAY_MS, MINUTE_MS } from '../../lib/units/time';

const NOW_MS = Date.parse('2026-03-02T12:00Z');
const GEOMETRY_PROPS = ['d', 'x', 'y', 'x1', 'x2', 'y1', 'y2', 'width', 'height', 'style'];

const getChart = () => screen.getByRole('img', { name: /glucose reading/ });

async function choosePeriod(app, name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await app.advanceClock(0);
}

/** A browser skips a coordinate that is no number, but react-native-svg's native parser throws. */
function listInvalidGeometry() {
  const keepNumbers = (_key, value) => (typeof value === 'number' ? String(value) : value);
  return getChart()
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ props }) => GEOMETRY_PROPS.map((name) => JSON.stringify(props[name], keepNumbers)))
    .filter((json) => /NaN|Infinity|undefined/.test(json ?? ''));
}

test.each([
  [
    '90 days of history',
    generateDemoHistory({
      accountId: crypto.randomUUID(),
      startMs: NOW_MS - 90 * DAY_MS,
      endMs: NOW_MS - MINUTE_MS,
    }),
  ],
  ['one reading', [createReading('2026-03-02T08:00Z', 118)]],
  ['carbs alone', [createCarbs('2026-03-02T08:00Z', 40)]],
  [
    'LO and HI across a gap, and two boluses at one time',
    [
      createReading('2026-03-01T13:00Z', 20, { meterLimit: 'low' }),
      createReading('2026-03-02T08:00Z', 600, { meterLimit: 'high' }),
      createBolus('2026-03-02T08:00Z', 0.05),
      createBolus('2026-03-02T08:00Z', 25),
    ],
  ],
])('draws %s with finite coordinates in every period', async (_name, records) => {
  const app = await renderWearerHistory('/trends', records);
  for (const period of ['24 h', '7 d', '90 d']) {
    await choosePeriod(app, period);
    expect(listInvalidGeometry()).toEqual([]);
  }
});

test('a touch shows the values at that time', async () => {
  await renderWearerHistory('/trends', [
    ...createPatchEvents('2026-03-01', 0.8),
    createReading('2026-03-01T12:10Z', 118),
    createBolus('2026-03-01T12:15Z', 3),
  ]);

  fireEvent(screen.getByTestId('chart-touch-area'), 'responderRelease', {
    nativeEvent: { locationX: 0 },
  });

  expect(screen.getByText('118 mg/dL · 3 U bolus · basal 0.8 U/h')).toBeOnTheScreen();
});

test('of two close boluses the larger is labelled', async () => {
  await renderWearerHistory('/trends', [
    createBolus('2026-03-02T08:00Z', 0.35),
    createBolus('2026-03-02T08:20Z', 6.45),
  ]);
  expect(screen.getByText('6.45')).toBeOnTheScreen();
  expect(screen.queryByText('0.35')).not.toBeOnTheScreen();
});

test('a period with no records shows no figure', async () => {
  await renderWearerHistory('/trends', []);
  expect(screen.getByText('No data for this period')).toBeOnTheScreen();
  expect(screen.queryByText('Average')).not.toBeOnTheScreen();
});

test('the care report covers 14 days and goes to the share sheet', async () => {
  const app = await renderWearerHistory('/export', [createReading('2026-03-02T08:00Z', 118)]);

  fireEvent.press(screen.getByRole('button', { name: /Care report/ }));
  await app.advanceClock(0);

  expect(app.adapters.fileSharing.sharedFiles).toEqual([
    {
      fileName: 'kindose-2026-02-17-to-2026-03-02.pdf',
      content: expect.stringContaining('118 mg/dL'),
    },
  ]);
});

test('a guardian is told when the wearer’s phone has stopped syncing', async () => {
  const app = await renderGuardianApp('/trends');
  await screen.findByRole('img', { name: /glucose reading/ });
  expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();

  await app.advanceClock(20 * MINUTE_MS);

  expect(screen.getByText('Last updated 20 min ago')).toBeOnTheScreen();
});
