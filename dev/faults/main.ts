import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { FailedRun } from './simulation';
import { FAULT_NAMES, OUTCOME_NAMES, Counters } from './Counters';
import type { WorkerResult } from './worker';

const MAX_PRINTED_FAILURE_COUNT = 5;

function parsePositiveInteger(name: string, text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`--${name} ${text} is not a positive integer`);
}

/** A worker whose promises are all stuck exits without a result, which must not count as a pass. */
function runWorker(firstSeed: number, runCount: number): Promise<WorkerResult> {
  return new Promise((resolve, reject) => {
    fork(join(__dirname, 'worker.ts'), [String(firstSeed), String(runCount)])
      .once('message', (result) => resolve(result as WorkerResult))
      .once('close', () => reject(new Error(`worker for firstSeed ${firstSeed} gave no result`)));
  });
}

async function runWorkers(firstSeed: number, runCount: number) {
  const runsPerWorker = Math.ceil(runCount / availableParallelism());
  const workers: Promise<WorkerResult>[] = [];
  for (let offset = 0; offset < runCount; offset += runsPerWorker) {
    workers.push(runWorker(firstSeed + offset, Math.min(runsPerWorker, runCount - offset)));
  }
  const counters = new Counters();
  const failedRuns: FailedRun[] = [];
  for (const result of await Promise.all(workers)) {
    result.counts.forEach(([name, count]) => counters.add(name, count));
    failedRuns.push(...result.failedRuns);
  }
  return { counters, failedRuns };
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { runs: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
  });
  const runCount = parsePositiveInteger('runs', values.runs);
  const { counters, failedRuns } = await runWorkers(
    parsePositiveInteger('seed', values.seed),
    runCount,
  );

  for (const [title, names] of Object.entries({ Faults: FAULT_NAMES, Outcomes: OUTCOME_NAMES })) {
    console.log(`\n${title}`);
    for (const name of names)
      console.log(`${String(counters.getCount(name)).padStart(9)}  ${name}`);
  }
  for (const { seed, violations, trace } of failedRuns.slice(0, MAX_PRINTED_FAILURE_COUNT)) {
    console.log([`\nSeed ${seed}`, ...trace, ...violations].join('\n  '));
  }
  const missingNames = counters.listMissing();
  if (missingNames.length > 0) console.log(`\nNever occurred: ${missingNames.join(', ')}`);
  console.log(`\n${failedRuns.length} of ${runCount} runs violated an invariant`);
  process.exitCode = failedRuns.length > 0 || missingNames.length > 0 ? 1 : 0;
}

void main();
