import { randomUUID } from 'node:crypto';

import type { Http, PlatformAdapters } from '../../lib/platform/types';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeClock } from './FakeClock';
import { FakeContacts } from './FakeContacts';
import { FakeDatabases } from './FakeDatabases';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLogger } from './FakeLogger';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakeStartable } from './FakeStartable';

export interface FakeAdapters extends PlatformAdapters {
  alarmSound: FakeStartable;
  backgroundService: FakeStartable;
  bluetooth: FakeBluetooth;
  clock: FakeClock;
  contacts: FakeContacts;
  databases: FakeDatabases;
  fileSharing: FakeFileSharing;
  keyValueStorage: FakeKeyValueStorage;
  lifecycle: FakeLifecycle;
  logger: FakeLogger;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  secureStorage: FakeKeyValueStorage;
}

const UNREACHABLE_HTTP: Http = {
  serverUrl: 'https://api.kindose.test',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  openWebSocket: (url) => {
    throw new Error(`cannot open ${url}: pass an http adapter to createFakeAdapters`);
  },
};

/**
 * Returns one simulated phone for tests in Node: online, in the foreground, with every permission
 * granted and no server. Pass `http` to give it one, and reuse the result to simulate a restart.
 */
export function createFakeAdapters(overrides: Partial<FakeAdapters> = {}): FakeAdapters {
  const clock = overrides.clock ?? new FakeClock();
  return {
    alarmSound: new FakeStartable(),
    backgroundService: new FakeStartable(),
    bluetooth: new FakeBluetooth(),
    clock,
    contacts: new FakeContacts(),
    createUuid: () => randomUUID(),
    databases: new FakeDatabases(),
    DatePicker: () => null,
    fileSharing: new FakeFileSharing(),
    http: UNREACHABLE_HTTP,
    keyValueStorage: new FakeKeyValueStorage(),
    lifecycle: new FakeLifecycle(),
    logger: new FakeLogger(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(clock),
    permissions: new FakePermissions(),
    secureStorage: new FakeKeyValueStorage(),
    ...overrides,
  };
}
