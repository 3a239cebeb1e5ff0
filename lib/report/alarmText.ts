import type { Alarm, GlucoseUnit } from '../api/types';
import {
  formatReading,
  MAX_GLUCOSE_MGDL,
  MIN_GLUCOSE_MGDL,
  type GlucoseValue,
} from '../units/glucose';
import { formatDose, formatReservoir } from '../units/insulin';
import { formatDuration, MINUTE_MS } from '../units/time';

type AlarmContent = Pick<Alarm, 'type' | 'value'>;

/** Names no person, so that it reads the same to the wearer, a guardian and care staff. */
export interface AlarmText {
  /** "Low glucose" */
  title: string;
  /** "65 mg/dL", "8.5 U left", "Insulin delivery stopped" */
  detail: string;
}

/** Returns the glucose of a low or high alarm, and null for every other type. */
export function getAlarmGlucose({ type, value }: AlarmContent): GlucoseValue | null {
  if (type !== 'low_glucose' && type !== 'high_glucose') return null;
  if (value === 'LO') return { valueMgdl: MIN_GLUCOSE_MGDL, meterLimit: 'low' };
  if (value === 'HI') return { valueMgdl: MAX_GLUCOSE_MGDL, meterLimit: 'high' };
  return { valueMgdl: Number(value), meterLimit: null };
}

/** Splits the value of a `delivery_failed` alarm. `bolusU` is null for any other command. */
export function parseDeliveryFailure(value: string): {
  isUnconfirmed: boolean;
  bolusU: number | null;
} {
  const [outcome, units] = value.split(':');
  return { isUnconfirmed: outcome === 'unconfirmed', bolusU: units ? Number(units) : null };
}

function describeDeliveryFailure(value: string): AlarmText {
  const { isUnconfirmed, bolusU } = parseDeliveryFailure(value);
  if (bolusU === null) {
    return isUnconfirmed
      ? { title: 'Change not confirmed', detail: 'The patch didn’t answer' }
      : { title: 'Change failed', detail: 'The patch didn’t make the change' };
  }
  return isUnconfirmed
    ? { title: 'Bolus not confirmed', detail: `${formatDose(bolusU)} may have gone in` }
    : { title: 'Bolus failed', detail: `${formatDose(bolusU)} wasn’t delivered in full` };
}

export function describeAlarm(alarm: AlarmContent, unit: GlucoseUnit): AlarmText {
  const glucose = getAlarmGlucose(alarm);
  const amount = Number(alarm.value);
  const glucoseText = glucose ? formatReading(glucose, unit) : '';
  switch (alarm.type) {
    case 'low_glucose':
      return { title: 'Low glucose', detail: glucoseText };
    case 'high_glucose':
      return { title: 'High glucose', detail: glucoseText };
    case 'occlusion':
      return { title: 'Patch blocked', detail: 'Insulin delivery stopped' };
    case 'patch_expired':
      return { title: 'Patch expired', detail: 'Insulin delivery stopped' };
    case 'low_reservoir':
      return amount > 0
        ? { title: 'Low reservoir', detail: `${formatReservoir(amount)} left` }
        : { title: 'Reservoir empty', detail: 'Insulin delivery stopped' };
    case 'delivery_failed':
      return describeDeliveryFailure(alarm.value);
    case 'no_delivery':
      return {
        title: 'No insulin',
        detail: `No delivery for ${formatDuration(amount * MINUTE_MS)}`,
      };
    case 'lost_connection':
      return {
        title: 'Patch out of reach',
        detail: `No status for ${formatDuration(amount * MINUTE_MS)}`,
      };
  }
}
