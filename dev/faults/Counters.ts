export const FAULT_NAMES = [
  'lost command frame',
  'lost reply frame',
  'repeated command frame',
  'repeated reply frame',
  'split frame',
  'malformed frame',
  'link failure before a command',
  'link failure before its ack',
  'delayed ack',
  'refused command',
  'impossible amount reported',
  'disconnect',
  'out of range',
  'Bluetooth off',
  'kill while idle',
  'kill at a database call',
  'kill at a Bluetooth write',
  'phone clock ahead',
  'phone clock back',
  'time zone change',
  'occlusion',
  'reservoir drained',
  'days out of range',
  'take-over by a second phone',
  'command from the replaced phone',
] as const;

export const OUTCOME_NAMES = [
  'bolus completed',
  'bolus cancelled',
  'bolus cut short by the patch',
  'bolus blocked by the app',
  'bolus rejected by the patch',
  'bolus with an invalid report',
  'unconfirmed bolus had run',
  'unconfirmed bolus had not run',
  'unconfirmed bolus left on a removed patch',
  'injection logged',
  'basal command accepted',
  'basal command rejected',
  'basal command unconfirmed',
  'temporary basal ended',
  'temporary basal cancelled',
  'stop stored while disconnected',
  'patch suspended',
  'patch occluded',
  'patch empty',
  'patch expired',
  'patch deactivated',
  'patch removed while unreachable',
  'records compared with the log',
  'insulin on board compared',
] as const;

export type CounterName = (typeof FAULT_NAMES)[number] | (typeof OUTCOME_NAMES)[number];

/** Counts faults and outcomes, to show that the runs have exercised each of them. */
export class Counters {
  readonly counts = new Map<CounterName, number>();

  add(name: CounterName, count = 1): void {
    this.counts.set(name, this.getCount(name) + count);
  }

  getCount(name: CounterName): number {
    return this.counts.get(name) ?? 0;
  }

  listMissing(): CounterName[] {
    return [...FAULT_NAMES, ...OUTCOME_NAMES].filter((name) => this.getCount(name) === 0);
  }
}
