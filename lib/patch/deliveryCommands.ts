import { saveGlucoseReading } from '../alarms/glucoseAlarms';
import {
  checkBolus,
  checkResume,
  checkTempBasal,
  createBlock,
  type Block,
} from '../dosing/commandChecks';
import type { TempBasalRequest } from '../dosing/tempBasal';
import { createManualReading } from '../records/manualReading';
import { deriveRecordId } from '../records/recordIds';
import { toIsoTime } from '../units/time';
import { createPendingBolus } from './bolusTransitions';
import type { CommandBuilder, SendContext } from './commandSender';
import { getPatchTimeMs } from './patchModel';
import type { BolusRequest, Confirmation } from './types';

async function checkConfirmation(
  { transaction, paired, nowMs }: SendContext,
  table: 'boluses' | 'temp_basals',
  { id, openedAtMs, expiresAtMs }: Confirmation,
): Promise<Block | null> {
  // A temporary basal that never ran has no record.
  const hasFailed = paired.session.failure?.id === id;
  if (hasFailed || (await transaction.getRecord(table, id))) return createBlock('confirmationUsed');
  // A clock that was set back hides the confirmation's age.
  const isCurrent = Math.abs(nowMs - openedAtMs) < expiresAtMs - openedAtMs;
  return isCurrent ? null : createBlock('confirmationExpired');
}

function getFirstAttemptKey(bolusId: string): string {
  return `patch.firstAttemptOf.${bolusId}`;
}

/** The ids derive from the first attempt, so that any number of retries logs each entry once. */
async function saveBolusEntries({ transaction, nowMs }: SendContext, request: BolusRequest) {
  const { confirmation, carbsG, glucoseMgdl, isGlucoseTyped, retryOfId } = request;
  let firstAttemptId = confirmation.id;
  if (retryOfId) {
    const earlierId = await transaction.getLocalState(getFirstAttemptKey(retryOfId));
    firstAttemptId = typeof earlierId === 'string' ? earlierId : retryOfId;
    await transaction.setLocalState(getFirstAttemptKey(confirmation.id), firstAttemptId);
  }

  if (carbsG !== null) {
    const id = deriveRecordId('bolus_carbs', firstAttemptId);
    const at = (await transaction.getRecord('carb_entries', id))?.at ?? toIsoTime(nowMs);
    await transaction.saveRecord('carb_entries', { id, grams: carbsG, at });
  }
  if (glucoseMgdl !== null && isGlucoseTyped) {
    const id = deriveRecordId('bolus_glucose', firstAttemptId, glucoseMgdl);
    if (await transaction.getRecord('glucose_readings', id)) return;
    const reading = createManualReading(id, glucoseMgdl, toIsoTime(nowMs));
    await saveGlucoseReading(transaction, reading, nowMs);
  }
}

export function buildBolus(request: BolusRequest): CommandBuilder {
  const { confirmation, units, carbsG, glucoseMgdl } = request;
  return async (context) => {
    const { transaction, state, paired } = context;
    const block =
      (await checkConfirmation(context, 'boluses', confirmation)) ?? checkBolus(units, state);
    if (block) return block;

    const fields = { id: confirmation.id, deviceId: paired.device.id, requestedU: units };
    const bolus = createPendingBolus(fields, getPatchTimeMs(paired));
    await transaction.saveRecord('boluses', { ...bolus, carbsG, glucoseMgdl });
    await saveBolusEntries(context, request);
    return { command: { cmd: 'bolus', id: confirmation.id, units } };
  };
}

export function buildTempBasal(
  request: TempBasalRequest,
  confirmation: Confirmation,
): CommandBuilder {
  const { percent, durationMin: minutes } = request;
  return async (context) =>
    (await checkConfirmation(context, 'temp_basals', confirmation)) ??
    checkTempBasal(request, context.state, getPatchTimeMs(context.paired)) ?? {
      command: { cmd: 'temp_basal', id: confirmation.id, percent, minutes },
    };
}

export function buildResume(id: string): CommandBuilder {
  return async ({ state }) => checkResume(state) ?? { command: { cmd: 'resume', id } };
}
