import isDeepEqual from 'fast-deep-equal';

import type { BasalSegment } from '../../lib/api/types';
import type { CommandResult } from '../../lib/patch/types';
import type { Frame } from '../fakes/patch/PumpModel';
import type { AppProcess } from './SimulatedPhone';
import type { World } from './World';

// No action is awaited: the next fault may kill the app in the middle of it.

function trackRequest(
  world: World,
  cmd: string,
  result: Promise<CommandResult>,
  getValues: () => Frame = () => ({}),
) {
  const hasRequestedValues = (command: Frame) =>
    isDeepEqual(command, { ...command, ...getValues() });
  const request = { cmd, hasRequestedValues };
  world.requestedCommands.add(request);
  void result.then(({ outcome }) => {
    if (outcome === 'rejected') world.requestedCommands.delete(request);
    world.tally.add(`basal command ${outcome}`);
  });
}

function trackStop(
  world: World,
  { service }: AppProcess,
  description: string,
  stored: Promise<void>,
  hasTakenEffect: () => boolean,
) {
  void stored.then(() => {
    const { connection } = service.state.getState();
    if (connection !== 'connected') world.tally.add('stop stored while disconnected');
    world.stopRequests.push({ description, hasTakenEffect });
  });
}

function drawSegments({ random }: World): BasalSegment[] {
  const startHours = [0, random.drawInteger(1, 12), random.drawInteger(13, 23)];
  return startHours.map((startHour) => ({ startHour, rateUh: random.drawInteger(0, 24) / 20 }));
}

export function deliverBolus(world: World, { service }: AppProcess): void {
  const { random } = world;
  const units = random.drawInteger(1, random.drawBoolean(0.6) ? 20 : 210) / 20;
  const confirmation = service.createConfirmation();
  const request = { confirmation, units, carbsG: 30, glucoseMgdl: null, isGlucoseTyped: false };
  world.confirmedBolusUnits.set(confirmation.id, units);
  void service.deliverBolus(request).then(({ outcome }) => {
    if (outcome === 'rejected') world.tally.add('bolus blocked by the app');
  });
  // A double tap.
  if (random.drawBoolean(0.2)) void service.deliverBolus(request);
}

export function startTempBasal(world: World, { service }: AppProcess): void {
  const { random } = world;
  const request = {
    percent: random.drawInteger(0, 20) * 10,
    durationMin: random.drawInteger(1, 3) * 30,
  };
  trackRequest(
    world,
    'temp_basal',
    service.startTempBasal(request, service.createConfirmation()),
    () => ({ percent: request.percent, minutes: request.durationMin }),
  );
}

export function activateNewProgram(world: World, { service }: AppProcess): void {
  const segments = drawSegments(world);
  const saved = service.saveProgram({ name: 'Weekday', segments });
  trackRequest(
    world,
    'set_basal',
    saved.then(({ programId }) => service.activateProgram(programId)),
    () => ({ segments }),
  );
}

export function editActiveProgram(world: World, { service }: AppProcess): void {
  const program = service.state.getState().programs.find(({ active }) => active);
  if (!program) return;
  const segments = drawSegments(world);
  trackRequest(world, 'set_basal', service.saveProgram({ ...program, segments }), () => ({
    segments,
  }));
}

export function updatePatchTime(world: World, { service }: AppProcess): void {
  trackRequest(world, 'set_basal', service.updatePatchTime(), () => ({
    segments: world.patch.inspect().program?.segments,
  }));
}

export function resume(world: World, { service }: AppProcess): void {
  trackRequest(world, 'resume', service.resume());
}

export function cancelBolus(world: World, app: AppProcess): void {
  const { patch } = world;
  const bolusId = app.service.state.getState().activeBolus?.id;
  if (!bolusId) return;
  trackStop(world, app, `cancelling bolus ${bolusId}`, app.service.cancelBolus(), () =>
    patch.inspect().boluses.every(({ id, isFinished }) => id !== bolusId || isFinished),
  );
}

export function stopTempBasal(world: World, app: AppProcess): void {
  const { patch } = world;
  const { isLogRead } = app.service.state.getState();
  const { temp } = patch.inspect();
  // Only after a take-over can a temporary basal run that the app does not know of.
  const tempId = world.phones.length === 1 || isLogRead ? temp?.id : undefined;
  const stored = app.service.stopTempBasal();
  if (!tempId) return;
  trackStop(
    world,
    app,
    `stopping temporary basal ${tempId}`,
    stored,
    () => patch.inspect().temp?.id !== tempId,
  );
}

export function suspend(world: World, app: AppProcess): void {
  const { patch } = world;
  const firstIndex = patch.inspect().events.length;
  const wasSuspended =
    patch.inspect().isSuspended && app.service.state.getState().pendingStops.suspend;
  trackStop(world, app, 'suspending', app.service.suspend(), () => {
    const { events, stopReason } = patch.inspect();
    return (
      wasSuspended ||
      !!stopReason ||
      events.slice(firstIndex).some(({ evt }) => evt === 'suspended')
    );
  });
}
