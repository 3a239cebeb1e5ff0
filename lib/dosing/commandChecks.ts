import type { BasalEvent, BasalProgram, Bolus, Device, Settings } from '../api/types';
import { DOSE_STEP_U, formatDose, isValidDoseStep } from '../units/insulin';
import { checkBasalProgram } from './basalProgram';
import { getBasalStatus } from './basalTimeline';
import { BOLUS_HARD_CAP_U } from './limits';
import { checkTempBasalLimits, type TempBasalRequest } from './tempBasal';

const BLOCK_MESSAGES = {
  noPatch: 'Pair a patch first.',
  bluetoothOff: 'Turn on Bluetooth to reach your patch.',
  unauthorized: 'Allow Bluetooth access in your phone’s settings to reach your patch.',
  connecting: 'Your patch isn’t connected. Hold your phone next to it.',
  replaced: 'Another phone controls this patch now.',
  readingLog: 'Checking with your patch. This takes a moment.',
  unconfirmed: 'Your patch hasn’t confirmed the last command yet. Wait until it does.',
  commandPending: 'Your patch is still answering the last command.',
  suspendPending: 'Insulin is being suspended.',
  pairing: 'Finish pairing and start a basal program first.',
  suspended: 'Insulin is suspended. Resume it first.',
  occluded: 'Your patch is blocked. Replace it.',
  expired: 'Your patch has expired. Replace it.',
  empty: 'Your patch is empty. Replace it.',
  bolusRunning: 'A bolus is already being delivered.',
  tempBasalRunning: 'Stop your temporary basal first.',
  notSuspended: 'Insulin isn’t suspended.',
  confirmationExpired: 'This confirmation is over 5 minutes old. Check it and confirm again.',
  confirmationUsed: 'This was already sent to your patch.',
  programMissing: 'This program no longer exists.',
  programActive: 'You can’t delete the active program.',
  patchRefused: 'Your patch refused this. Nothing changed.',
};

/** The reasons that concern the entered values, whose message depends on those values. */
type InputBlockReason = 'invalidAmount' | 'aboveMaxBolus' | 'aboveReservoir' | 'invalidBasal';

/** Why a command is refused. `message` is the user's text. */
export interface Block {
  reason: keyof typeof BLOCK_MESSAGES | InputBlockReason;
  message: string;
}

/** `connecting` lasts for as long as the patch is out of range. `replaced` follows a take-over. */
export type PatchConnection =
  'connected' | 'connecting' | 'bluetoothOff' | 'unauthorized' | 'replaced';

/** What the checks need to know. `PatchState` satisfies it. */
export interface CommandContext {
  /** The patch that is paired with this phone. Its state is `pairing` until basal has started. */
  patch: Device | null;
  connection: PatchConnection;
  /** The records hold every event that the patch had logged at its last status. */
  isLogRead: boolean;
  /** The command that was stored for sending and whose event is not logged yet. */
  pendingCommand: {
    id: string;
    type: 'bolus' | 'temp_basal' | 'set_basal' | 'resume';
    status: 'sent' | 'accepted' | 'unconfirmed';
    sentAtMs: number;
  } | null;
  /** The stops that are being resent. Show them as pending, never as done. */
  pendingStops: { bolus: boolean; tempBasal: boolean; suspend: boolean };
  /** The patch's bolus that is pending, delivering or unconfirmed. */
  activeBolus: Bolus | null;
  /** The events of `patch`, or of the previous patch until this one has any. */
  basalEvents: BasalEvent[];
  settings: Settings;
}

export function createBlock(reason: keyof typeof BLOCK_MESSAGES): Block {
  return { reason, message: BLOCK_MESSAGES[reason] };
}

/** Applies to every command that can add insulin. `allowedStates` extends the active state. */
function checkPatch(context: CommandContext, allowedStates: Device['state'][] = []): Block | null {
  const { patch, pendingCommand, connection } = context;
  if (!patch || patch.state === 'removed') return createBlock('noPatch');
  if (connection === 'replaced') return createBlock('replaced');
  if (pendingCommand?.status === 'unconfirmed' || context.activeBolus?.isUnconfirmed) {
    return createBlock('unconfirmed');
  }
  if (patch.state !== 'active' && !allowedStates.includes(patch.state)) {
    return createBlock(patch.state);
  }
  if (context.pendingStops.suspend) return createBlock('suspendPending');
  if (connection !== 'connected') return createBlock(connection);
  if (pendingCommand) return createBlock('commandPending');
  return context.isLogRead ? null : createBlock('readingLog');
}

/** Returns why the patch takes no bolus of any amount now, or null. */
export function checkBolusAvailability(context: CommandContext): Block | null {
  return checkPatch(context) ?? (context.activeBolus ? createBlock('bolusRunning') : null);
}

/** Returns what is wrong with the amount itself, or null. */
export function checkBolusAmount(units: number, { settings, patch }: CommandContext): Block | null {
  const limitU = Math.min(settings.maxBolus, BOLUS_HARD_CAP_U);
  if (!isValidDoseStep(units)) {
    return { reason: 'invalidAmount', message: `Use steps of ${formatDose(DOSE_STEP_U)}.` };
  }
  if (units < DOSE_STEP_U) {
    return { reason: 'invalidAmount', message: `Enter at least ${formatDose(DOSE_STEP_U)}.` };
  }
  if (units > limitU) {
    const message = `Above your maximum bolus of ${formatDose(limitU)}`;
    return { reason: 'aboveMaxBolus', message };
  }
  const reservoirU = patch?.reservoirU ?? 0;
  if (patch && units > reservoirU) {
    const message = `Your patch has only ${formatDose(reservoirU)} left.`;
    return { reason: 'aboveReservoir', message };
  }
  return null;
}

/** The limit check of the form, and of the service just before it sends. */
export function checkBolus(units: number, context: CommandContext): Block | null {
  return checkBolusAvailability(context) ?? checkBolusAmount(units, context);
}

export function checkTempBasal(
  request: TempBasalRequest,
  context: CommandContext,
  patchNowMs: number,
): Block | null {
  const { program } = getBasalStatus(context.basalEvents, patchNowMs);
  const block = checkPatch(context);
  if (block || !program) return block ?? createBlock('pairing');
  const message = checkTempBasalLimits(request, program, patchNowMs, context.settings.maxBasal);
  return message ? { reason: 'invalidBasal', message } : null;
}

/** Returns why `program` cannot be sent to the patch, or null. */
export function checkProgramChange(
  program: Pick<BasalProgram, 'name' | 'segments'>,
  context: CommandContext,
  patchNowMs: number,
): Block | null {
  const block = checkPatch(context, ['pairing', 'suspended']);
  if (block) return block;
  if (getBasalStatus(context.basalEvents, patchNowMs).temp) return createBlock('tempBasalRunning');
  const message = checkBasalProgram(program, context.settings.maxBasal);
  return message ? { reason: 'invalidBasal', message } : null;
}

export function checkResume(context: CommandContext): Block | null {
  const block = checkPatch(context, ['suspended']);
  return block ?? (context.patch?.state === 'suspended' ? null : createBlock('notSuspended'));
}
