import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import type { AppProcess } from './SimulatedPhone';
import { deliverBolus } from './wearerActions';
import type { SimulationContext } from './SimulationContext';

const MALFORMED_FRAMES = [
  '{"evt":"delivered"\n',
  '{"evt":"status","reservoir":-1}\n',
  'null\n',
  '{"ack":',
];

function drawOutageMs({ random }: SimulationContext): number {
  return random.drawInteger(1, 200) * SECOND_MS;
}

export function setFrameFaults(context: SimulationContext): void {
  context.frameFaultProbability = context.choose([0, 0.05, 0.15, 0.3]);
}

export function sendMalformedFrame(context: SimulationContext): void {
  context.counters.add('malformed frame');
  context.patch.sendRawText(context.choose(MALFORMED_FRAMES));
}

export function faultNextCommand(context: SimulationContext): void {
  const { patch, random } = context;
  const faults = {
    'link failure before a command': () => patch.dropNextCommand(drawOutageMs(context)),
    'link failure before its ack': () => patch.dropNextAck(drawOutageMs(context)),
    'delayed ack': () => patch.delayNextAck(random.drawInteger(1, 20) * SECOND_MS),
    'refused command': () => patch.rejectNextCommand(),
    'impossible amount reported': () => patch.falsifyNextReport(context.choose([-3, 70])),
  };
  const name = context.choose(Object.keys(faults) as (keyof typeof faults)[]);
  context.counters.add(name);
  faults[name]();
}

export function breakConnection(context: SimulationContext, { bluetooth }: AppProcess): void {
  const { patch, clock } = context;
  const name = context.choose(['disconnect', 'out of range', 'Bluetooth off'] as const);
  context.counters.add(name);
  if (name === 'disconnect') return bluetooth.cutAllConnections();
  const setReachable = (isReachable: boolean) => {
    if (name === 'out of range') patch.setInRange(isReachable);
    else if (context.phone.app?.bluetooth === bluetooth)
      bluetooth.setState(isReachable ? 'on' : 'off');
  };
  setReachable(false);
  clock.startTimer(() => setReachable(true), drawOutageMs(context));
}

export function killApp({ phone, random, counters }: SimulationContext): void {
  if (random.drawBoolean(0.4))
    return phone.planKill('kill at a database call', random.drawInteger(0, 200));
  if (random.drawBoolean(0.6))
    return phone.planKill('kill at a Bluetooth write', random.drawInteger(0, 10));
  counters.add('kill while idle');
  phone.kill();
}

export function changePhoneClock(context: SimulationContext): void {
  const { clock, random, counters } = context;
  const name = context.choose([
    'phone clock ahead',
    'phone clock back',
    'time zone change',
  ] as const);
  counters.add(name);
  if (name === 'time zone change') {
    clock.utcOffsetMin = context.choose([-300, 0, 60, 330, 780]);
    return;
  }
  const shiftMs = context.choose([2 * MINUTE_MS, HOUR_MS, random.drawInteger(1, 100) * HOUR_MS]);
  clock.shiftWallClock(name === 'phone clock ahead' ? shiftMs : -shiftMs);
  context.hasClockChanged = true;
}

export async function damagePatchDuringBolus(
  context: SimulationContext,
  app: AppProcess,
): Promise<void> {
  const { patch, random, counters, clock } = context;
  deliverBolus(context, app);
  await clock.advance(3 * SECOND_MS);
  const isOcclusion = random.drawBoolean(0.4);
  counters.add(isOcclusion ? 'occlusion' : 'reservoir drained');
  if (isOcclusion) patch.occlude();
  else patch.setReservoir(Math.min(patch.inspect().reservoirU, random.drawInteger(0, 10) / 10));
}

/** The app is not running either, which keeps three days cheap. */
export async function leaveForDays({
  phone,
  clock,
  random,
  counters,
}: SimulationContext): Promise<void> {
  counters.add('days out of range');
  phone.kill();
  await clock.advance(random.drawInteger(2, 80) * HOUR_MS);
}
