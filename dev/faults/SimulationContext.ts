import type { RecordTable, TableRecord } from '../../lib/api/types';
import { SECOND_MS } from '../../lib/units/time';
import { SeededRandom } from '../demo/seededRandom';
import { FakeClock } from '../fakes/FakeClock';
import { FakePatch } from '../fakes/patch/FakePatch';
import type { Frame } from '../fakes/patch/PumpModel';
import { SimulatedPhone, type AppProcess } from './SimulatedPhone';
import type { Counters } from './Counters';

const MTUS = [23, 64, 185, 512];
const UPLOADED_TABLES: RecordTable[] = [
  'devices',
  'boluses',
  'basal_programs',
  'temp_basals',
  'basal_events',
];

export interface CommandRequest {
  cmd: string;
  hasRequestedValues(command: Frame): boolean;
}

export interface StopRequest {
  description: string;
  hasTakenEffect(): boolean;
}

/** One wearer with their phones and patches, and what the invariants remember about them. */
export class SimulationContext {
  readonly clock = new FakeClock();
  readonly random: SeededRandom;
  /** The last of each is the current one. */
  readonly phones: SimulatedPhone[] = [];
  readonly patches: FakePatch[] = [];
  readonly trace: string[] = [];
  readonly violations: string[] = [];
  /** The probability that a frame is lost, and that it is repeated. */
  frameFaultProbability = 0;
  /** What a second phone would restore. */
  uploadedRecords: TableRecord[] = [];
  hasClockChanged = false;
  /** The units of each bolus that the wearer confirmed, by id. */
  readonly confirmedBolusUnits = new Map<string, number>();
  /** The basal commands that the wearer asked for and the app has not yet sent or refused. */
  readonly requestedCommands = new Set<CommandRequest>();
  readonly injections: { units: number; elapsedMs: number }[] = [];
  readonly unconfirmedBolusIds = new Set<string>();
  stopRequests: StopRequest[] = [];
  /** Called with each command that the app writes, before any fault affects it. */
  onCommand: (command: Frame) => void = () => {};
  onLaunch: (app: AppProcess) => void = () => {};

  constructor(
    seed: number,
    readonly counters: Counters,
  ) {
    this.random = new SeededRandom(seed);
  }

  get phone(): SimulatedPhone {
    return getLast(this.phones);
  }

  get patch(): FakePatch {
    return getLast(this.patches);
  }

  choose<Item>(items: readonly Item[]): Item {
    return getLast(items.slice(0, this.random.drawInteger(1, items.length)));
  }

  reportViolation(invariant: number, description: string): void {
    this.violations.push(`invariant ${invariant}: ${description}`);
  }

  addPhone(): void {
    const uuidPrefix = String(this.phones.length + 1).padStart(8, '0');
    this.phones.push(new SimulatedPhone(uuidPrefix, this.clock, this.counters));
  }

  addPatch(): void {
    const patch = new FakePatch(this.clock, { serial: `KP-000${this.patches.length + 1}` });
    patch.countCopies = (frame, direction) => {
      const kind = direction === 'toPatch' ? 'command' : 'reply';
      if (direction === 'toPatch') this.onCommand(frame);
      const fraction = this.random.drawFraction();
      if (fraction >= 2 * this.frameFaultProbability) return 1;
      const isLost = fraction < this.frameFaultProbability;
      this.counters.add(`${isLost ? 'lost' : 'repeated'} ${kind} frame`);
      return isLost ? 0 : 2;
    };
    patch.chooseChunkSize = (maxSize) => {
      if (!this.random.drawBoolean(this.frameFaultProbability)) return maxSize;
      this.counters.add('split frame');
      return this.random.drawInteger(1, 20);
    };
    this.patches.push(patch);
    this.phone.app?.bluetooth.addPeripheral(patch);
  }

  /** Returns the current phone's app, which is launched if it is not running. */
  async openApp(): Promise<AppProcess> {
    if (this.phone.app) return this.phone.app;
    const app = await this.phone.launch(this.choose(MTUS));
    app.bluetooth.addPeripheral(this.patch);
    this.onLaunch(app);
    return app;
  }

  async clearFaults(): Promise<AppProcess> {
    this.frameFaultProbability = 0;
    this.phone.cancelPlannedKill();
    this.patch.clearFaults();
    const app = await this.openApp();
    app.bluetooth.setState('on');
    return app;
  }

  /** Advances the clock until `promise` settles. The app must not be killed meanwhile. */
  async settle<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.clock.advance(0);
    while (!isSettled) await this.clock.advance(SECOND_MS);
    return promise;
  }

  async uploadRecords({ records }: AppProcess): Promise<void> {
    const lists = UPLOADED_TABLES.map(async (table) =>
      (await records.listRecords(table)).map((payload) => ({ table, payload }) as TableRecord),
    );
    this.uploadedRecords = (await Promise.all(lists)).flat();
  }
}

function getLast<Item>(items: readonly Item[]): Item {
  const item = items.at(-1);
  if (item === undefined) throw new Error('items is empty');
  return item;
}
