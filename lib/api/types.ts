import type { components } from './schema.gen';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Alarm = Schemas['Alarm'];
export type Alert = Schemas['Alert'];
export type AlertDelivery = Schemas['AlertDelivery'];
export type BasalEvent = Schemas['BasalEvent'];
export type BasalProgram = Schemas['BasalProgram'];
export type BasalSegment = Schemas['BasalSegment'];
export type Bolus = Schemas['Bolus'];
export type CarbEntry = Schemas['CarbEntry'];
export type Device = Schemas['Device'];
export type ExerciseEntry = Schemas['ExerciseEntry'];
export type GlucoseReading = Schemas['GlucoseReading'];
export type GlucoseUnit = Schemas['GlucoseUnit'];
export type GuardianPreferences = Schemas['GuardianPreferences'];
export type InvalidationEvent = Schemas['InvalidationEvent'];
export type ProblemCode = Schemas['ProblemCode'];
export type PushData = Schemas['PushData'];
export type RecordEnvelope = Schemas['RecordEnvelope'];
export type Role = Schemas['Role'];
export type Settings = Schemas['Settings'];
export type Share = Schemas['Share'];
export type SyncResult = Schemas['SyncResult'];
export type TempBasal = Schemas['TempBasal'];
export type WearerStatus = Schemas['WearerStatus'];

export type RecordTable = keyof Schemas['RecordPayloads'];
export type RecordOf<Table extends RecordTable> = Schemas['RecordPayloads'][Table];

/** A record with its table, as a union that `table` narrows. */
export type TableRecord<Tables extends RecordTable = RecordTable> = {
  [Table in Tables]: { table: Table; payload: RecordOf<Table> };
}[Tables];
