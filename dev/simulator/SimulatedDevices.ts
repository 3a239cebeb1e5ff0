import type { Clock } from '../../lib/platform/types';
import type { FakeBluetooth } from '../fakes/FakeBluetooth';
import { FakeMeter, type FakeMeterSnapshot } from '../fakes/meter/FakeMeter';
import { FakePatch, type FakePatchSnapshot } from '../fakes/patch/FakePatch';
import { createPersistedStore } from './simulatorSettings';

interface DeviceSnapshots {
  patch?: FakePatchSnapshot;
  meter?: FakeMeterSnapshot;
}

const DEFAULT_RESERVOIR_U = 100;

/** Record ids derive from the serial, so no two simulated devices may share one. */
function createSerial(prefix: string): string {
  return prefix + Math.random().toString(16).slice(2, 10).toUpperCase().padEnd(8, '0');
}

/** The patch and the meter next to the simulated phone. Both keep their state across a reload. */
export class SimulatedDevices {
  readonly snapshots = createPersistedStore<DeviceSnapshots>('devices', {});
  readonly meter: FakeMeter;
  patch: FakePatch;

  constructor(
    private readonly clock: Clock,
    private readonly bluetooth: FakeBluetooth,
  ) {
    const { patch: patchSnapshot, meter: meterSnapshot } = this.snapshots.getState();
    this.patch = this.addPatch(DEFAULT_RESERVOIR_U, patchSnapshot);
    this.meter = new FakeMeter(clock, meterSnapshot);
    this.meter.subscribe(() => this.snapshots.setState({ meter: this.meter.toSnapshot() }));
    bluetooth.addPeripheral(this.meter);
    // A wearer who has ended a patch has the next one at hand.
    bluetooth.scanStarts.subscribe(() => {
      if (this.patch.inspect().mode === 'deactivated') this.replacePatch();
    });
  }

  /** Takes the current patch out of range for good, and unpacks a new one. */
  replacePatch(reservoirU = DEFAULT_RESERVOIR_U, snapshot?: FakePatchSnapshot): FakePatch {
    this.bluetooth.removePeripheral(this.patch.hwAddress);
    this.patch = this.addPatch(reservoirU, snapshot);
    this.snapshots.setState({ patch: this.patch.toSnapshot() });
    return this.patch;
  }

  private addPatch(reservoirU: number, snapshot?: FakePatchSnapshot): FakePatch {
    const patch = new FakePatch(this.clock, { serial: createSerial('KP'), reservoirU, snapshot });
    patch.subscribe(() => {
      if (patch === this.patch) this.snapshots.setState({ patch: patch.toSnapshot() });
    });
    this.bluetooth.addPeripheral(patch);
    return patch;
  }
}
