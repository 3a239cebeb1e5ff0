import { runSimulation, type FailedRun } from './simulation';
import type { TallyName } from './tally';

export interface WorkerResult {
  counts: [TallyName, number][];
  failedRuns: FailedRun[];
}

async function runWorker(firstSeed: number, runCount: number): Promise<void> {
  const { tally, failedRuns } = await runSimulation(firstSeed, runCount);
  process.send?.({ counts: [...tally.counts], failedRuns } satisfies WorkerResult);
}

void runWorker(Number(process.argv[2]), Number(process.argv[3]));
