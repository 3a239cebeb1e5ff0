import { createBlock, type Block } from '../dosing/commandChecks';
import { ACK_TIMEOUT_MS } from '../dosing/limits';
import type { RecordTransaction } from '../records/types';
import type { DeliveryCommand } from './codec';
import { saveUnconfirmed } from './commandOutcomes';
import { updateLocalState, type StoredCommand } from './localState';
import type { PatchLink } from './patchLink';
import { deriveStoredState, isPaired, type PairedPatch } from './patchModel';
import type { PatchStore } from './patchStore';
import type { CommandResult, PatchState, Rejection } from './types';

/** The stored state just after a fresh status. */
export interface SendContext {
  transaction: RecordTransaction;
  state: PatchState;
  paired: PairedPatch;
  nowMs: number;
}

/** Checks the command and saves its records, in the transaction that stores the command. */
export type CommandBuilder = (
  context: SendContext,
) => Promise<Block | { command: DeliveryCommand; program?: StoredCommand['program'] }>;

export interface CommandSender {
  /** Resolves once the command is stored and sent. `result` follows within the ack timeout. */
  send(build: CommandBuilder): Promise<{ result: Promise<CommandResult> } | Rejection>;
  sendAndWait(build: CommandBuilder): Promise<CommandResult>;
}

export function toRejection(block: Block): Rejection {
  return { outcome: 'rejected', ...block };
}

/** The only path on which a command that can add insulin reaches the patch. */
export function createCommandSender(store: PatchStore, link: PatchLink): CommandSender {
  async function waitForResult(id: string): Promise<CommandResult> {
    const getSession = () => store.getModel().paired?.session;
    const controllerId = getSession()?.controllerId;
    if (
      !(await store.waitUntil(({ pendingCommand }) => pendingCommand?.id !== id, ACK_TIMEOUT_MS))
    ) {
      await store.update(async (transaction, { paired }) => {
        if (paired?.session.command?.id === id) await saveUnconfirmed(transaction, paired.session);
      });
    }
    const session = getSession();
    if (!session || session.controllerId !== controllerId) return { outcome: 'unconfirmed' };
    if (session.failure?.id === id) return toRejection(createBlock('patchRefused'));
    const isUnconfirmed = session.command?.id === id && session.command.status === 'unconfirmed';
    return { outcome: isUnconfirmed ? 'unconfirmed' : 'accepted' };
  }

  const send: CommandSender['send'] = async (build) => {
    const hasFreshStatus = await link.readLog();
    const built = await store.update(async (transaction, model, nowMs) => {
      if (!isPaired(model)) return createBlock('noPatch');
      // Every builder's check refuses while `isLogRead` is false.
      const liveState = store.state.getState();
      const isLogRead = hasFreshStatus && liveState.isLogRead;
      const state = { ...liveState, ...deriveStoredState(model), isLogRead };
      const built = await build({ transaction, state, paired: model.paired, nowMs });
      if ('reason' in built) return built;

      const { id, cmd: type } = built.command;
      const command = {
        id,
        type,
        status: 'sent',
        sentAtMs: nowMs,
        program: built.program,
      } as const;
      await updateLocalState(transaction, {
        session: { ...model.paired.session, command, failure: null },
      });
      return built;
    });
    if ('reason' in built) return toRejection(built);
    link.send(built.command);
    return { result: waitForResult(built.command.id) };
  };

  return {
    send,
    async sendAndWait(build) {
      const sent = await send(build);
      return 'result' in sent ? sent.result : sent;
    },
  };
}
