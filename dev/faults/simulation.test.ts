import { runSimulation } from './simulation';

const RUN_COUNT = 200;
const TIMEOUT_MS = 600_000;

test(
  'random faults violate no invariant, and every fault and outcome occurs',
  async () => {
    const { counters, failedRuns } = await runSimulation(1, RUN_COUNT);
    expect(failedRuns).toEqual([]);
    expect(counters.listMissing()).toEqual([]);
  },
  TIMEOUT_MS,
);
