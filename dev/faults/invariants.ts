import isDeepEqual from 'fast-deep-equal';

import type { Bolus } from '../../lib/api/types';
import { buildBasalTimeline, sumBasalUnits } from '../../lib/dosing/basalTimeline';
import { checkBolusAvailability } from '../../lib/dosing/commandChecks';
import { selectInsulinOnBoard } from '../../lib/patch/selectors';
import type { PatchState } from '../../lib/patch/types';
import type { BolusDelivery, Frame } from '../fakes/patch/PumpModel';
import type { AppProcess } from './SimulatedPhone';
import type { SimulationContext } from './SimulationContext';

const INSULIN_COMMANDS = ['bolus', 'temp_basal', 'set_basal', 'resume'];
const WEARER_STOP_REASONS: unknown[] = ['cancelled', 'suspended', 'deactivated'];
const INSULIN_ACTION_SEC = 4 * 3600;
/** A status can be this old when it arrives, which shifts one patch's clock against the next. */
const TIME_TOLERANCE_SEC = 6;
/** The patch's hours can start a few seconds late, since `patchTime` comes from a status. */
const BASAL_TOLERANCE_U = 0.02;

/** Invariants 1 and 5, on the wire: a command that adds insulin is sent once, as confirmed. */
export function watchCommands(context: SimulationContext): void {
  const sentIds = new Set<unknown>();
  context.onCommand = (command: Frame) => {
    const { cmd, id, units } = command;
    if (!INSULIN_COMMANDS.includes(String(cmd))) return;
    if (sentIds.has(id)) return context.reportViolation(1, `${cmd} ${id} was resent`);
    sentIds.add(id);
    if (cmd === 'bolus' && context.confirmedBolusUnits.get(String(id)) === units) return;
    const request = [...context.requestedCommands].find(
      (requested) => requested.cmd === cmd && requested.hasRequestedValues(command),
    );
    if (request) context.requestedCommands.delete(request);
    else context.reportViolation(5, `${cmd} ${id} has no confirmation with its values`);
  };
}

/** Invariant 1, in the patches' own delivery logs. */
export function checkDeliveries(context: SimulationContext): void {
  const deliveredIds = new Set<string>();
  for (const { id, deliveredMilliunits } of context.patches.flatMap(
    (patch) => patch.inspect().boluses,
  )) {
    const confirmedU = context.confirmedBolusUnits.get(id) ?? -1;
    if (deliveredIds.has(id) || deliveredMilliunits > Math.round(confirmedU * 1000)) {
      context.reportViolation(1, `bolus ${id} delivered more than the confirmed ${confirmedU} U`);
    }
    deliveredIds.add(id);
  }
}

/** Invariant 1: showing a bolus that ran as never run would invite a second dose. */
export function checkNeverRunBoluses(
  context: SimulationContext,
  { recentBoluses }: PatchState,
): void {
  for (const { id, stopReason } of recentBoluses) {
    if (stopReason !== 'not_received' && stopReason !== 'rejected') continue;
    const hasRun = context.patches.some((patch) =>
      patch.inspect().boluses.some((bolus) => bolus.id === id),
    );
    if (hasRun) context.reportViolation(1, `bolus ${id} ran but is shown as ${stopReason}`);
  }
}

function calculateRemainingUnits(units: number, ageSec: number): number {
  return units * Math.max(0, 1 - (ageSec + TIME_TOLERANCE_SEC) / INSULIN_ACTION_SEC);
}

/** Invariant 3. */
export function checkInsulinOnBoard(context: SimulationContext, state: PatchState): void {
  if (checkBolusAvailability(state)) return;
  let trueU = 0;
  for (const { boluses, uptimeSec } of context.patches.map((patch) => patch.inspect())) {
    for (const { startSec, deliveredMilliunits } of boluses) {
      trueU += calculateRemainingUnits(deliveredMilliunits / 1000, uptimeSec - startSec);
    }
  }
  for (const { units, elapsedMs } of context.injections) {
    trueU += calculateRemainingUnits(units, (context.clock.getElapsedMs() - elapsedMs) / 1000);
  }
  const shownU = selectInsulinOnBoard(state, context.clock.getTimeMs());
  if (shownU < trueU)
    context.reportViolation(3, `${shownU} U on board is below the true ${trueU} U`);
  if (trueU > 0) context.counters.add('insulin on board compared');
}

/** Invariant 4. Call it once the patch has been reachable for long enough to reconnect. */
export function checkStops(context: SimulationContext): void {
  for (const { description, hasTakenEffect } of context.stopRequests) {
    if (!hasTakenEffect()) context.reportViolation(4, `${description} did not take effect`);
  }
  context.stopRequests = [];
}

