import { parseArgs } from 'node:util';

import { runSimulation } from './simulation';
import { FAULT_NAMES, OUTCOME_NAMES } from './tally';

const MAX_PRINTED_FAILURE_COUNT = 5;

function parsePositiveInteger(name: string, text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`--${name} ${text} is not a positive integer`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { runs: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
  });
  const runCount = parsePositiveInteger('runs', values.runs);
  const { tally, failedRuns } = await runSimulation(
    parsePositiveInteger('seed', values.seed),
    runCount,
  );

  for (const [title, names] of Object.entries({ Faults: FAULT_NAMES, Outcomes: OUTCOME_NAMES })) {
    console.log(`\n${title}`);
    for (const name of names) console.log(`${String(tally.getCount(name)).padStart(9)}  ${name}`);
  }
  for (const { seed, violations, trace } of failedRuns.slice(0, MAX_PRINTED_FAILURE_COUNT)) {
    console.log([`\nSeed ${seed}`, ...trace, ...violations].join('\n  '));
  }
  const missingNames = tally.listMissing();
  if (missingNames.length > 0) console.log(`\nNever occurred: ${missingNames.join(', ')}`);
  console.log(`\n${failedRuns.length} of ${runCount} runs violated an invariant`);
  process.exitCode = failedRuns.length > 0 || missingNames.length > 0 ? 1 : 0;
}

// Node also exits when every promise is stuck, which must not count as a pass.
process.exitCode = 1;
main().catch((error: unknown) => console.error(error));
