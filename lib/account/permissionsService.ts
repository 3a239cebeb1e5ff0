import { createStore } from 'zustand/vanilla';

import type { PermissionName, Permissions } from '../platform/types';
import type { PermissionsService, PermissionsState } from './types';

export const DEVICE_PERMISSIONS: PermissionName[] = ['bluetooth', 'location'];

const INITIAL_STATUSES: PermissionsState['statuses'] = {
  notifications: 'undetermined',
  bluetooth: 'undetermined',
  location: 'undetermined',
  contacts: 'undetermined',
};

/** Only a wearer's statuses are read beyond notifications, as a guardian is asked for no more. */
export function createPermissionsService(
  permissions: Permissions,
  isWearer: () => boolean,
): PermissionsService {
  const state = createStore<PermissionsState>(() => ({
    statuses: INITIAL_STATUSES,
    areDevicesLocked: false,
  }));

  async function refresh() {
    const names: PermissionName[] = isWearer()
      ? ['notifications', ...DEVICE_PERMISSIONS, 'contacts']
      : ['notifications'];
    const statuses = { ...INITIAL_STATUSES };
    for (const name of names) statuses[name] = await permissions.getStatus(name);
    const areDevicesLocked =
      isWearer() && DEVICE_PERMISSIONS.some((name) => statuses[name] !== 'granted');
    state.setState({ statuses, areDevicesLocked });
  }

  async function request(name: PermissionName) {
    const status = await permissions.request(name);
    await refresh();
    return status;
  }

  async function requestOrOpenSettings(names: PermissionName[]) {
    const { statuses } = state.getState();
    for (const name of names) {
      if (statuses[name] === 'undetermined') await request(name);
    }
    if (names.some((name) => statuses[name] === 'denied')) await permissions.openAppSettings();
  }

  return { state, refresh, request, requestOrOpenSettings };
}
