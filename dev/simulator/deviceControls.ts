import type { FakeMeterSettings } from '../fakes/meter/FakeMeter';
import type { MeterTest } from '../fakes/meter/meterPackets';
import type { FakePatchSnapshot } from '../fakes/patch/FakePatch';
import type { SimulatedPhone } from './simulatedPhone';

/** `FakePatch` and `FakeMeter` describe each fault. */
export function createDeviceControls({ adapters: { bluetooth }, devices }: SimulatedPhone) {
  const { meter } = devices;

  /** The patch's own truth, whatever the app believes. */
  function inspectPatch() {
    const { hwAddress, name, pairingCode } = devices.patch;
    return { ...devices.patch.inspect(), hwAddress, name, pairingCode };
  }

  return {
    inspectPatch,
    /** Unpacks a new, unpaired patch. The previous one becomes unreachable. */
    replacePatch(reservoirU?: number) {
      devices.replacePatch(reservoirU);
      return inspectPatch();
    },
    /** With `importPatch`, moves a running patch next to another phone. */
    exportPatch: () => devices.patch.toSnapshot(),
    importPatch: (snapshot: FakePatchSnapshot) => void devices.replacePatch(undefined, snapshot),

    setPatchInRange(isInRange: boolean) {
      bluetooth.setInRange(devices.patch.hwAddress, isInRange);
      // Also ends the outage of a dropped ack or command early.
      if (isInRange) devices.patch.setInRange(true);
    },
    dropNextAck: (outageMs?: number) => devices.patch.dropNextAck(outageMs),
    dropNextCommand: (outageMs?: number) => devices.patch.dropNextCommand(outageMs),
    delayNextAck: (delayMs?: number) => devices.patch.delayNextAck(delayMs),
    rejectNextCommand: () => devices.patch.rejectNextCommand(),
    falsifyNextReport: (units: number) => devices.patch.falsifyNextReport(units),
    sendPatchText: (text: string) => devices.patch.sendRawText(text),
    occludePatch: () => devices.patch.occlude(),
    expirePatch: () => devices.patch.expire(),
    setReservoir: (reservoirU: number) => devices.patch.setReservoir(reservoirU),
    setDeliverySpeed: (factor: number) => devices.patch.setDeliverySpeed(factor),

    takeReading: (valueMgdl: number) => meter.takeReading(valueMgdl),
    takeMeterTest: (test: MeterTest) => meter.takeTest(test),
    sendMeterPacket: (hex: string) => meter.sendRawPacket(hex),
    resendMeterRecord: (sequenceNumber: number) => meter.resendRecord(sequenceNumber),
    configureMeter: (settings: Partial<FakeMeterSettings>) => meter.configure(settings),
    /** Puts the meter in pairing mode. */
    wakeMeter: () => meter.wake(),
  };
}
