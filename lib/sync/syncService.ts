import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import type { TableRecord } from '../api/types';
import type { PlatformAdapters, Unsubscribe } from '../platform/types';
import { countUnsyncedRecords, listUrgentKeys, type RecordKey } from '../records/syncQueries';
import type { RecordCommit, RecordStore } from '../records/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoTime } from '../units/time';
import { createRetryLoop } from './retryLoop';
import { openSyncQueue, selectBatch } from './syncQueue';
import type { SyncService, SyncState } from './types';
import { uploadRecords } from './uploadRecords';

export const HEARTBEAT_INTERVAL_MS = 5 * MINUTE_MS;
export const MAX_BACKLOG_BACKOFF_MS = MINUTE_MS;
export const MAX_URGENT_BACKOFF_MS = 5 * SECOND_MS;
/** Guardians are alerted to a very low reading for this long, even once it is acknowledged. */
const URGENT_AGE_MS = HOUR_MS;
const MAX_URGENT_ALARM_COUNT = 20;

interface SyncDependencies {
  adapters: Pick<
    PlatformAdapters,
    'clock' | 'keyValueStorage' | 'lifecycle' | 'logger' | 'network'
  >;
  api: Pick<ApiClient, 'syncRecords'>;
  records: RecordStore;
}

function isDangerAlarm(record: TableRecord): boolean {
  return record.table === 'alarms' && record.payload.severity === 'danger';
}

/**
 * Uploads pending records. Dangers have their own request, so a large or stalled backlog never
 * delays one. Both requests may carry the same record, which the server stores once.
 */
export async function startSyncService(dependencies: SyncDependencies): Promise<SyncService> {
  const { adapters, api, records } = dependencies;
  const { clock, logger } = adapters;
  const queue = await openSyncQueue(adapters, records);
  const counts = await countUnsyncedRecords(records);
  const state = createStore<SyncState>(() => ({ ...counts, isRetrying: false, lastSyncAt: null }));
  let isHeartbeatDue = true;
  let cancelHeartbeat: Unsubscribe | undefined;

  async function uploadKeys(keys: RecordKey[], signal: AbortSignal) {
    await uploadRecords(api, records, keys, signal);
    state.setState({ isRetrying: false, lastSyncAt: toIsoTime(clock.getTimeMs()) });
    isHeartbeatDue = false;
    cancelHeartbeat?.();
    cancelHeartbeat = clock.startTimer(() => void syncNow(), HEARTBEAT_INTERVAL_MS);
  }

  async function uploadUrgentRecords(signal: AbortSignal) {
    const recentAfterMs = clock.getTimeMs() - URGENT_AGE_MS;
    const keys = await listUrgentKeys(records, recentAfterMs, MAX_URGENT_ALARM_COUNT);
    if (keys.length === 0) return;
    await uploadKeys(keys, signal);
    urgentLoop.requestRun();
  }

  async function uploadBacklog(signal: AbortSignal) {
    const batch = selectBatch(await queue.refreshEntries());
    if (batch.length === 0 && !isHeartbeatDue) return;
    try {
      await uploadKeys(batch, signal);
    } catch (error) {
      await queue.countFailedAttempt(batch.length);
      throw error;
    }
    backlogLoop.requestRun();
  }

  function onError(error: unknown) {
    state.setState({ isRetrying: true });
    if (!(error instanceof ApiError)) logger.logError('uploading records failed', error);
  }

  const urgentLoop = createRetryLoop({
    clock,
    maxBackoffMs: MAX_URGENT_BACKOFF_MS,
    runTask: uploadUrgentRecords,
    onError,
  });
  const backlogLoop = createRetryLoop({
    clock,
    maxBackoffMs: MAX_BACKLOG_BACKOFF_MS,
    runTask: uploadBacklog,
    onError,
  });

  async function syncNow() {
    isHeartbeatDue = true;
    await Promise.all([urgentLoop.restart(), backlogLoop.restart()]);
  }

  function handleCommit({ savedRecords }: RecordCommit) {
    if (savedRecords.some(isDangerAlarm)) {
      void urgentLoop.restart();
      void backlogLoop.restart();
    } else if (savedRecords.length > 0) {
      urgentLoop.requestRun();
      backlogLoop.requestRun();
    }
    countUnsyncedRecords(records).then(state.setState, (error: unknown) =>
      logger.logError('counting unsynced records failed', error),
    );
  }

  const subscriptions = [
    records.subscribe(handleCommit),
    adapters.network.subscribe((isOnline) => isOnline && void syncNow()),
    adapters.lifecycle.subscribe((isInForeground) => isInForeground && void syncNow()),
  ];
  // The system can report no network where the server is reachable.
  urgentLoop.requestRun();
  backlogLoop.requestRun();

  return {
    state,
    syncNow,
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([urgentLoop.stop(), backlogLoop.stop()]);
      cancelHeartbeat?.();
    },
  };
}
