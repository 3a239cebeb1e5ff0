import type { PermissionName, Permissions, PermissionStatus } from '../../lib/platform/types';
import { Listeners } from './Listeners';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export function createPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return { notifications: status, bluetooth: status, location: status, contacts: status };
}

/** A request grants an undetermined permission. A denied one stays denied, as on a phone. */
export class FakePermissions implements Permissions {
  readonly changes = new Listeners();
  readonly requestedNames: PermissionName[] = [];
  /** The simulated user refuses these when asked. */
  readonly refusedNames = new Set<PermissionName>();
  settingsOpenCount = 0;

  constructor(public statuses = createPermissionStatuses('granted')) {}

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses = { ...this.statuses, [name]: status };
    this.changes.emit();
  }

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'undetermined') {
      this.setStatus(name, this.refusedNames.has(name) ? 'denied' : 'granted');
    }
    return this.statuses[name];
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    this.changes.emit();
  }
}
