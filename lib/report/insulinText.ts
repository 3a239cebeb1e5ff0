import type { BasalEvent, Bolus } from '../api/types';
import { getCountedUnits } from '../dosing/insulinOnBoard';
import { formatHourOfDay } from '../units/dateFormat';
import { formatGlucose } from '../units/glucose';
import { formatDose, formatRate } from '../units/insulin';
import { formatNumber } from '../units/numbers';
import { formatDuration, MINUTE_MS } from '../units/time';
import {
  buildFields,
  formatDateAndTime,
  joinDetails,
  type DisplaySettings,
  type RecordDescription,
} from './recordDescription';

type RowText = Pick<RecordDescription, 'title' | 'detail' | 'icon'>;

const BOLUS_STATE_LABELS: Record<Bolus['state'], string> = {
  pending: 'Starting',
  delivering: 'Delivering',
  completed: 'Completed',
  cancelled: 'Cancelled',
  failed: 'Failed',
};

const STOP_REASON_LABELS: Record<
  NonNullable<Bolus['stopReason'] | BasalEvent['reason']>,
  string
> = {
  user: 'Suspended in the app',
  cancelled: 'Cancelled in the app',
  suspended: 'Delivery suspended',
  occluded: 'Patch blocked',
  empty: 'Reservoir empty',
  expired: 'Patch expired',
  deactivated: 'Patch deactivated',
  removed: 'Patch removed',
  rejected: 'The patch refused it',
  not_received: 'It never reached the patch',
};

function describeBolusOutcome(bolus: Bolus): string {
  if (bolus.source === 'injection') return 'Pen or syringe';
  if (bolus.isUnconfirmed) return 'Not confirmed · counted in full';
  if (bolus.hasInvalidReport) return 'Amount uncertain · counted in full';
  if (bolus.state !== 'cancelled' && bolus.state !== 'failed') {
    return BOLUS_STATE_LABELS[bolus.state];
  }
  const amountText = `${formatNumber(bolus.deliveredU)} of ${formatDose(bolus.requestedU)}`;
  const reason = bolus.stopReason ?? 'cancelled';
  if (bolus.state === 'cancelled' && reason === 'cancelled') return `Cancelled at ${amountText}`;
  return joinDetails(`Stopped at ${amountText}`, bolus.stopReason && STOP_REASON_LABELS[reason]);
}

function formatBolusTitle(bolus: Bolus): string {
  if (bolus.source === 'injection') return `${formatDose(bolus.deliveredU)} injection`;
  const amountU = getCountedUnits(bolus);
  return amountU > 0 ? `${formatDose(amountU)} bolus` : 'Bolus not delivered';
}

export function describeBolus(bolus: Bolus, settings: DisplaySettings): RecordDescription {
  const startText = () => formatDateAndTime(bolus.startedAt, settings.timeZone);
  const isUncertain = bolus.isUnconfirmed || bolus.hasInvalidReport;
  const listInjectionFields = () =>
    buildFields({
      Amount: formatDose(bolus.deliveredU),
      'Given by': 'Pen or syringe',
      Time: startText(),
    });
  const listPatchFields = () =>
    buildFields({
      Status: bolus.isUnconfirmed ? 'Not confirmed' : BOLUS_STATE_LABELS[bolus.state],
      Reason: bolus.stopReason && STOP_REASON_LABELS[bolus.stopReason],
      Requested: formatDose(bolus.requestedU),
      Delivered: isUncertain ? 'Unknown, so counted in full' : formatDose(bolus.deliveredU),
      Carbs: bolus.carbsG ? `${bolus.carbsG} g` : null,
      Glucose: bolus.glucoseMgdl ? formatGlucose(bolus.glucoseMgdl, settings.unit) : null,
      Started: startText(),
      Ended: bolus.endedAt && formatDateAndTime(bolus.endedAt, settings.timeZone),
    });
  return {
    title: formatBolusTitle(bolus),
    detail: describeBolusOutcome(bolus),
    icon: 'eyedrop',
    tone: isUncertain ? 'warning' : 'insulin',
    listFields: bolus.source === 'injection' ? listInjectionFields : listPatchFields,
  };
}

function describeBasalRow(event: BasalEvent): RowText {
  const rateText = formatRate(event.rateUh);
  switch (event.type) {
    case 'program_start':
      return {
        title: 'Basal program started',
        detail: joinDetails(event.programName, rateText),
        icon: 'repeat',
      };
    case 'temp_start':
      return {
        title: `Temporary basal ${event.percent}%`,
        detail: `${rateText} for ${formatDuration((event.durationMin ?? 0) * MINUTE_MS)}`,
        icon: 'timer',
      };
    case 'temp_end':
      return { title: 'Temporary basal ended', detail: `Now ${rateText}`, icon: 'timer' };
    case 'suspend': {
      const reason = event.reason ?? 'user';
      return reason === 'user'
        ? { title: 'Delivery suspended', detail: 'No insulin from the patch', icon: 'pause' }
        : { title: 'Delivery stopped', detail: STOP_REASON_LABELS[reason], icon: 'pause' };
    }
    case 'resume':
      return { title: 'Delivery resumed', detail: rateText, icon: 'play' };
  }
}

export function describeBasalEvent(
  event: BasalEvent,
  settings: DisplaySettings,
): RecordDescription {
  const listFields = () => [
    ...buildFields({
      Program: event.programName,
      Reason: event.reason && STOP_REASON_LABELS[event.reason],
      'Share of usual rate': event.percent !== undefined && `${event.percent}%`,
      Rate: formatRate(event.rateUh),
      Duration: event.durationMin ? formatDuration(event.durationMin * MINUTE_MS) : null,
      Time: formatDateAndTime(event.at, settings.timeZone),
    }),
    ...(event.segments ?? []).map((segment) => ({
      label: `From ${formatHourOfDay(segment.startHour)}`,
      value: formatRate(segment.rateUh),
    })),
  ];
  // Every routine patch change deactivates a patch, so that is no warning.
  const tone = event.type === 'suspend' && event.reason !== 'deactivated' ? 'warning' : 'insulin';
  return { ...describeBasalRow(event), tone, listFields };
}
