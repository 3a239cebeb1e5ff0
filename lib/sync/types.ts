import type { StoreApi } from 'zustand/vanilla';

export interface SyncState {
  /** Records that wait for upload. */
  pendingCount: number;
  /** Records that the server rejected. They are not retried until they change. */
  failedCount: number;
  /** The latest upload got no result: the phone is offline, or the server is unavailable. */
  isRetrying: boolean;
  /** When an upload last succeeded since the app started. */
  lastSyncAt: string | null;
}

export interface SyncService {
  state: StoreApi<SyncState>;
  /** Resets the backoff and uploads now. Resolves when the attempt ends, also when it failed. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
}
