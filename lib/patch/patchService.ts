import { CONFIRMATION_LIFETIME_MS } from '../dosing/limits';
import { createSerialQueue } from '../platform/serialQueue';
import type { PlatformAdapters } from '../platform/types';
import type { RecordStore } from '../records/types';
import { createCommandSender } from './commandSender';
import { buildBolus, buildResume, buildTempBasal } from './deliveryCommands';
import { updateLocalState } from './localState';
import { pairPatch } from './pairing';
import { findInterruption } from './patchAlarms';
import { startPatchLink } from './patchLink';
import { openPatchStore } from './patchStore';
import { createProgramCommands } from './programCommands';
import { startReminderScheduler } from './reminderScheduler';
import { createStopCommands } from './stopCommands';
import type { PatchService } from './types';

export type PatchAdapters = Pick<
  PlatformAdapters,
  'bluetooth' | 'clock' | 'createUuid' | 'lifecycle' | 'logger' | 'notifications'
>;

export async function startPatchService({
  adapters,
  records,
}: {
  adapters: PatchAdapters;
  records: RecordStore;
}): Promise<PatchService> {
  const store = await openPatchStore(adapters, records);
  const stopReminderScheduler = startReminderScheduler(adapters, store);
  const link = startPatchLink(adapters, store);
  const sender = createCommandSender(store, link);
  const enqueuePairing = createSerialQueue();
  store.refresh();

  // Timers may not have run while the app was in the background.
  const unsubscribeFromLifecycle = adapters.lifecycle.subscribe((isInForeground) => {
    if (!isInForeground) return;
    store.refresh();
    store.runInBackground('reading the patch log', link.reconnectAndReadLog());
  });

  return {
    state: store.state,
    ...createProgramCommands(adapters, store, sender),
    ...createStopCommands(adapters, store, link),

    pair: (hwAddress, code) => enqueuePairing(() => pairPatch(adapters, store, hwAddress, code)),
    checkStatus: link.reconnectAndReadLog,

    createConfirmation() {
      const openedAtMs = adapters.clock.getTimeMs();
      const expiresAtMs = openedAtMs + CONFIRMATION_LIFETIME_MS;
      return { id: adapters.createUuid(), openedAtMs, expiresAtMs };
    },

    async deliverBolus(request) {
      const sent = await sender.send(buildBolus(request));
      if ('result' in sent) store.runInBackground('awaiting the bolus ack', sent.result);
      else if (sent.reason !== 'confirmationUsed') return sent;
      return { outcome: 'stored', bolusId: request.confirmation.id };
    },

    startTempBasal: (request, confirmation) =>
      sender.sendAndWait(buildTempBasal(request, confirmation)),

    resume: () => sender.sendAndWait(buildResume(adapters.createUuid())),

    confirmUsingInjections: () =>
      store.update(async (transaction, model, nowMs) => {
        if (!findInterruption(model, nowMs)) return;
        await updateLocalState(transaction, { isUsingInjections: true });
      }),

    async stop() {
      unsubscribeFromLifecycle();
      stopReminderScheduler();
      link.stop();
      store.stop();
    },
  };
}
