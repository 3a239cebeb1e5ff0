import { createBlock } from '../dosing/commandChecks';
import { ACK_TIMEOUT_MS } from '../dosing/limits';
import type { PlatformAdapters } from '../platform/types';
import { toRejection } from './commandSender';
import { updateLocalState, type StoredStop } from './localState';
import type { PatchLink } from './patchLink';
import { findActiveBolus, isPaired, type PairedModel } from './patchModel';
import { createStopCommand } from './patchProtocol';
import { removePatch } from './patchRemoval';
import type { PatchStore } from './patchStore';
import { hasPatchStopped } from './selectors';
import type { PatchService } from './types';

type StopCommands = Pick<
  PatchService,
  'cancelBolus' | 'stopTempBasal' | 'suspend' | 'deactivate' | 'removeUnreachable'
>;

export function createStopCommands(
  adapters: Pick<PlatformAdapters, 'clock' | 'createUuid'>,
  store: PatchStore,
  link: PatchLink,
): StopCommands {
  async function requestStop(type: StoredStop['type'], listIds: (model: PairedModel) => string[]) {
    const listNewStops = (model: PairedModel): StoredStop[] =>
      listIds(model)
        .filter((id) => !model.paired.session.stops.some((stop) => stop.id === id))
        .map((id) => ({ id, type, sentAtMs: adapters.clock.getTimeMs() }));

    const lastModel = store.getModel();
    let newStops = isPaired(lastModel) ? listNewStops(lastModel) : [];
    try {
      await store.update(async (transaction, model) => {
        if (!isPaired(model)) return;
        const { session } = model.paired;
        newStops = listNewStops(model);
        const stops = [...session.stops, ...newStops];
        await updateLocalState(transaction, { session: { ...session, stops } });
      });
    } finally {
      // A storage failure must not keep insulin running.
      newStops.map(createStopCommand).forEach(link.send);
    }
  }

  return {
    cancelBolus: () =>
      requestStop('bolus', (model) => {
        const bolus = findActiveBolus(model);
        return bolus ? [bolus.id] : [];
      }),

    stopTempBasal: () =>
      requestStop('tempBasal', ({ paired, runningTempBasals }) => {
        const { command } = paired.session;
        const runningIds = runningTempBasals.map(({ id }) => id);
        return command?.type === 'temp_basal' ? [...runningIds, command.id] : runningIds;
      }),

    suspend: () =>
      requestStop('suspend', ({ paired: { device, session } }) => {
        const isPending = session.stops.some((stop) => stop.type === 'suspend');
        return isPending || hasPatchStopped(device) ? [] : [adapters.createUuid()];
      }),

    // It is not stored: it must not end a patch later, after the wearer has decided to keep it.
    async deactivate() {
      const { patch, connection } = store.state.getState();
      if (!patch) return toRejection(createBlock('noPatch'));
      if (connection !== 'connected') return toRejection(createBlock(connection));
      link.send({ cmd: 'deactivate', id: adapters.createUuid() });
      store.runInBackground('reading the patch log', link.readLog());
      const hasEnded = await store.waitUntil((state) => !state.patch, ACK_TIMEOUT_MS);
      return { outcome: hasEnded ? 'accepted' : 'unconfirmed' };
    },

    removeUnreachable: () =>
      store.update(async (transaction, model, nowMs) => {
        if (isPaired(model)) await removePatch(transaction, model, nowMs);
      }),
  };
}
