import isDeepEqual from 'fast-deep-equal';

import { getRecordTimeMs, toTableRecords } from '../../../lib/api/recordSet';
import type { RecordTable, SyncResult, TableRecord } from '../../../lib/api/types';
import { updateAlarmAlert } from './alertRoutes';
import type { FakeApiData, FakeUser } from './FakeApiData';
import { Problem, type Routes } from './routeTypes';

const MAX_RECORD_COUNT = 500;
/** A period read includes these from before its start. */
const CONTEXT_TABLES: RecordTable[] = ['settings', 'basal_programs', 'basal_events'];

function storeRecord(data: FakeApiData, user: FakeUser, record: TableRecord): SyncResult {
  const { id, version } = record.payload;
  const error = data.validateRecord(record);
  if (error) return { id, status: 'rejected', error };

  const stored = user.records.get(record.table + id)?.record;
  if (stored && stored.payload.version >= version) {
    if (isDeepEqual(stored, record)) return { id, status: 'accepted' };
    const storedVersion = stored.payload.version;
    return { id, status: storedVersion > version ? 'accepted' : 'rejected', storedVersion };
  }
  user.records.set(record.table + id, { record, revision: data.createSerialNumber() });
  if (record.table === 'alarms') updateAlarmAlert(data, user.account.id, record.payload);
  return { id, status: 'accepted' };
}

export function storeRecords(data: FakeApiData, wearerId: string, records: TableRecord[]) {
  const user = data.getUser(wearerId);
  const results = records.map((record) => storeRecord(data, user, record));
  user.lastSyncAt = data.getIsoTime();
  data.publishEvent(data.listReaderIds(wearerId), { type: 'records', wearerId });
  return results;
}

function isInPeriod(record: TableRecord, query: URLSearchParams): boolean {
  const [startTime, endTime] = [query.get('startTime'), query.get('endTime')];
  if (!startTime || !endTime) return true;
  const timeMs = getRecordTimeMs(record);
  const isAfterStart = timeMs >= Date.parse(startTime) || CONTEXT_TABLES.includes(record.table);
  return !record.payload.deletedAt && isAfterStart && timeMs < Date.parse(endTime);
}

export function createRecordRoutes(data: FakeApiData) {
  return {
    'post /sync': ({ body, getAccount }) => {
      const { id } = getAccount('wearer');
      if (body.records.length > MAX_RECORD_COUNT) throw new Problem(413, 'request_too_large');
      return { results: storeRecords(data, id, toTableRecords(body.records)) };
    },

    // A status here holds all of the wearer's records, where the server sends the recent ones.
    'get /wearers': ({ getAccount }) => {
      const readerId = getAccount().id;
      const wearers = data.users
        .filter(({ account }) => account.role === 'wearer')
        .filter(({ account }) => data.listReaderIds(account.id).includes(readerId))
        .map(({ account: { id, displayName }, lastSyncAt, records }) => ({
          id,
          displayName,
          lastSyncAt,
          records: [...records.values()]
            .map(({ record }) => record)
            .filter((record) => !record.payload.deletedAt),
          alerts: data.alerts.filter((alert) => alert.wearerId === id),
        }));
      return { wearers };
    },

    'get /wearers/{id}/records': ({ id, query, getAccount }) => {
      const sinceRevision = Number(query.get('since'));
      const rows = [...data.getReadableWearer(getAccount(), id).records.values()]
        .filter(({ record, revision }) => revision > sinceRevision && isInPeriod(record, query))
        .sort((left, right) => left.revision - right.revision);
      const page = rows.slice(0, data.pageSize);
      return {
        records: page.map(({ record }) => record),
        nextCursor: String(page.at(-1)?.revision ?? sinceRevision),
        hasMore: rows.length > page.length,
      };
    },
  } satisfies Partial<Routes>;
}
