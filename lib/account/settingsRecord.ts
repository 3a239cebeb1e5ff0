import type { Settings } from '../api/types';
import { readSettings } from '../records/settingsQueries';
import type { RecordStore, RecordTransaction } from '../records/types';
import { toIsoTime } from '../units/time';

export type SettingsChange = Partial<
  Omit<Settings, 'id' | 'version' | 'deletedAt' | 'timeZone' | 'changedAt'>
>;

/** Stores the phone's time zone, which also creates the record for a new wearer. */
export function saveTimeZone(records: RecordStore, timeZone: string): Promise<Settings> {
  return records.transact(async (transaction) =>
    transaction.saveRecord('settings', { ...(await readSettings(transaction)), timeZone }),
  );
}

/** Stores `change`. `changedAt` moves when a value other than the display unit differs. */
export async function saveSettings(
  transaction: RecordTransaction,
  change: SettingsChange,
  nowMs: number,
): Promise<Settings> {
  const stored = await readSettings(transaction);
  const fields = Object.keys(change) as (keyof SettingsChange)[];
  const hasTherapyChange = fields.some(
    (field) => field !== 'unit' && change[field] !== stored[field],
  );
  const changedAt = hasTherapyChange ? toIsoTime(nowMs) : stored.changedAt;
  return transaction.saveRecord('settings', { ...stored, ...change, changedAt });
}
