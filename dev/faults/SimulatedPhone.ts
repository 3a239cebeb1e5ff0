import { startPatchService, type PatchAdapters } from '../../lib/patch/patchService';
import type { PatchService } from '../../lib/patch/types';
import type { BluetoothConnection, Databases } from '../../lib/platform/types';
import { openRecordStore } from '../../lib/records/recordStore';
import type { RecordStore } from '../../lib/records/types';
import { FakeBluetooth } from '../fakes/FakeBluetooth';
import type { FakeClock } from '../fakes/FakeClock';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeLogger } from '../fakes/FakeLogger';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { PhoneDatabase } from './PhoneDatabase';
import type { Counters } from './Counters';

const ACCOUNT_ID = '11111111-1111-4111-8111-111111111111';

type KillPoint = 'kill at a database call' | 'kill at a Bluetooth write';

export interface AppProcess {
  bluetooth: FakeBluetooth;
  records: RecordStore;
  service: PatchService;
}

/**
 * A phone with no server, whose app can be killed at any database call or Bluetooth write. A killed
 * process runs no cleanup: its calls never return and its timers never fire.
 */
export class SimulatedPhone {
  /** Null while the app is not running. */
  app: AppProcess | null = null;
  readonly logger = new FakeLogger();
  private readonly database = new PhoneDatabase();
  private plannedKill: { point: KillPoint; remainingCount: number } | null = null;
  private uuidCount = 0;

  constructor(
    /** The first group of every UUID that this phone creates. */
    readonly uuidPrefix: string,
    private readonly clock: FakeClock,
    private readonly counters: Counters,
  ) {}

  async launch(mtu: number): Promise<AppProcess> {
    this.plannedKill = null;
    const bluetooth = new FakeBluetooth();
    bluetooth.mtu = mtu;
    let isLaunched = false;
    const isAlive = () => !isLaunched || this.app?.bluetooth === bluetooth;

    const runStep = <Result>(point: KillPoint, step: () => Promise<Result>): Promise<Result> => {
      if (
        isAlive() &&
        this.plannedKill?.point === point &&
        this.plannedKill.remainingCount-- === 0
      ) {
        this.counters.add(point);
        this.kill();
      }
      return isAlive() ? step() : new Promise(() => {});
    };
    const wrapConnection = (connection: BluetoothConnection): BluetoothConnection => {
      const write = connection.write.bind(connection);
      connection.write = (id, bytes) =>
        runStep('kill at a Bluetooth write', () => write(id, bytes));
      return connection;
    };

    const databases: Databases = {
      open: async () => this.database.open((step) => runStep('kill at a database call', step)),
      delete: async () => this.database.dispose(),
    };
    const { clock } = this;
    const processClock: PatchAdapters['clock'] = {
      getTimeMs: () => clock.getTimeMs(),
      getTimeZone: () => clock.getTimeZone(),
      getUtcOffsetMin: () => clock.getUtcOffsetMin(),
      startTimer: (callback, delayMs) => clock.startTimer(() => isAlive() && callback(), delayMs),
    };
    const adapters: PatchAdapters = {
      bluetooth: {
        subscribeToState: (listener) =>
          bluetooth.subscribeToState((state) => isAlive() && listener(state)),
        scan: (...parameters) => bluetooth.scan(...parameters),
        connect: (hwAddress, signal) => bluetooth.connect(hwAddress, signal).then(wrapConnection),
      },
      clock: processClock,
      createUuid: () =>
        `${this.uuidPrefix}-0000-4000-8000-${String(++this.uuidCount).padStart(12, '0')}`,
      lifecycle: new FakeLifecycle(),
      logger: this.logger,
      notifications: new FakeNotifications(processClock),
    };
    const records = await openRecordStore(databases, ACCOUNT_ID);
    this.app = { bluetooth, records, service: await startPatchService({ adapters, records }) };
    isLaunched = true;
    return this.app;
  }

  /** Kills the app at that call, after letting `callCount` such calls through. */
  planKill(point: KillPoint, callCount: number): void {
    this.plannedKill = { point, remainingCount: callCount };
  }

  cancelPlannedKill(): void {
    this.plannedKill = null;
  }

  kill(): void {
    const { app } = this;
    this.app = null;
    this.plannedKill = null;
    app?.bluetooth.setState('off');
  }

  dispose(): void {
    this.kill();
    this.database.dispose();
  }
}
