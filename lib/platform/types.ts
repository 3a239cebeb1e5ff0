import type { ComponentType } from 'react';

import type { PushData } from '../api/types';

export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can move it either way. */
  getTimeMs(): number;
  /** IANA name of the phone's time zone. */
  getTimeZone(): string;
  /** Minutes that local time is ahead of UTC. */
  getUtcOffsetMin(): number;
  /**
   * Calls back once. Timers do not run while the app is suspended, so a deadline that matters is
   * also kept as a timestamp or an OS notification.
   */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Logger {
  /** Reports a failure that has no caller to receive it. `message` holds no health value. */
  logError(message: string, error: unknown): void;
}

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';

export interface ScannedDevice {
  hwAddress: string;
  name: string | null;
  rssiDbm: number | null;
}

/** A characteristic, by full lower-case 128-bit UUIDs. */
export interface CharacteristicId {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface BluetoothConnection {
  readonly mtu: number;
  hasCharacteristic(characteristic: CharacteristicId): boolean;
  read(characteristic: CharacteristicId): Promise<Uint8Array>;
  /** Writes with response. The caller splits values that are longer than `mtu - 3` bytes. */
  write(characteristic: CharacteristicId, bytes: Uint8Array): Promise<void>;
  /** Subscribes until the connection ends. */
  subscribe(characteristic: CharacteristicId, listener: (bytes: Uint8Array) => void): Promise<void>;
  /** Resolves when the connection has ended, for any reason. */
  readonly closed: Promise<void>;
  disconnect(): Promise<void>;
}

export interface Bluetooth {
  /** Calls `listener` with the current state, then on each change. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(
    serviceUuid: string,
    onDevice: (device: ScannedDevice) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /**
   * Stays pending until the device is in range. Rejects when `signal` aborts first, when Bluetooth
   * is off or not permitted, or when the attempt fails. It never reconnects by itself.
   */
  connect(hwAddress: string, signal: AbortSignal): Promise<BluetoothConnection>;
}

export type PermissionName = 'notifications' | 'bluetooth' | 'location' | 'contacts';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  channel: 'danger' | 'notice';
  /** Epoch milliseconds; shown at once when missing or past. */
  fireAtMs?: number;
  /** Shows it again at this interval, first one interval from now. Excludes `fireAtMs`. */
  repeatIntervalSec?: number;
  /** The route that a tap opens. */
  route?: string;
}

export type NotificationTap = { type: 'push'; data: PushData } | { type: 'local'; route: string };

export interface NativePushToken {
  token: string;
  platform: 'ios' | 'android';
}

/** What the OS would do to an alarm. A field is null where the OS has no such setting or hides it. */
export interface AlertCapabilities {
  isSoundEnabled: boolean;
  canBypassDoNotDisturb: boolean | null;
  isBatteryUnrestricted: boolean | null;
  isLowPowerMode: boolean;
}

export interface Notifications {
  schedule(notification: LocalNotification): Promise<void>;
  /** Cancels the scheduled notification and dismisses it if it is shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getPushToken(): Promise<NativePushToken>;
  subscribeToPushToken(listener: (token: NativePushToken) => void): Unsubscribe;
  /** Reports pushes that arrive while the app runs. */
  subscribeToPushes(listener: (data: PushData) => void): Unsubscribe;
  /** Reports taps, including the one that launched the app. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
  getAlertCapabilities(): Promise<AlertCapabilities>;
  openSystemSettings(page: 'notifications' | 'do_not_disturb' | 'battery'): Promise<void>;
}

export interface AlarmSound {
  /** Loops the sound and the vibration, in silent mode too, until `stop`. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises access. */
export interface SqlDatabase {
  executeScript(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<SqlDatabase>;
  /** Deletes a closed database. */
  delete(name: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Http {
  /** The API's origin, without a trailing slash. */
  readonly serverUrl: string;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Contacts {
  /** Opens the system's contact picker. Resolves to null when it is dismissed. */
  pickContact(): Promise<{ name: string; emails: string[] } | null>;
}

export interface FileSharing {
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Captures a mounted view as a PNG and shares it. */
  shareViewImage(fileName: string, view: React.Component | HTMLElement): Promise<void>;
}

export interface BackgroundService {
  /** Keeps the process alive for the devices' connections. Starting it again changes nothing. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Called once: with `value` moved to the chosen day or time of day, or null when dismissed. */
  onClose(value: Date | null): void;
}

/** Everything that the app needs from the phone. Each entry point supplies one. */
export interface PlatformAdapters {
  alarmSound: AlarmSound;
  backgroundService: BackgroundService;
  bluetooth: Bluetooth;
  clock: Clock;
  contacts: Contacts;
  createUuid(): string;
  databases: Databases;
  /** Opens when it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  fileSharing: FileSharing;
  http: Http;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  logger: Logger;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  secureStorage: KeyValueStorage;
}
