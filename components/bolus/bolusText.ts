import type { Bolus } from '../../lib/api/types';
import { estimateBolusDurationMs } from '../../lib/dosing/limits';
import type { PatchState } from '../../lib/patch/types';
import type { Tone } from '../../lib/theme/colors';
import { formatDose } from '../../lib/units/insulin';
import { formatCount, formatNumber } from '../../lib/units/numbers';
import { MINUTE_MS } from '../../lib/units/time';
import type { IconName } from '../ui/Icon';

interface BolusResultText {
  title: string;
  icon: IconName;
  tone: Tone;
  /** Null for a bolus that went in as asked. */
  explanation: string | null;
}

const STOP_EXPLANATIONS: Record<NonNullable<Bolus['stopReason']>, string> = {
  cancelled: 'You cancelled this bolus.',
  suspended: 'It stopped because insulin was suspended.',
  occluded: 'Your patch is blocked. Replace it and check your glucose.',
  empty: 'Your patch ran out of insulin. Replace it.',
  expired: 'Your patch expired. Replace it.',
  deactivated: 'It stopped because the patch was removed.',
  rejected: 'Your patch refused this bolus.',
  not_received: 'This bolus never reached your patch.',
};

/** "about 3 minutes" or "under a minute" */
export function formatBolusDuration(units: number): string {
  const durationMs = estimateBolusDurationMs(units);
  if (durationMs < MINUTE_MS) return 'under a minute';
  return `about ${formatCount(Math.round(durationMs / MINUTE_MS), 'minute')}`;
}

export function describeBolusProgress(bolus: Bolus, state: PatchState) {
  const { bolusProgressU, pendingStops, connection } = state;
  const amountText = `${formatNumber(bolusProgressU)} of ${formatDose(bolus.requestedU)}`;
  if (pendingStops.bolus || pendingStops.suspend) {
    return { title: 'Cancelling bolus', amountText, note: 'Waiting for your patch to stop' };
  }
  if (bolus.state === 'pending') {
    return { title: 'Starting bolus', amountText, note: 'Waiting for your patch' };
  }
  const note =
    connection === 'connected'
      ? `Done in ${formatBolusDuration(bolus.requestedU - bolusProgressU)}`
      : 'Last known amount';
  return { title: 'Delivering bolus', amountText, note };
}

export function describeBolusResult(bolus: Bolus): BolusResultText {
  if (bolus.hasInvalidReport) {
    return {
      title: 'Amount uncertain',
      icon: 'help-circle',
      tone: 'warning',
      explanation: 'Your patch reported an impossible amount, so the full dose is counted.',
    };
  }
  const explanation = bolus.stopReason && STOP_EXPLANATIONS[bolus.stopReason];
  if (bolus.state === 'completed') {
    return { title: 'Bolus delivered', icon: 'checkmark-circle', tone: 'inRange', explanation };
  }
  if (bolus.state === 'cancelled') {
    return { title: 'Bolus cancelled', icon: 'stop-circle', tone: 'exercise', explanation };
  }
  return { title: 'Bolus failed', icon: 'alert-circle', tone: 'danger', explanation };
}
