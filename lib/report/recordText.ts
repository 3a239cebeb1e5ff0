import type { Alarm, CarbEntry, ExerciseEntry, GlucoseReading } from '../api/types';
import { GLUCOSE_LEVEL_TONES } from '../theme/colors';
import { classifyGlucose, formatReading, GLUCOSE_LEVEL_LABELS } from '../units/glucose';
import { describeAlarm } from './alarmText';
import { describeBasalEvent, describeBolus } from './insulinText';
import type { LogbookRecord } from './logbook';
import {
  buildFields,
  formatDateAndTime,
  joinDetails,
  type DisplaySettings,
  type RecordDescription,
} from './recordDescription';

export const INTENSITY_LABELS: Record<ExerciseEntry['intensity'], string> = {
  light: 'Light',
  moderate: 'Moderate',
  hard: 'Hard',
};

export const SEVERITY_LABELS: Record<Alarm['severity'], string> = {
  warning: 'Warning',
  danger: 'Danger',
};

const METER_LIMIT_NOTES = {
  low: 'Below what the meter can measure',
  high: 'Above what the meter can measure',
};

function describeReading(reading: GlucoseReading, settings: DisplaySettings): RecordDescription {
  const level = classifyGlucose(reading.valueMgdl, settings);
  const title = formatReading(reading, settings.unit);
  const isFromMeter = reading.source === 'meter';
  return {
    title,
    detail: joinDetails(
      GLUCOSE_LEVEL_LABELS[level],
      isFromMeter ? 'meter' : 'typed in',
      reading.isTimeEstimated && 'time estimated',
    ),
    icon: 'water',
    tone: GLUCOSE_LEVEL_TONES[level],
    listFields: () =>
      buildFields({
        Glucose: title,
        Level: GLUCOSE_LEVEL_LABELS[level],
        Note: reading.meterLimit && METER_LIMIT_NOTES[reading.meterLimit],
        Source: isFromMeter ? 'Meter' : 'Typed in',
        [reading.isTimeEstimated ? 'Estimated time' : 'Time']: formatDateAndTime(
          reading.takenAt,
          settings.timeZone,
        ),
      }),
  };
}

function describeCarbs(entry: CarbEntry, { timeZone }: DisplaySettings): RecordDescription {
  return {
    title: `${entry.grams} g carbs`,
    detail: '',
    icon: 'restaurant',
    tone: 'carbs',
    listFields: () =>
      buildFields({ Carbs: `${entry.grams} g`, Time: formatDateAndTime(entry.at, timeZone) }),
  };
}

function describeExercise(entry: ExerciseEntry, { timeZone }: DisplaySettings): RecordDescription {
  return {
    title: `${entry.minutes} min exercise`,
    detail: INTENSITY_LABELS[entry.intensity],
    icon: 'walk',
    tone: 'exercise',
    listFields: () =>
      buildFields({
        Duration: `${entry.minutes} min`,
        Intensity: INTENSITY_LABELS[entry.intensity],
        Time: formatDateAndTime(entry.at, timeZone),
      }),
  };
}

function describeAlarmRecord(alarm: Alarm, { unit, timeZone }: DisplaySettings): RecordDescription {
  const { title, detail } = describeAlarm(alarm, unit);
  const isDanger = alarm.severity === 'danger';
  const unacknowledgedText = alarm.resolvedAt ? 'ended' : isDanger && 'not acknowledged';
  return {
    title: `${title} ${isDanger ? 'alarm' : 'warning'}`,
    detail: joinDetails(detail, alarm.ackAt ? 'acknowledged' : unacknowledgedText),
    icon: 'warning',
    tone: isDanger ? 'danger' : 'warning',
    listFields: () =>
      buildFields({
        Details: detail,
        Severity: SEVERITY_LABELS[alarm.severity],
        Raised: formatDateAndTime(alarm.raisedAt, timeZone),
        Acknowledged: alarm.ackAt ? formatDateAndTime(alarm.ackAt, timeZone) : 'No',
        Ended: alarm.resolvedAt && formatDateAndTime(alarm.resolvedAt, timeZone),
      }),
  };
}

/** Returns the wording of a logbook row and its details, for the phone, portal, report and CSV. */
export function describeRecord(
  record: LogbookRecord,
  settings: DisplaySettings,
): RecordDescription {
  switch (record.table) {
    case 'glucose_readings':
      return describeReading(record.payload, settings);
    case 'boluses':
      return describeBolus(record.payload, settings);
    case 'basal_events':
      return describeBasalEvent(record.payload, settings);
    case 'carb_entries':
      return describeCarbs(record.payload, settings);
    case 'exercise_entries':
      return describeExercise(record.payload, settings);
    case 'alarms':
      return describeAlarmRecord(record.payload, settings);
  }
}
