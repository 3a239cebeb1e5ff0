import type { LocalNotification, PlatformAdapters } from '../platform/types';
import type { MeterRecord, RecordIdentity } from './codec';
import { isSameRecord } from './recordOrder';

export type StorageFailureNotice = ReturnType<typeof createStorageFailureNotice>;

const NOTIFICATION: LocalNotification = {
  id: 'meter-storage-failure',
  // The reading may be a low.
  channel: 'danger',
  title: 'Your reading wasn’t saved',
  body: 'It can’t sound an alarm or reach your guardians. Go by your meter, and free up storage on this phone.',
  route: '/meter',
};

/** An alarm commits with its reading, so a failed write must be reported without SQLite. */
export function createStorageFailureNotice({
  logger,
  notifications,
}: Pick<PlatformAdapters, 'logger' | 'notifications'>) {
  let reportedRecord: RecordIdentity | null = null;
  const logFailure = (error: unknown) =>
    logger.logError(`updating notification ${NOTIFICATION.id} failed`, error);

  return {
    /** Notifies once for each newest reading, unless that is the stored `cursor`. */
    show(records: readonly MeterRecord[], cursor: RecordIdentity | null): void {
      const newest = records.filter(({ kind }) => kind === 'glucose').at(-1);
      if (!newest) return;
      if ([cursor, reportedRecord].some((known) => known && isSameRecord(known, newest))) return;
      reportedRecord = newest;
      notifications.schedule(NOTIFICATION).catch(logFailure);
    },
    cancel(): void {
      if (!reportedRecord) return;
      reportedRecord = null;
      notifications.cancel(NOTIFICATION.id).catch(logFailure);
    },
  };
}
