import { readFile } from 'node:fs/promises';

import {
  createBolus,
  createCarbs,
  createExercise,
  createPatchEvents,
  createReading,
  createSettings,
} from '../lib/stats/testing/recordBuilders';
import { DAY_MS, HOUR_MS } from '../lib/units/time';
import { openPortal, readPortalFigures } from './support/portalPage';
import { createUser, expect, linkGuardian, test, uploadRecords } from './support';

const getDayStartMs = (daysAgo) => (Math.floor(Date.now() / DAY_MS) - daysAgo) * DAY_MS;

/**
 * Six full days and today, in UTC. Worked by hand:
 * readings 6 × (100, 140, 220) and 60: 2820 ÷ 19 = 148.4 mg/dL (8.2 mmol/L), 12 of 19 in range;
 * basal 72 h × 0.8 + 72 h × 1 − 2 h × 0.5 = 128.6 U; bolus 6 × (4 + 6.5) + 2.5 = 65.5 U.
 */
function createWeek() {
  const tempStart = { type: 'temp_start', rateUh: 0.5, percent: 50, durationMin: 120 };
  return [
    ...[1, 2, 3, 4, 5, 6]
      .map(getDayStartMs)
      .flatMap((dayMs) => [
        createReading(dayMs + 7 * HOUR_MS, 100),
        createReading(dayMs + 12 * HOUR_MS, 140),
        createReading(dayMs + 19 * HOUR_MS, 220),
        createBolus(dayMs + 7 * HOUR_MS, 4),
        createBolus(dayMs + 19 * HOUR_MS, 6.5),
        createCarbs(dayMs + 7 * HOUR_MS, 50),
      ]),
    createReading(getDayStartMs(0), 60),
    createBolus(getDayStartMs(2), 6, { state: 'cancelled', deliveredU: 2.5 }),
    createExercise(getDayStartMs(3), 45),
    ...createPatchEvents(getDayStartMs(6), 0.8),
    ...createPatchEvents(getDayStartMs(3), 1, [{ ...tempStart, at: getDayStartMs(1) }]),
    // These two are just before the period.
    createReading(getDayStartMs(6) - 1, 400),
    createBolus(getDayStartMs(6) - 1, 9),
  ];
}

async function createWearerWithWeek(unit = 'mgdl') {
  const wearer = await createUser('wearer');
  await uploadRecords(wearer.api, [
    createSettings({ id: wearer.account.id, unit }),
    ...createWeek(),
  ]);
  return wearer;
}

async function openWeekTrends(page) {
  await page.getByRole('tab', { name: 'Trends' }).click();
  await page.getByRole('radio', { name: '7 d' }).click();
  await expect(page.getByRole('group', { name: 'Daily average' })).toBeVisible();
}

async function readTrendFigures(page) {
  const readValue = async (scope, label) => {
    const metric = scope.getByRole('group', { name: new RegExp(`^${label}: `) });
    return (await metric.getAttribute('aria-label')).slice(label.length + 2);
  };
  const totals = page.getByRole('group', { name: 'Total', exact: true });
  return {
    average: await readValue(page, 'Average'),
    inRange: await readValue(page, 'In range'),
    basal: await readValue(totals, 'Basal'),
    bolus: await readValue(totals, 'Bolus'),
    carbs: await readValue(totals, 'Carbs'),
    exercise: await readValue(totals, 'Exercise'),
  };
}

const WEEK_FIGURES = {
  average: '148 mg/dL',
  inRange: '63%',
  basal: '128.6 U',
  bolus: '65.5 U',
  carbs: '300 g',
  exercise: '45 min',
};

test('acceptance 11: the 7-day figures match a calculation by hand', async ({ openPhoneAs }) => {
  const { page } = await openPhoneAs(await createWearerWithWeek());
  await openWeekTrends(page);
  expect(await readTrendFigures(page)).toEqual(WEEK_FIGURES);
});

for (const [unit, average] of [
  ['mgdl', '148 mg/dL'],
  ['mmol', '8.2 mmol/L'],
]) {
  test(`wearer, guardian and portal show the same figures in ${unit}`, async ({
    openPhoneAs,
    openPage,
  }) => {
    const [wearer, guardian] = [await createWearerWithWeek(unit), await createUser('guardian')];
    await linkGuardian(wearer, guardian);
    await guardian.api.putGuardianPreferences({ unit, noDataIntervalMin: 0 });
    const expected = { ...WEEK_FIGURES, average };

    for (const user of [wearer, guardian]) {
      const { page } = await openPhoneAs(user);
      await openWeekTrends(page);
      expect(await readTrendFigures(page)).toEqual(expected);
    }

    const portal = await openPage();
    await openPortal(portal, guardian, '?days=7');
    expect(await readPortalFigures(portal)).toMatchObject({
      'Average glucose': average,
      'In range': '63 %',
      Basal: expected.basal,
      Bolus: expected.bolus,
      Carbs: expected.carbs,
      Exercise: expected.exercise,
    });
  });
}

test('a touch on the chart shows the values at that time', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const timeMs = (await simulator.getTimeMs()) - 12 * HOUR_MS;
  await simulator.saveRecords([createReading(timeMs, 133), createCarbs(timeMs, 45)]);
  await page.getByRole('tab', { name: 'Trends' }).click();
  await page.getByTestId('chart-touch-area').click();
  await expect(page.getByText('133 mg/dL · 45 g carbs')).toBeVisible();
});

test('the CSV export holds every reading of the period', async ({ openPhoneAs }) => {
  const { page, simulator } = await openPhoneAs(await createWearerWithWeek());
  await simulator.navigate('/export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Spreadsheet' }).click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.match(/,Glucose,/g)).toHaveLength(20);
});