/** Invariant 5: from event `firstIndex` on, only the current phone has started anything. */
export function checkController(context: SimulationContext, firstIndex: number): void {
  for (const { evt, id, reason } of context.patch.inspect().events.slice(firstIndex)) {
    const isOwnEnd = (evt === 'delivered' || evt === 'temp_ended') && reason !== 'cancelled';
    if (typeof id !== 'string' || isOwnEnd || id.startsWith(context.phone.uuidPrefix)) continue;
    context.reportViolation(5, `the replaced phone caused ${evt} ${id}`);
  }
}

function getExpectedOutcome(bolus: BolusDelivery, endEvent: Frame | undefined): Partial<Bolus> {
  if (!endEvent) return { state: 'delivering', hasInvalidReport: false };
  const requestedU = bolus.requestedMilliunits / 1000;
  const deliveredU = bolus.deliveredMilliunits / 1000;
  const hasInvalidReport = endEvent.units !== deliveredU;
  if (hasInvalidReport || deliveredU === requestedU) {
    return { state: 'completed', deliveredU: requestedU, hasInvalidReport };
  }
  const state = WEARER_STOP_REASONS.includes(endEvent.reason) ? 'cancelled' : 'failed';
  return { state, deliveredU, hasInvalidReport };
}

function listBolusDifferences(
  context: SimulationContext,
  records: Bolus[],
  activatedAtMs: number,
): string[] {
  const { boluses, events } = context.patch.inspect();
  const hasNeverRun = ({ state, isUnconfirmed, deliveredU }: Bolus) =>
    (state === 'failed' || state === 'cancelled') && !isUnconfirmed && deliveredU === 0;
  const differences = records
    .filter((record) => !hasNeverRun(record) && !boluses.some(({ id }) => id === record.id))
    .map((record) => `bolus ${record.id} is counted but never ran`);

  for (const bolus of boluses) {
    const record = records.find(({ id }) => id === bolus.id);
    const endEvent = events.find(({ evt, id }) => evt === 'delivered' && id === bolus.id);
    const expected = {
      ...getExpectedOutcome(bolus, endEvent),
      requestedU: bolus.requestedMilliunits / 1000,
      isUnconfirmed: false,
      startedAt: new Date(activatedAtMs + bolus.startSec * 1000).toISOString(),
    };
    if (!isDeepEqual(record, { ...record, ...expected })) {
      differences.push(`${JSON.stringify(record)} is not ${JSON.stringify(expected)}`);
    }
  }
  return differences;
}

/** Invariant 2. Call it straight after the app has read the log. */
export async function checkRecords(
  context: SimulationContext,
  { records, service }: AppProcess,
): Promise<void> {
  const device = service.state.getState().patch;
  if (!device?.activatedAt) return context.reportViolation(2, 'the patch is no longer paired');
  const truth = context.patch.inspect();
  const activatedAtMs = Date.parse(device.activatedAt);
  const filter = { where: { deviceId: device.id } };
  const differences = listBolusDifferences(
    context,
    await records.listRecords('boluses', filter),
    activatedAtMs,
  );

  const range = { startMs: activatedAtMs, endMs: activatedAtMs + truth.uptimeSec * 1000 };
  const timeline = buildBasalTimeline(await records.listRecords('basal_events', filter), range);
  const basalU = sumBasalUnits(timeline, range);
  if (Math.abs(basalU - truth.basalMilliunits / 1000) > BASAL_TOLERANCE_U) {
    differences.push(`basal total ${basalU} U is not ${truth.basalMilliunits / 1000} U`);
  }

  const tempBasals = await records.listRecords('temp_basals', filter);
  const activePrograms = await records.listRecords('basal_programs', { where: { active: true } });
  const pairs = {
    state: [device.state, truth.mode],
    'temporary basals': [
      tempBasals.map(({ id, percent, state }) => [id, percent, state === 'running']).sort(),
      truth.events
        .filter(({ evt }) => evt === 'temp_started')
        .map(({ id, percent }) => [id, percent, id === truth.temp?.id])
        .sort(),
    ],
    'active programs': [
      activePrograms.map(({ segments }) => segments),
      truth.program ? [truth.program.segments] : [],
    ],
  };
  for (const [name, values] of Object.entries(pairs)) {
    const [recorded, logged] = values.map((value) => JSON.stringify(value));
    if (recorded !== logged) differences.push(`${name} ${recorded} is not ${logged}`);
  }
  differences.forEach((difference) => context.reportViolation(2, difference));
  context.counters.add('records compared with the log');
}
