import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { AccountService, AccountState, PermissionsService } from '../account/types';
import type { AlarmService } from '../alarms/types';
import type { ApiClient } from '../api/client';
import type { RealtimeConnection } from '../api/realtime';
import type { MeterService } from '../meter/types';
import type { PatchService } from '../patch/types';
import type { PlatformAdapters } from '../platform/types';
import type { RecordStore } from '../records/types';
import type { SyncService } from '../sync/types';

/** What runs while a wearer's data is open, whichever screen is shown. */
export interface WearerServices {
  records: RecordStore;
  sync: SyncService;
  alarms: AlarmService;
  patch: PatchService;
  meter: MeterService;
}

export interface AppState extends AccountState {
  /** Set whenever `account` is a wearer, so also on the sign-in screen after a 401. */
  wearer: WearerServices | null;
  /** The phone has a network connection. */
  isOnline: boolean;
}

export interface AppServices {
  adapters: PlatformAdapters;
  api: ApiClient;
  account: AccountService;
  realtime: RealtimeConnection;
  permissions: PermissionsService;
  queryClient: QueryClient;
  state: StoreApi<AppState>;
  /** Ends every subscription, timer and connection. Stored data is not touched. */
  stop(): Promise<void>;
}
