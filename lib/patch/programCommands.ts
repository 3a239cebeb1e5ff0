import isDeepEqual from 'fast-deep-equal';

import type { BasalProgram } from '../api/types';
import { checkBasalProgram } from '../dosing/basalProgram';
import { checkProgramChange, createBlock } from '../dosing/commandChecks';
import type { PlatformAdapters } from '../platform/types';
import { toIsoTime } from '../units/time';
import { toRejection, type CommandSender } from './commandSender';
import { getPatchTimeMs, type PatchModel } from './patchModel';
import type { PatchStore } from './patchStore';
import { selectExpectedUtcOffsetMin } from './selectors';
import type { CommandResult, PatchService, PatchState, ProgramDraft } from './types';

type ProgramContent = Required<ProgramDraft>;
type ProgramCommands = Pick<
  PatchService,
  'saveProgram' | 'activateProgram' | 'deleteProgram' | 'updatePatchTime'
>;

/** The patch's log would overwrite an edit or a deletion of this program. */
function isBeingSent({ paired }: PatchModel, programId: string): boolean {
  return paired?.session.command?.program?.id === programId;
}

export function createProgramCommands(
  adapters: Pick<PlatformAdapters, 'clock' | 'createUuid'>,
  store: PatchStore,
  sender: CommandSender,
): ProgramCommands {
  function sendProgram(
    findProgram: (state: PatchState) => ProgramContent | BasalProgram | undefined,
  ): Promise<CommandResult> {
    return sender.sendAndWait(async ({ state, paired }) => {
      const found = findProgram(state);
      if (!found) return createBlock('programMissing');
      const patchTimeMs = getPatchTimeMs(paired);
      const program = { id: found.id, name: found.name, segments: found.segments };
      const command = {
        cmd: 'set_basal',
        id: adapters.createUuid(),
        segments: program.segments,
        // The patch keeps the time that its records carry; the offset sets its time of day.
        patchTime: toIsoTime(patchTimeMs),
        utcOffsetMin: selectExpectedUtcOffsetMin(state, adapters.clock.getUtcOffsetMin()),
      } as const;
      return checkProgramChange(program, state, patchTimeMs) ?? { command, program };
    });
  }

  /** Resolves to null, with nothing saved, when the patch must log the new rates first. */
  function saveWithoutPatch(program: ProgramContent): Promise<CommandResult | null> {
    return store.update<CommandResult | null>(async (transaction, model) => {
      const message = checkBasalProgram(program, model.settings.maxBasal);
      if (message) return toRejection({ reason: 'invalidBasal', message });
      if (isBeingSent(model, program.id)) return toRejection(createBlock('commandPending'));

      const stored = model.programs.find(({ id }) => id === program.id);
      const hasSameRates = isDeepEqual(stored?.segments, program.segments);
      if (stored?.active && !hasSameRates && model.paired) return null;
      const active = Boolean(stored?.active) && hasSameRates;
      await transaction.saveRecord('basal_programs', { ...program, active });
      return { outcome: 'accepted' };
    });
  }

  return {
    async saveProgram({ id = adapters.createUuid(), name, segments }) {
      const program = {
        id,
        name: name.trim(),
        segments: segments.map(({ startHour, rateUh }) => ({ startHour, rateUh })),
      };
      const result = (await saveWithoutPatch(program)) ?? (await sendProgram(() => program));
      return { ...result, programId: id };
    },

    activateProgram: (programId) =>
      sendProgram(({ programs }) => programs.find(({ id }) => id === programId)),

    updatePatchTime: () => sendProgram(({ programs }) => programs.find(({ active }) => active)),

    deleteProgram: (programId) =>
      store.update<CommandResult>(async (transaction, model, nowMs) => {
        const program = model.programs.find(({ id }) => id === programId);
        if (!program) return toRejection(createBlock('programMissing'));
        if (program.active) return toRejection(createBlock('programActive'));
        if (isBeingSent(model, programId)) return toRejection(createBlock('commandPending'));
        await transaction.saveRecord('basal_programs', { ...program, deletedAt: toIsoTime(nowMs) });
        return { outcome: 'accepted' };
      }),
  };
}
