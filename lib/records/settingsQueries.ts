import type { Settings } from '../api/types';
import { DEFAULT_SETTINGS } from '../units/defaultSettings';
import type { RecordReader } from './types';

/** Returns the wearer's settings. Until the first save these are the defaults, at version 0. */
export async function readSettings(reader: RecordReader): Promise<Settings> {
  const [settings] = await reader.listRecords('settings', { limit: 1 });
  return settings ?? { ...DEFAULT_SETTINGS, id: reader.accountId, version: 0 };
}
