import type { Bolus } from '../../lib/api/types';
import { MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import * as faults from './faultActions';
import {
  checkDeliveries,
  checkInsulinOnBoard,
  checkNeverRunBoluses,
  watchCommands,
} from './invariants';
import * as scenarios from './scenarios';
import type { AppProcess } from './SimulatedPhone';
import { Counters, type CounterName } from './Counters';
import * as wearer from './wearerActions';
import { SimulationContext } from './SimulationContext';

const STEP_COUNT = 20;
const PAUSES_MS = [
  0,
  0,
  0,
  300,
  SECOND_MS,
  3 * SECOND_MS,
  11 * SECOND_MS,
  45 * SECOND_MS,
  3 * MINUTE_MS,
];
/** Link failures and malformed frames are logged by design. Anything else is a defect. */
const EXPECTED_LOG_PATTERN = /^(patch frame refused|writing patch command|pa\w+ connection failed)/;

type Action = (context: SimulationContext, app: AppProcess) => void | Promise<void>;

const WEIGHTED_ACTIONS: [Action, number][] = [
  [wearer.deliverBolus, 20],
  [wearer.cancelBolus, 7],
  [wearer.startTempBasal, 5],
  [wearer.stopTempBasal, 3],
  [wearer.activateNewProgram, 3],
  [wearer.editActiveProgram, 2],
  [wearer.updatePatchTime, 2],
  [wearer.suspend, 2],
  [wearer.resume, 5],
  [faults.setFrameFaults, 5],
  [faults.faultNextCommand, 12],
  [faults.breakConnection, 5],
  [faults.killApp, 8],
  [faults.changePhoneClock, 3],
  [faults.sendMalformedFrame, 1],
  [faults.damagePatchDuringBolus, 1],
  [faults.leaveForDays, 1],
  [scenarios.recoverAndCompare, 5],
  [scenarios.replacePatch, 3],
  [scenarios.logInjection, 2],
  [scenarios.uploadRecords, 3],
  [scenarios.takeOver, 2],
];
const ACTIONS = WEIGHTED_ACTIONS.flatMap(([action, weight]) => Array<Action>(weight).fill(action));

export interface FailedRun {
  seed: number;
  violations: string[];
  trace: string[];
}

function listBolusOutcomes(bolus: Bolus, wasUnconfirmed: boolean): CounterName[] {
  if (bolus.isUnconfirmed) return ['unconfirmed bolus left on a removed patch'];
  if (bolus.stopReason === 'not_received') return ['unconfirmed bolus had not run'];
  if (bolus.stopReason === 'rejected') return ['bolus rejected by the patch'];
  const outcomes: CounterName[] = wasUnconfirmed ? ['unconfirmed bolus had run'] : [];
  if (bolus.hasInvalidReport) outcomes.push('bolus with an invalid report');
  if (bolus.state === 'failed') outcomes.push('bolus cut short by the patch');
  if (bolus.state === 'completed' || bolus.state === 'cancelled')
    outcomes.push(`bolus ${bolus.state}`);
  return outcomes;
}

async function countOutcomes(context: SimulationContext, { records }: AppProcess): Promise<void> {
  const { counters, unconfirmedBolusIds } = context;
  for (const bolus of await records.listRecords('boluses', { where: { source: 'patch' } })) {
    listBolusOutcomes(bolus, unconfirmedBolusIds.has(bolus.id)).forEach((name) =>
      counters.add(name),
    );
  }
  for (const { state } of await records.listRecords('temp_basals')) {
    if (state !== 'running') counters.add(`temporary basal ${state}`);
  }
  for (const { reason } of await records.listRecords('basal_events')) {
    if (reason === 'user') counters.add('patch suspended');
    if (reason === 'occluded' || reason === 'empty' || reason === 'expired')
      counters.add(`patch ${reason}`);
  }
}

async function runSteps(context: SimulationContext): Promise<void> {
  watchCommands(context);
  context.onLaunch = (app) =>
    app.service.state.subscribe((state) => {
      if (app !== context.phone.app) return;
      if (state.activeBolus?.isUnconfirmed) context.unconfirmedBolusIds.add(state.activeBolus.id);
      checkNeverRunBoluses(context, state);
      checkInsulinOnBoard(context, state);
    });
  context.addPhone();
  await scenarios.startNewPatch(context);

  for (let step = 0; step < STEP_COUNT && context.violations.length === 0; step++) {
    const action = context.choose(ACTIONS);
    const pauseMs = context.choose(PAUSES_MS);
    context.trace.push(`${context.clock.getElapsedMs()} ms: ${action.name}`);
    await action(context, await context.openApp());
    await context.clock.advance(pauseMs);
    if (context.phone.app) checkInsulinOnBoard(context, context.phone.app.service.state.getState());
  }

  await scenarios.recoverAndCompare(context);
  checkDeliveries(context);
  await countOutcomes(context, await context.openApp());
  for (const { message, error } of context.phones.flatMap((phone) => phone.logger.entries)) {
    if (!EXPECTED_LOG_PATTERN.test(message))
      context.violations.push(`${message}: ${String(error)}`);
  }
}

/** Runs the seeds from `firstSeed` on. A seed always gives the same run. */
export async function runSimulation(firstSeed: number, runCount: number) {
  const counters = new Counters();
  const failedRuns: FailedRun[] = [];
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    const context = new SimulationContext(seed, counters);
    await runSteps(context);
    context.phones.forEach((phone) => phone.dispose());
    const { violations, trace } = context;
    if (violations.length > 0)
      failedRuns.push({ seed, violations: [...new Set(violations)], trace });
  }
  return { counters, failedRuns };
}
