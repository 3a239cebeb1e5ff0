import type { Frame, PumpModel, PumpSegment } from './PumpModel';

const MAX_BOLUS_U = 25;
const MAX_RATE_UH = 5;

function isOnStep(value: unknown, min: number, max: number, step: number): value is number {
  if (typeof value !== 'number' || value < min || value > max) return false;
  return Math.abs(value / step - Math.round(value / step)) < 1e-6;
}

function isProgram(value: unknown): value is PumpSegment[] {
  if (!Array.isArray(value)) return false;
  const segments = value as PumpSegment[];
  let previousHour = -1;
  for (const { startHour, rateUh } of segments) {
    if (!isOnStep(startHour, previousHour + 1, 23, 1)) return false;
    if (!isOnStep(rateUh, 0, MAX_RATE_UH, 0.05)) return false;
    previousHour = startHour;
  }
  return segments[0]?.startHour === 0;
}

function startBolus(pump: PumpModel, id: string, { units }: Frame): string | null {
  if (!isOnStep(units, 0.05, MAX_BOLUS_U, 0.05)) return 'invalid';
  if (pump.getMode() !== 'active') return 'not_active';
  if (pump.getRunningBolus()) return 'busy';
  if (Math.round(units * 1000) > pump.state.reservoirMilliunits) return 'reservoir';
  pump.startBolus(id, units);
  return null;
}

function startTemp(pump: PumpModel, id: string, { percent, minutes }: Frame): string | null {
  if (!isOnStep(percent, 0, 200, 10) || !isOnStep(minutes, 30, 1440, 30)) return 'invalid';
  const { program, uptimeSec } = pump.state;
  if (!program || pump.getMode() !== 'active') return 'not_active';
  const startSec = uptimeSec + program.localOffsetSec;
  for (let hour = Math.floor(startSec / 3600); hour * 3600 < startSec + minutes * 60; hour++) {
    const segment = program.segments.filter(({ startHour }) => startHour <= hour % 24).at(-1);
    if ((segment?.rateUh ?? 0) * percent > MAX_RATE_UH * 100) return 'invalid';
  }
  pump.startTemp(id, percent, minutes);
  return null;
}

function setProgram(pump: PumpModel, id: string, command: Frame): string | null {
  const { segments, patchTime, utcOffsetMin } = command;
  const timeSec = Math.floor(Date.parse(String(patchTime)) / 1000);
  if (!isProgram(segments) || !isOnStep(utcOffsetMin, -720, 840, 1) || !timeSec) return 'invalid';
  if (pump.state.temp) return 'busy';
  const localOffsetSec = timeSec + utcOffsetMin * 60 - pump.state.uptimeSec;
  pump.state.program = { segments, localOffsetSec };
  pump.logEvent('basal_set', { id, segments, patchTime, utcOffsetMin });
  return null;
}

/** Runs a command that is acknowledged. Returns the ack's `err`, or null when it ran. */
export function executeCommand(pump: PumpModel, id: string, command: Frame): string | null {
  if (command.cmd === 'deactivate') {
    pump.stop('deactivated', id);
    return null;
  }
  if (pump.state.stopReason) return 'stopped';
  switch (command.cmd) {
    case 'bolus':
      return startBolus(pump, id, command);
    case 'temp_basal':
      return startTemp(pump, id, command);
    case 'set_basal':
      return setProgram(pump, id, command);
    case 'suspend':
      pump.suspend(id);
      return null;
    case 'resume':
      if (!pump.state.isSuspended) return 'not_suspended';
      pump.state.isSuspended = false;
      pump.logEvent('resumed', { id });
      return null;
    default:
      return 'unknown_command';
  }
}
