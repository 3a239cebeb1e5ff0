import { z } from 'zod';

import type { PlatformAdapters } from '../platform/types';
import { listPendingKeys, type RecordKey } from '../records/syncQueries';
import type { RecordReader } from '../records/types';
import { toIsoTime } from '../units/time';

/** About 250 KB, where Android allows 2 MB an entry. Further records wait as pending rows. */
export const MAX_QUEUE_LENGTH = 2000;
export const MAX_BATCH_SIZE = 500;
const MIN_BATCH_SIZE = 25;

const entriesSchema = z.array(
  z.object({ table: z.string(), id: z.string(), attempts: z.number(), createdAt: z.string() }),
);

type StoredEntry = z.infer<typeof entriesSchema>[number];
export type SyncQueueEntry = StoredEntry & RecordKey;

export function getSyncQueueKey(accountId: string): string {
  return `sync-queue.v1.${accountId}`;
}

/**
 * Opens the SyncQueue. SQLite's pending rows decide what it holds, so a storage failure loses
 * only the attempt counts and never stops an upload.
 */
export async function openSyncQueue(
  adapters: Pick<PlatformAdapters, 'clock' | 'keyValueStorage' | 'logger'>,
  reader: RecordReader,
) {
  const { clock, keyValueStorage, logger } = adapters;
  const storageKey = getSyncQueueKey(reader.accountId);
  let entries: StoredEntry[] = [];
  try {
    entries = entriesSchema.parse(JSON.parse((await keyValueStorage.getItem(storageKey)) ?? '[]'));
  } catch (error) {
    logger.logError('reading the sync queue failed', error);
  }

  function saveEntries() {
    return keyValueStorage
      .setItem(storageKey, JSON.stringify(entries))
      .catch((error: unknown) => logger.logError('writing the sync queue failed', error));
  }

  return {
    /** Enqueues pending rows, drops entries whose row has a result, and returns the queue. */
    async refreshEntries(): Promise<SyncQueueEntry[]> {
      const keys = await listPendingKeys(reader, MAX_QUEUE_LENGTH);
      const storedByKey = new Map(entries.map((entry) => [entry.table + entry.id, entry]));
      const createdAt = toIsoTime(clock.getTimeMs());
      const refreshedEntries = keys.map((key) => ({
        ...(storedByKey.get(key.table + key.id) ?? { attempts: 0, createdAt }),
        ...key,
      }));
      entries = refreshedEntries;
      await saveEntries();
      return refreshedEntries;
    },

    /** Counts a failed attempt for the first `batchSize` entries. */
    countFailedAttempt(batchSize: number): Promise<void> {
      entries = entries.map((entry, index) =>
        index < batchSize ? { ...entry, attempts: entry.attempts + 1 } : entry,
      );
      return saveEntries();
    },
  };
}

/** Each failed attempt halves the batch, so that a slow connection finishes within the timeout. */
export function selectBatch(entries: readonly SyncQueueEntry[]): SyncQueueEntry[] {
  const attemptCount = entries[0]?.attempts ?? 0;
  return entries.slice(0, Math.max(MIN_BATCH_SIZE, Math.floor(MAX_BATCH_SIZE / 2 ** attemptCount)));
}
