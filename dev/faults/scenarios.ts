import { createInjection } from '../../lib/services/manualEntries';
import { restoreRecords } from '../../lib/sync/restoreRecords';
import { SECOND_MS, toIsoTime } from '../../lib/units/time';
import { checkController, checkRecords, checkStops } from './invariants';
import type { AppProcess } from './SimulatedPhone';
import { activateNewProgram, deliverBolus, suspend } from './wearerActions';
import type { World } from './World';

/** A held ack, a status timeout and the longest wait between connection attempts. */
const RECONNECTION_MS = (20 + 5 + 8) * SECOND_MS;

/** Lets the link work again, then checks that the stops took effect and the records are right. */
export async function recoverAndCompare(world: World): Promise<void> {
  const app = await world.clearFaults();
  const { state } = app.service;
  const isSettled = () => {
    const { isLogRead, pendingStops, pendingCommand } = state.getState();
    return isLogRead && !pendingCommand && !Object.values(pendingStops).includes(true);
  };
  await world.clock.advance(0);
  for (let elapsedMs = 0; elapsedMs < RECONNECTION_MS && !isSettled(); elapsedMs += SECOND_MS) {
    await world.clock.advance(SECOND_MS);
  }
  checkStops(world);
  // The first attempt can meet what is left of a fault, such as half a frame.
  const isLogRead =
    (await world.settle(app.service.checkStatus())) ||
    (await world.settle(app.service.checkStatus()));
  if (isLogRead) await checkRecords(world, app);
  else world.reportViolation(2, 'the app could not read the log over a working link');
}

/** The first attempt has frame faults, which also affect the replay that follows it. */
async function pairPatch(world: World, { service }: AppProcess): Promise<void> {
  const { hwAddress, pairingCode } = world.patch;
  world.frameFaultProbability = world.choose([0, 0.1]);
  while ((await world.settle(service.pair(hwAddress, pairingCode))).outcome !== 'paired') {
    world.frameFaultProbability = 0;
  }
}

export async function startNewPatch(world: World): Promise<void> {
  world.addPatch();
  const app = await world.clearFaults();
  await pairPatch(world, app);
  activateNewProgram(world, app);
  await world.clock.advance(0);
  // The earlier patches' logs are out of reach, so a second phone needs their records.
  if (world.patches.length > 1) await world.uploadRecords(app);
}

export async function replacePatch(world: World): Promise<void> {
  // Only a status can reveal a change of the phone's clock.
  if (world.hasClockChanged) await recoverAndCompare(world);
  world.phone.cancelPlannedKill();
  const { service } = await world.openApp();
  const result = world.random.drawBoolean(0.5) ? await world.settle(service.deactivate()) : null;
  if (result?.outcome === 'accepted') {
    world.tally.add('patch deactivated');
  } else {
    await service.removeUnreachable();
    // Off the body, it delivers nothing more.
    world.patch.occlude();
    world.tally.add('patch removed while unreachable');
  }
  world.stopRequests = [];
  await startNewPatch(world);
}

export async function uploadRecords(world: World): Promise<void> {
  world.phone.cancelPlannedKill();
  await world.uploadRecords(await world.openApp());
}

export async function logInjection(world: World): Promise<void> {
  // Only a status can reveal a change of the phone's clock.
  if (world.hasClockChanged) await recoverAndCompare(world);
  const { clock, injections, random } = world;
  world.phone.cancelPlannedKill();
  const app = await world.openApp();
  const units = random.drawInteger(1, 6);
  const injection = createInjection(
    `injection-${injections.length}`,
    units,
    toIsoTime(clock.getTimeMs()),
  );
  await app.records.transact((transaction) => transaction.saveRecord('boluses', injection));
  await clock.advance(0);
  injections.push({ units, elapsedMs: clock.getElapsedMs() });
  world.tally.add('injection logged');
  // No patch's log holds it, so a second phone needs its record.
  await world.uploadRecords(app);
}

/** The second phone restores the last upload, which may be out of date. The first keeps trying. */
export async function takeOver(world: World): Promise<void> {
  // Only the first phone knows how far its clock had moved since earlier patches and injections.
  if (world.hasClockChanged && (world.patches.length > 1 || world.injections.length > 0)) return;
  const oldPhone = world.phone;
  world.addPhone();
  const app = await world.clearFaults();
  const page = { records: world.uploadedRecords, nextCursor: '', hasMore: false };
  await restoreRecords({ listRecords: async () => page }, app.records);
  await pairPatch(world, app);
  world.tally.add('take-over by a second phone');

  const firstIndex = world.patch.inspect().events.length;
  if (oldPhone.app) {
    world.tally.add('command from the replaced phone');
    world.choose([deliverBolus, suspend])(world, oldPhone.app);
    await world.clock.advance(10 * SECOND_MS);
  }
  checkController(world, firstIndex);
  oldPhone.kill();
  world.stopRequests = [];
  world.requestedCommands.clear();
}
