import type { PushData } from '../../lib/api/types';
import type {
  AlertCapabilities,
  Clock,
  LocalNotification,
  NativePushToken,
  Notifications,
  NotificationTap,
  Unsubscribe,
} from '../../lib/platform/types';
import { Listeners } from './Listeners';

export interface ShownNotification {
  notification: LocalNotification;
  shownAtMs: number;
}

/** The OS's notification centre. Scheduled notifications fire on `clock`. */
export class FakeNotifications implements Notifications {
  readonly changes = new Listeners();
  /** Every notification that has fired, oldest first, including repeats and dismissed ones. */
  readonly shownHistory: ShownNotification[] = [];
  readonly openedSettingsPages: string[] = [];
  pushToken: NativePushToken = { token: 'fake-push-token', platform: 'ios' };
  alertCapabilities: AlertCapabilities = {
    isSoundEnabled: true,
    canBypassDoNotDisturb: true,
    isBatteryUnrestricted: true,
    isLowPowerMode: false,
  };
  private readonly scheduled = new Map<
    string,
    { notification: LocalNotification; cancelTimer: Unsubscribe }
  >();
  private readonly shown = new Map<string, LocalNotification>();
  private readonly tokenListeners = new Listeners<NativePushToken>();
  private readonly pushListeners = new Listeners<PushData>();
  private readonly tapListeners = new Listeners<NotificationTap>();

  readonly subscribeToPushToken = this.tokenListeners.subscribe;
  readonly subscribeToPushes = this.pushListeners.subscribe;
  readonly subscribeToTaps = this.tapListeners.subscribe;

  constructor(private readonly clock: Clock) {}

  /** Notifications that will fire later, repeating ones included. */
  listScheduled(): LocalNotification[] {
    return [...this.scheduled.values()].map(({ notification }) => notification);
  }

  /** Notifications that have fired and have not been cancelled. */
  listShown(): LocalNotification[] {
    return [...this.shown.values()];
  }

  receivePush(data: PushData): void {
    this.pushListeners.emit(data);
  }

  tapNotification(tap: NotificationTap): void {
    this.tapListeners.emit(tap);
  }

  changePushToken(token: NativePushToken): void {
    this.pushToken = token;
    this.tokenListeners.emit(token);
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.unschedule(notification.id);
    const { repeatIntervalSec, fireAtMs = 0 } = notification;
    const delayMs = repeatIntervalSec
      ? repeatIntervalSec * 1000
      : fireAtMs - this.clock.getTimeMs();
    if (delayMs > 0) this.startTimer(notification, delayMs);
    else this.show(notification);
    this.changes.emit();
  }

  async cancel(id: string): Promise<void> {
    this.unschedule(id);
    this.shown.delete(id);
    this.changes.emit();
  }

  async cancelAll(): Promise<void> {
    for (const id of [...this.scheduled.keys(), ...this.shown.keys()]) await this.cancel(id);
  }

  async getPushToken(): Promise<NativePushToken> {
    return this.pushToken;
  }

  async getAlertCapabilities(): Promise<AlertCapabilities> {
    return this.alertCapabilities;
  }

  async openSystemSettings(page: string): Promise<void> {
    this.openedSettingsPages.push(page);
    this.changes.emit();
  }

  private startTimer(notification: LocalNotification, delayMs: number): void {
    const cancelTimer = this.clock.startTimer(() => {
      this.scheduled.delete(notification.id);
      if (notification.repeatIntervalSec) this.startTimer(notification, delayMs);
      this.show(notification);
      this.changes.emit();
    }, delayMs);
    this.scheduled.set(notification.id, { notification, cancelTimer });
  }

  private show(notification: LocalNotification): void {
    this.shown.set(notification.id, notification);
    this.shownHistory.push({ notification, shownAtMs: this.clock.getTimeMs() });
  }

  private unschedule(id: string): void {
    this.scheduled.get(id)?.cancelTimer();
    this.scheduled.delete(id);
  }
}
