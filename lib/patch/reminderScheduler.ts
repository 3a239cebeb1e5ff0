import { createSerialQueue } from '../platform/serialQueue';
import type { PlatformAdapters, Unsubscribe } from '../platform/types';
import { SECOND_MS } from '../units/time';
import { getDeadlineTimeMs } from './patchAlarms';
import type { PatchModel } from './patchModel';
import type { PatchStore } from './patchStore';
import { planReminders, REMINDER_IDS, type Reminder } from './reminderPlan';

/** The patch reports whole seconds, so its deadlines move by up to a second with each status. */
const FIRE_TIME_TOLERANCE_MS = 2 * SECOND_MS;

function isSameReminder(left: Reminder | null | undefined, right: Reminder): boolean {
  if (!left || left.body !== right.body) return false;
  return Math.abs(left.fireAtMs - right.fireAtMs) <= FIRE_TIME_TOLERANCE_MS;
}

/** Keeps the OS reminders in step with each commit, until it is unsubscribed. */
export function startReminderScheduler(
  { clock, notifications }: Pick<PlatformAdapters, 'clock' | 'notifications'>,
  store: PatchStore,
): Unsubscribe {
  const enqueue = createSerialQueue();
  /** Null is cancelled. An id is missing while an earlier process may have scheduled it. */
  const remindersById = new Map<string, Reminder | null>();
  let appliedModel: PatchModel | null = null;

  async function updateReminders(): Promise<void> {
    const nowMs = clock.getTimeMs();
    const { connection } = store.state.getState();
    const model = store.getModel();
    const timeMs = getDeadlineTimeMs(model, connection, nowMs);
    const reminders = planReminders(model, timeMs, clock.getUtcOffsetMin());
    for (const id of REMINDER_IDS) {
      const reminder = reminders.find((planned) => planned.id === id);
      if (!reminder && remindersById.get(id) !== null) {
        await notifications.cancel(id);
        remindersById.set(id, null);
      } else if (reminder && !isSameReminder(remindersById.get(id), reminder)) {
        // A past time would show the notification again at every start.
        if (reminder.fireAtMs > nowMs) await notifications.schedule(reminder);
        remindersById.set(id, reminder);
      }
    }
  }

  return store.state.subscribe(() => {
    if (store.getModel() === appliedModel) return;
    appliedModel = store.getModel();
    store.runInBackground('scheduling patch reminders', enqueue(updateReminders));
  });
}
