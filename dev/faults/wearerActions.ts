import isDeepEqual from 'fast-deep-equal';

import type { BasalSegment } from '../../lib/api/types';
import type { CommandResult } from '../../lib/patch/types';
import type { Frame } from '../fakes/patch/PumpModel';
import type { AppProcess } from './SimulatedPhone';
import type { SimulationContext } from './SimulationContext';

// No action is awaited: the next fault may kill the app in the middle of it.

function trackRequest(
  context: SimulationContext,
  cmd: string,
  result: Promise<CommandResult>,
  getValues: () => Frame = () => ({}),
) {
  const hasRequestedValues = (command: Frame) =>
    isDeepEqual(command, { ...command, ...getValues() });
  const request = { cmd, hasRequestedValues };
  context.requestedCommands.add(request);
  void result.then(({ outcome }) => {
    if (outcome === 'rejected') context.requestedCommands.delete(request);
    context.counters.add(`basal command ${outcome}`);
  });
}

function trackStop(
  context: SimulationContext,
  { service }: AppProcess,
  description: string,
  stored: Promise<void>,
  hasTakenEffect: () => boolean,
) {
  void stored.then(() => {
    const { connection } = service.state.getState();
    if (connection !== 'connected') context.counters.add('stop stored while disconnected');
    context.stopRequests.push({ description, hasTakenEffect });
  });
}

function drawSegments({ random }: SimulationContext): BasalSegment[] {
  const startHours = [0, random.drawInteger(1, 12), random.drawInteger(13, 23)];
  return startHours.map((startHour) => ({ startHour, rateUh: random.drawInteger(0, 24) / 20 }));
}

export function deliverBolus(context: SimulationContext, { service }: AppProcess): void {
  const { random } = context;
  const units = random.drawInteger(1, random.drawBoolean(0.6) ? 20 : 210) / 20;
  const confirmation = service.createConfirmation();
  const request = { confirmation, units, carbsG: 30, glucoseMgdl: null, isGlucoseTyped: false };
  context.confirmedBolusUnits.set(confirmation.id, units);
  void service.deliverBolus(request).then(({ outcome }) => {
    if (outcome === 'rejected') context.counters.add('bolus blocked by the app');
  });
  // A double tap.
  if (random.drawBoolean(0.2)) void service.deliverBolus(request);
}

export function startTempBasal(context: SimulationContext, { service }: AppProcess): void {
  const { random } = context;
  const request = {
    percent: random.drawInteger(0, 20) * 10,
    durationMin: random.drawInteger(1, 3) * 30,
  };
  trackRequest(
    context,
    'temp_basal',
    service.startTempBasal(request, service.createConfirmation()),
    () => ({ percent: request.percent, minutes: request.durationMin }),
  );
}

export function activateNewProgram(context: SimulationContext, { service }: AppProcess): void {
  const segments = drawSegments(context);
  const saved = service.saveProgram({ name: 'Weekday', segments });
  trackRequest(
    context,
    'set_basal',
    saved.then(({ programId }) => service.activateProgram(programId)),
    () => ({ segments }),
  );
}

export function editActiveProgram(context: SimulationContext, { service }: AppProcess): void {
  const program = service.state.getState().programs.find(({ active }) => active);
  if (!program) return;
  const segments = drawSegments(context);
  trackRequest(context, 'set_basal', service.saveProgram({ ...program, segments }), () => ({
    segments,
  }));
}

export function updatePatchTime(context: SimulationContext, { service }: AppProcess): void {
  trackRequest(context, 'set_basal', service.updatePatchTime(), () => ({
    segments: context.patch.inspect().program?.segments,
  }));
}

export function resume(context: SimulationContext, { service }: AppProcess): void {
  trackRequest(context, 'resume', service.resume());
}

export function cancelBolus(context: SimulationContext, app: AppProcess): void {
  const { patch } = context;
  const bolusId = app.service.state.getState().activeBolus?.id;
  if (!bolusId) return;
  trackStop(context, app, `cancelling bolus ${bolusId}`, app.service.cancelBolus(), () =>
    patch.inspect().boluses.every(({ id, isFinished }) => id !== bolusId || isFinished),
  );
}

export function stopTempBasal(context: SimulationContext, app: AppProcess): void {
  const { patch } = context;
  const { isLogRead } = app.service.state.getState();
  const { temp } = patch.inspect();
  // Only after a take-over can a temporary basal run that the app does not know of.
  const tempId = context.phones.length === 1 || isLogRead ? temp?.id : undefined;
  const stored = app.service.stopTempBasal();
  if (!tempId) return;
  trackStop(
    context,
    app,
    `stopping temporary basal ${tempId}`,
    stored,
    () => patch.inspect().temp?.id !== tempId,
  );
}

export function suspend(context: SimulationContext, app: AppProcess): void {
  const { patch } = context;
  const firstIndex = patch.inspect().events.length;
  const wasSuspended =
    patch.inspect().isSuspended && app.service.state.getState().pendingStops.suspend;
  trackStop(context, app, 'suspending', app.service.suspend(), () => {
    const { events, stopReason } = patch.inspect();
    return (
      wasSuspended ||
      !!stopReason ||
      events.slice(firstIndex).some(({ evt }) => evt === 'suspended')
    );
  });
}
