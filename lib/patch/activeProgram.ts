import isDeepEqual from 'fast-deep-equal';

import { getBasalStatus } from '../dosing/basalTimeline';
import { deriveRecordId } from '../records/recordIds';
import type { RecordTransaction } from '../records/types';
import type { StoredCommand } from './localState';
import { getPatchTimeMs, type PairedModel, type PatchModel } from './patchModel';

const UNKNOWN_PROGRAM_NAME = 'From your patch';

/** Makes `program` the only active one. Without it, none is active. */
export async function saveActiveProgram(
  transaction: RecordTransaction,
  { programs }: PatchModel,
  program?: StoredCommand['program'],
): Promise<void> {
  for (const other of programs.filter(({ id, active }) => active && id !== program?.id)) {
    await transaction.saveRecord('basal_programs', { ...other, active: false });
  }
  if (program) await transaction.saveRecord('basal_programs', { ...program, active: true });
}

/** With the log read, activates the program that the patch runs, and creates it if it is unknown. */
export function adoptPatchProgram(transaction: RecordTransaction, model: PairedModel) {
  const { device, session } = model.paired;
  const patchEvents = model.basalEvents.filter((event) => event.deviceId === device.id);
  const segments = getBasalStatus(patchEvents, getPatchTimeMs(model.paired)).program?.segments;
  if (!segments) return saveActiveProgram(transaction, model);

  const matches = model.programs.filter((program) => isDeepEqual(program.segments, segments));
  const id = deriveRecordId('basal_program', session.controllerId);
  const program = matches.find(({ active }) => active) ?? matches[0];
  return saveActiveProgram(
    transaction,
    model,
    program ?? { id, name: UNKNOWN_PROGRAM_NAME, segments },
  );
}
