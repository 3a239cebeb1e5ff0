import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import type { AppProcess } from './SimulatedPhone';
import { deliverBolus } from './wearerActions';
import type { World } from './World';

const MALFORMED_FRAMES = [
  '{"evt":"delivered"\n',
  '{"evt":"status","reservoir":-1}\n',
  'null\n',
  '{"ack":',
];

function drawOutageMs({ random }: World): number {
  return random.drawInteger(1, 200) * SECOND_MS;
}

export function setFrameFaults(world: World): void {
  world.frameFaultProbability = world.choose([0, 0.05, 0.15, 0.3]);
}

export function sendMalformedFrame(world: World): void {
  world.tally.add('malformed frame');
  world.patch.sendRawText(world.choose(MALFORMED_FRAMES));
}

export function faultNextCommand(world: World): void {
  const { patch, random } = world;
  const faults = {
    'link failure before a command': () => patch.dropNextCommand(drawOutageMs(world)),
    'link failure before its ack': () => patch.dropNextAck(drawOutageMs(world)),
    'delayed ack': () => patch.delayNextAck(random.drawInteger(1, 20) * SECOND_MS),
    'refused command': () => patch.rejectNextCommand(),
    'impossible amount reported': () => patch.falsifyNextReport(world.choose([-3, 70])),
  };
  const name = world.choose(Object.keys(faults) as (keyof typeof faults)[]);
  world.tally.add(name);
  faults[name]();
}

export function breakConnection(world: World, { bluetooth }: AppProcess): void {
  const { patch, clock } = world;
  const name = world.choose(['disconnect', 'out of range', 'Bluetooth off'] as const);
  world.tally.add(name);
  if (name === 'disconnect') return bluetooth.cutAllConnections();
  const setReachable = (isReachable: boolean) => {
    if (name === 'out of range') patch.setInRange(isReachable);
    else if (world.phone.app?.bluetooth === bluetooth)
      bluetooth.setState(isReachable ? 'on' : 'off');
  };
  setReachable(false);
  clock.startTimer(() => setReachable(true), drawOutageMs(world));
}

export function killApp({ phone, random, tally }: World): void {
  if (random.drawBoolean(0.4))
    return phone.planKill('kill at a database call', random.drawInteger(0, 200));
  if (random.drawBoolean(0.6))
    return phone.planKill('kill at a Bluetooth write', random.drawInteger(0, 10));
  tally.add('kill while idle');
  phone.kill();
}

export function changePhoneClock(world: World): void {
  const { clock, random, tally } = world;
  const name = world.choose(['phone clock ahead', 'phone clock back', 'time zone change'] as const);
  tally.add(name);
  if (name === 'time zone change') {
    clock.utcOffsetMin = world.choose([-300, 0, 60, 330, 780]);
    return;
  }
  const shiftMs = world.choose([2 * MINUTE_MS, HOUR_MS, random.drawInteger(1, 100) * HOUR_MS]);
  clock.shiftWallClock(name === 'phone clock ahead' ? shiftMs : -shiftMs);
  world.hasClockChanged = true;
}

export async function damagePatchDuringBolus(world: World, app: AppProcess): Promise<void> {
  const { patch, random, tally, clock } = world;
  deliverBolus(world, app);
  await clock.advance(3 * SECOND_MS);
  const isOcclusion = random.drawBoolean(0.4);
  tally.add(isOcclusion ? 'occlusion' : 'reservoir drained');
  if (isOcclusion) patch.occlude();
  else patch.setReservoir(Math.min(patch.inspect().reservoirU, random.drawInteger(0, 10) / 10));
}

/** The app is not running either, which keeps three days cheap. */
export async function leaveForDays({ phone, clock, random, tally }: World): Promise<void> {
  tally.add('days out of range');
  phone.kill();
  await clock.advance(random.drawInteger(2, 80) * HOUR_MS);
}
