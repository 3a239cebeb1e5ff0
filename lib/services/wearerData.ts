import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { AccountData } from '../account/accountService';
import { saveTimeZone } from '../account/settingsRecord';
import type { PermissionsService } from '../account/types';
import { startAlarmService } from '../alarms/alarmService';
import type { ApiClient } from '../api/client';
import { startMeterService } from '../meter/meterService';
import { startPatchService } from '../patch/patchService';
import type { PlatformAdapters } from '../platform/types';
import { getDatabaseName, openRecordStore } from '../records/recordStore';
import type { RecordCommit, RecordStore } from '../records/types';
import { restoreRecords } from '../sync/restoreRecords';
import { getSyncQueueKey } from '../sync/syncQueue';
import { startSyncService } from '../sync/syncService';
import { superviseBackgroundService } from './backgroundSupervisor';
import type { AppState } from './types';

interface WearerDataDependencies {
  adapters: PlatformAdapters;
  api: ApiClient;
  permissions: PermissionsService;
  queryClient: QueryClient;
  state: StoreApi<AppState>;
}

/** Opens and closes a wearer's database and services. A guardian has neither. */
export function createWearerData(
  dependencies: WearerDataDependencies,
): AccountData & { stopServices(): Promise<void> } {
  const { adapters, api, permissions, queryClient, state } = dependencies;
  const { clock, logger } = adapters;
  const cleanups: (() => Promise<void> | void)[] = [];

  async function stopServices() {
    for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
    state.setState({ wearer: null });
  }

  function trackService<Service extends { stop(): Promise<void> }>(service: Service): Service {
    cleanups.push(() => service.stop());
    return service;
  }

  function updateTimeZone(records: RecordStore) {
    return saveTimeZone(records, clock.getTimeZone()).catch((error: unknown) =>
      logger.logError('saving the time zone failed', error),
    );
  }

  async function invalidateRecordQueries({ changedTables }: RecordCommit) {
    // The patch's status is stored every minute, and screens get devices from their services.
    if (changedTables.size === 1 && changedTables.has('devices')) return;
    // Invalidation alone would keep a first load that started before the commit.
    await queryClient.cancelQueries({ queryKey: ['records'] });
    await queryClient.invalidateQueries({ queryKey: ['records'] });
  }

  async function startServices(accountId: string) {
    const records = await openRecordStore(adapters.databases, accountId);
    cleanups.push(
      records.close,
      records.subscribe((commit) => void invalidateRecordQueries(commit)),
      adapters.lifecycle.subscribe((isVisible) => isVisible && void updateTimeZone(records)),
    );
    await updateTimeZone(records);
    const sync = trackService(await startSyncService({ adapters, api, records }));
    const alarms = trackService(await startAlarmService({ adapters, records }));
    const patch = trackService(await startPatchService({ adapters, records }));
    const meter = trackService(await startMeterService({ adapters, records }));
    cleanups.push(superviseBackgroundService(adapters, { patch, meter }));
    state.setState({ wearer: { records, sync, alarms, patch, meter } });
  }

  function getOpenWearer(accountId: string) {
    const { wearer } = state.getState();
    return wearer?.records.accountId === accountId ? wearer : null;
  }

  return {
    stopServices,

    async restore(account, loginApi) {
      if (account.role !== 'wearer') return;
      const wearer = getOpenWearer(account.id);
      if (wearer) return restoreRecords(loginApi, wearer.records);
      const records = await openRecordStore(adapters.databases, account.id);
      await restoreRecords(loginApi, records).finally(records.close);
    },

    async open(account) {
      const wearer = getOpenWearer(account.id);
      if (wearer) return void wearer.sync.syncNow();
      await stopServices();
      try {
        if (account.role === 'wearer') await startServices(account.id);
      } catch (error) {
        // A started alarm service would sound with no screen to acknowledge on. Its repeats stay.
        await stopServices();
        throw error;
      }
      await permissions
        .refresh()
        .catch((error: unknown) => logger.logError('reading the permissions failed', error));
    },

    async close() {
      await stopServices();
      await adapters.notifications.cancelAll();
    },

    async erase(account) {
      if (account.role !== 'wearer') return;
      await adapters.keyValueStorage.removeItem(getSyncQueueKey(account.id));
      // Opening first lets a repeated erasure succeed, as deleting a missing file is an error.
      const name = getDatabaseName(account.id);
      await (await adapters.databases.open(name)).close();
      await adapters.databases.delete(name);
    },
  };
}
