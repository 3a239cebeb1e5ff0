import { raiseAlarm } from '../../lib/alarms/alarmRecords';
import { startAlarmService } from '../../lib/alarms/alarmService';
import { saveGlucoseReading } from '../../lib/alarms/glucoseAlarms';
import { openRecordStore } from '../../lib/records/recordStore';
import { toIsoTime } from '../../lib/units/time';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

const ACCOUNT_ID = '3f0c1a52-6d0e-4b7a-8c55-0a9d2e7b1c44';

/** Starts the alarm service on real SQLite. Passing the same `adapters` again simulates a restart. */
export async function startTestAlarms(adapters = createFakeAdapters()) {
  const { clock } = adapters;
  const records = await openRecordStore(adapters.databases, ACCOUNT_ID);
  const alarms = await startAlarmService({ adapters, records });

  async function commit(task) {
    const result = await records.transact(task);
    await clock.advance(0);
    return result;
  }

  return {
    adapters,
    clock,
    records,
    alarms,
    commit,
    listDangerValues: () => alarms.state.getState().dangers.map((alarm) => alarm.value),
    listWarningValues: () => alarms.state.getState().warnings.map((alarm) => alarm.value),
    saveReading: (fields) =>
      commit((transaction) =>
        saveGlucoseReading(
          transaction,
          {
            id: adapters.createUuid(),
            source: 'manual',
            takenAt: toIsoTime(clock.getTimeMs()),
            deviceId: null,
            meterLimit: null,
            isTimeEstimated: false,
            ...fields,
          },
          clock.getTimeMs(),
        ),
      ),
    raiseTestAlarm: (fields) =>
      commit((transaction) =>
        raiseAlarm(transaction, {
          type: 'occlusion',
          severity: 'danger',
          value: '',
          sourceId: null,
          occurrenceKey: 'first',
          raisedAtMs: clock.getTimeMs(),
          ...fields,
        }),
      ),
    async acknowledgeFirst() {
      await alarms.acknowledgeAlarm(alarms.state.getState().dangers[0].id);
      await clock.advance(0);
    },
  };
}
