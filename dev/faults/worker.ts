import { runSimulation, type FailedRun } from './simulation';
import type { CounterName } from './Counters';

export interface WorkerResult {
  counts: [CounterName, number][];
  failedRuns: FailedRun[];
}

async function runWorker(firstSeed: number, runCount: number): Promise<void> {
  const { counters, failedRuns } = await runSimulation(firstSeed, runCount);
  process.send?.({ counts: [...counters.counts], failedRuns } satisfies WorkerResult);
}

void runWorker(Number(process.argv[2]), Number(process.argv[3]));
