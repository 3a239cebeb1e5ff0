import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakePatch } from '../fakes/patch/FakePatch';
import { listOpenAlarms } from '../../lib/alarms/alarmRecords';
import type { RecordTable } from '../../lib/api/types';
import { buildBasalTimeline, sumBasalUnits } from '../../lib/dosing/basalTimeline';
import { openRecordStore } from '../../lib/records/recordStore';
import { readSettings } from '../../lib/records/settingsQueries';
import { startPatchService } from '../../lib/patch/patchService';
import { selectBasalStatus, selectInsulinOnBoard } from '../../lib/patch/selectors';
import type { BolusRequest } from '../../lib/patch/types';

const ACCOUNT_ID = '11111111-1111-4111-8111-111111111111';
const SYNCED_TABLES: RecordTable[] = [
  'devices',
  'boluses',
  'basal_programs',
  'temp_basals',
  'basal_events',
];

export const FLAT_SEGMENTS = [{ startHour: 0, rateUh: 0.8 }];

/** Starts the service on one simulated phone, with a patch in range that is not paired yet. */
export async function startPhone(
  adapters = createFakeAdapters(),
  patch = new FakePatch(adapters.clock),
) {
  const { clock, bluetooth } = adapters;
  bluetooth.addPeripheral(patch);
  const records = await openRecordStore(adapters.databases, ACCOUNT_ID);
  const service = await startPatchService({ adapters, records });
  const getState = service.state.getState;
  const startNewPhone = () => startPhone(createFakeAdapters({ clock }), patch);

  /** Advances the clock until `promise` settles, and no further. */
  async function settle<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const result = promise.finally(() => (isSettled = true));
    result.catch(() => undefined);
    await clock.advance(0);
    while (!isSettled) await clock.advance(1000);
    return result;
  }

  return {
    adapters,
    clock,
    patch,
    records,
    service,
    settle,
    getState,
    getInsulinOnBoard: () => selectInsulinOnBoard(getState(), clock.getTimeMs()),
    getBasalStatus: () => selectBasalStatus(getState(), clock.getTimeMs()),
    listBoluses: () => records.listRecords('boluses'),
    listOpenAlarms: () => listOpenAlarms(records),
    listShownTitles: () =>
      adapters.notifications.shownHistory.map((shown) => shown.notification.title),
    pair: (target = patch) => settle(service.pair(target.hwAddress, target.pairingCode)),

    pairNextPatch() {
      const nextPatch = new FakePatch(clock, { serial: 'KP-0002' });
      bluetooth.addPeripheral(nextPatch);
      return settle(service.pair(nextPatch.hwAddress, nextPatch.pairingCode));
    },

    async startProgram(segments = FLAT_SEGMENTS, name = 'Weekday') {
      const { programId } = await service.saveProgram({ name, segments });
      return settle(service.activateProgram(programId));
    },

    deliverBolus(units: number, fields: Partial<BolusRequest> = {}) {
      const entries = { carbsG: null, glucoseMgdl: null, isGlucoseTyped: false };
      const confirmation = service.createConfirmation();
      return settle(service.deliverBolus({ confirmation, units, ...entries, ...fields }));
    },

    startTempBasal: (percent: number, durationMin: number) =>
      settle(service.startTempBasal({ percent, durationMin }, service.createConfirmation())),

    async saveSettings(changes: object) {
      const settings = { ...(await readSettings(records)), ...changes };
      await settle(records.transact((transaction) => transaction.saveRecord('settings', settings)));
    },

    async sumBasalUnits(startMs: number, endMs: number) {
      const events = await records.listRecords('basal_events');
      return sumBasalUnits(buildBasalTimeline(events, { startMs, endMs }), { startMs, endMs });
    },

    /** Returns the commands of type `cmd` that the app writes from now on. */
    recordCommands(cmd: string) {
      const commands: object[] = [];
      patch.countCopies = (frame) => {
        if (frame.cmd === cmd) commands.push(frame);
        return 1;
      };
      return commands;
    },

    /** Returns the same phone after the app has been closed for `downtimeMs`. */
    async restart(downtimeMs = 0) {
      await service.stop();
      await clock.advance(downtimeMs);
      const phone = await startPhone(adapters, patch);
      await clock.advance(0);
      return phone;
    },

    startNewPhone,

    /** Returns another phone that holds the records as a restore brings them. */
    async restoreOnNewPhone() {
      const phone = await startNewPhone();
      for (const table of SYNCED_TABLES) {
        for (const record of await records.listRecords(table)) {
          const restored = table === 'devices' ? { ...record, state: 'removed' } : record;
          await phone.records.transact((transaction) => transaction.saveRecord(table, restored));
        }
      }
      return phone;
    },
  };
}

/** Starts a phone whose patch runs 0.8 U/h from 12:00 UTC. */
export async function startActivePhone(adapters = createFakeAdapters()) {
  const phone = await startPhone(adapters);
  await phone.pair();
  await phone.startProgram();
  return phone;
}
