import { DAY_MS } from '../../lib/units/time';
import { FakeApi } from '../fakes/api/FakeApi';
import { FakeClock } from '../fakes/FakeClock';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts';
import { seedDemoHistory } from './seedDemoHistory';

async function seedServer() {
  const clock = new FakeClock();
  const server = new FakeApi(clock);
  const [mia] = ['mia', 'theo'].map((name) =>
    server.addAccount('wearer', name, {
      email: DEMO_ACCOUNTS[name].email,
      password: DEMO_PASSWORD,
    }),
  );
  jest.spyOn(globalThis, 'fetch').mockImplementation((request) => server.fetch(request));
  const seed = (delayMs) => seedDemoHistory(server.serverUrl, clock.getTimeMs() + delayMs);
  await seed(0);
  return { seed, nowMs: clock.getTimeMs(), getRecords: () => server.getRecords(mia.id) };
}

afterEach(() => jest.restoreAllMocks());

test('changes nothing when it runs again', async () => {
  const { seed, getRecords } = await seedServer();
  const recordsBefore = getRecords();

  await seed(0);

  expect(getRecords()).toEqual(recordsBefore);
});

test('adds only the days that have passed', async () => {
  const { seed, nowMs, getRecords } = await seedServer();
  const readingsBefore = getRecords().glucoseReadings;

  await seed(3 * DAY_MS);

  const readings = getRecords().glucoseReadings;
  expect(readings.filter(({ takenAt }) => Date.parse(takenAt) <= nowMs)).toEqual(readingsBefore);
  expect(Date.parse(readings.at(-1).takenAt)).toBeGreaterThan(nowMs + 2.5 * DAY_MS);
});
