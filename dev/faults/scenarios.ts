import { createInjection } from '../../lib/services/manualEntries';
import { restoreRecords } from '../../lib/sync/restoreRecords';
import { SECOND_MS, toIsoTime } from '../../lib/units/time';
import { checkController, checkRecords, checkStops } from './invariants';
import type { AppProcess } from './SimulatedPhone';
import { activateNewProgram, deliverBolus, suspend } from './wearerActions';
import type { SimulationContext } from './SimulationContext';

/** A held ack, a status timeout and the longest wait between connection attempts. */
const RECONNECTION_MS = (20 + 5 + 8) * SECOND_MS;

/** Lets the link work again, then checks that the stops took effect and the records are right. */
export async function recoverAndCompare(context: SimulationContext): Promise<void> {
  const app = await context.clearFaults();
  const { state } = app.service;
  const isSettled = () => {
    const { isLogRead, pendingStops, pendingCommand } = state.getState();
    return isLogRead && !pendingCommand && !Object.values(pendingStops).includes(true);
  };
  await context.clock.advance(0);
  for (let elapsedMs = 0; elapsedMs < RECONNECTION_MS && !isSettled(); elapsedMs += SECOND_MS) {
    await context.clock.advance(SECOND_MS);
  }
  checkStops(context);
  // The first attempt can meet what is left of a fault, such as half a frame.
  const isLogRead =
    (await context.settle(app.service.checkStatus())) ||
    (await context.settle(app.service.checkStatus()));
  if (isLogRead) await checkRecords(context, app);
  else context.reportViolation(2, 'the app could not read the log over a working link');
}

/** The first attempt has frame faults, which also affect the replay that follows it. */
async function pairPatch(context: SimulationContext, { service }: AppProcess): Promise<void> {
  const { hwAddress, pairingCode } = context.patch;
  context.frameFaultProbability = context.choose([0, 0.1]);
  while ((await context.settle(service.pair(hwAddress, pairingCode))).outcome !== 'paired') {
    context.frameFaultProbability = 0;
  }
}

export async function startNewPatch(context: SimulationContext): Promise<void> {
  context.addPatch();
  const app = await context.clearFaults();
  await pairPatch(context, app);
  activateNewProgram(context, app);
  await context.clock.advance(0);
  // The earlier patches' logs are out of reach, so a second phone needs their records.
  if (context.patches.length > 1) await context.uploadRecords(app);
}

export async function replacePatch(context: SimulationContext): Promise<void> {
  // Only a status can reveal a change of the phone's clock.
  if (context.hasClockChanged) await recoverAndCompare(context);
  context.phone.cancelPlannedKill();
  const { service } = await context.openApp();
  const result = context.random.drawBoolean(0.5)
    ? await context.settle(service.deactivate())
    : null;
  if (result?.outcome === 'accepted') {
    context.counters.add('patch deactivated');
  } else {
    await service.removeUnreachable();
    // Off the body, it delivers nothing more.
    context.patch.occlude();
    context.counters.add('patch removed while unreachable');
  }
  context.stopRequests = [];
  await startNewPatch(context);
}

export async function uploadRecords(context: SimulationContext): Promise<void> {
  context.phone.cancelPlannedKill();
  await context.uploadRecords(await context.openApp());
}

export async function logInjection(context: SimulationContext): Promise<void> {
  // Only a status can reveal a change of the phone's clock.
  if (context.hasClockChanged) await recoverAndCompare(context);
  const { clock, injections, random } = context;
  context.phone.cancelPlannedKill();
  const app = await context.openApp();
  const units = random.drawInteger(1, 6);
  const injection = createInjection(
    `injection-${injections.length}`,
    units,
    toIsoTime(clock.getTimeMs()),
  );
  await app.records.transact((transaction) => transaction.saveRecord('boluses', injection));
  await clock.advance(0);
  injections.push({ units, elapsedMs: clock.getElapsedMs() });
  context.counters.add('injection logged');
  // No patch's log holds it, so a second phone needs its record.
  await context.uploadRecords(app);
}

/** The second phone restores the last upload, which may be out of date. The first keeps trying. */
export async function takeOver(context: SimulationContext): Promise<void> {
  // Only the first phone knows how far its clock had moved since earlier patches and injections.
  if (context.hasClockChanged && (context.patches.length > 1 || context.injections.length > 0))
    return;
  const oldPhone = context.phone;
  context.addPhone();
  const app = await context.clearFaults();
  const page = { records: context.uploadedRecords, nextCursor: '', hasMore: false };
  await restoreRecords({ listRecords: async () => page }, app.records);
  await pairPatch(context, app);
  context.counters.add('take-over by a second phone');

  const firstIndex = context.patch.inspect().events.length;
  if (oldPhone.app) {
    context.counters.add('command from the replaced phone');
    context.choose([deliverBolus, suspend])(context, oldPhone.app);
    await context.clock.advance(10 * SECOND_MS);
  }
  checkController(context, firstIndex);
  oldPhone.kill();
  context.stopRequests = [];
  context.requestedCommands.clear();
}
