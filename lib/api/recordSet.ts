import type { RecordEnvelope, RecordOf, RecordTable, TableRecord } from './types';

/** A wearer's undeleted records by table, each list oldest first. */
export interface RecordSet {
  settings: RecordOf<'settings'> | null;
  devices: RecordOf<'devices'>[];
  glucoseReadings: RecordOf<'glucose_readings'>[];
  boluses: RecordOf<'boluses'>[];
  basalPrograms: RecordOf<'basal_programs'>[];
  tempBasals: RecordOf<'temp_basals'>[];
  basalEvents: RecordOf<'basal_events'>[];
  carbEntries: RecordOf<'carb_entries'>[];
  exerciseEntries: RecordOf<'exercise_entries'>[];
  alarms: RecordOf<'alarms'>[];
}

/** Returns the time that orders the record, or 0 for settings and programs, which have none. */
export function getRecordTimeMs(record: TableRecord): number {
  switch (record.table) {
    case 'settings':
    case 'basal_programs':
      return 0;
    case 'devices':
      return Date.parse(record.payload.pairedAt);
    case 'glucose_readings':
      return Date.parse(record.payload.takenAt);
    case 'boluses':
    case 'temp_basals':
      return Date.parse(record.payload.startedAt);
    case 'basal_events':
    case 'carb_entries':
    case 'exercise_entries':
      return Date.parse(record.payload.at);
    case 'alarms':
      return Date.parse(record.payload.raisedAt);
  }
}

/** Types envelopes from the server, which has validated each payload against its table. */
export function toTableRecords(envelopes: readonly RecordEnvelope[]): TableRecord[] {
  return envelopes as TableRecord[];
}

/** Groups records by table. Of several versions of one record the highest counts. */
export function groupRecords(records: readonly TableRecord[]): RecordSet {
  const latestByKey = new Map<string, TableRecord>();
  for (const record of records) {
    const key = record.table + record.payload.id;
    const latest = latestByKey.get(key);
    if (!latest || record.payload.version > latest.payload.version) latestByKey.set(key, record);
  }
  const orderedRecords = [...latestByKey.values()]
    .filter((record) => !record.payload.deletedAt)
    .map((record) => ({ record, timeMs: getRecordTimeMs(record) }))
    .sort((left, right) => left.timeMs - right.timeMs)
    .map(({ record }) => record);

  const selectPayloads = <Table extends RecordTable>(table: Table) =>
    orderedRecords
      .filter((record) => record.table === table)
      .map((record) => record.payload as RecordOf<Table>);

  return {
    settings: selectPayloads('settings')[0] ?? null,
    devices: selectPayloads('devices'),
    glucoseReadings: selectPayloads('glucose_readings'),
    boluses: selectPayloads('boluses'),
    basalPrograms: selectPayloads('basal_programs'),
    tempBasals: selectPayloads('temp_basals'),
    basalEvents: selectPayloads('basal_events'),
    carbEntries: selectPayloads('carb_entries'),
    exerciseEntries: selectPayloads('exercise_entries'),
    alarms: selectPayloads('alarms'),
  };
}
