import type { Alarm, Alert, GlucoseUnit } from '../api/types';
import { describeAlarm, getAlarmGlucose } from '../report/alarmText';
import { joinDetails } from '../report/recordDescription';
import type { Tone } from '../theme/colors';
import { formatDate, formatRecentTime, formatRelativeDay, formatTime } from '../units/dateFormat';
import { formatReadingValue } from '../units/glucose';
import { hasSeen } from './dangers';

export interface AlertContext {
  wearerName: string;
  guardianId: string;
  unit: GlucoseUnit;
  nowMs: number;
}

export interface AlertText {
  title: string;
  detail: string;
  timeText: string;
  icon: 'warning' | 'cloud-offline' | 'notifications';
  tone: Tone;
}

/** The time for today, and otherwise the day. */
function formatAlertTime(isoTime: string, nowMs: number): string {
  const day = formatRelativeDay(isoTime, nowMs);
  if (day === 'Today') return formatTime(isoTime);
  return day === 'Yesterday' ? day : formatDate(isoTime, 'date');
}

function describeOutcome(alert: Alert, alarm: Alarm, context: AlertContext): string {
  const responderNames = alert.responses.map(({ guardianId, guardianName }) =>
    guardianId === context.guardianId ? 'You' : guardianName,
  );
  const answerText = joinDetails(
    alarm.ackAt && `${context.wearerName} acknowledged`,
    responderNames.length > 0 && `${responderNames.join(', ')} responded`,
  );
  if (answerText) return answerText;
  return alert.isOpen ? 'Waiting for an answer' : 'Ended without an answer';
}

/** Returns the wording of a row in a guardian's alert list. */
export function describeAlert(alert: Alert, context: AlertContext): AlertText {
  const { wearerName, guardianId, unit, nowMs } = context;
  const { alarm } = alert;
  const timeText = formatAlertTime(alarm?.raisedAt ?? alert.createdAt, nowMs);
  if (alarm) {
    const { title } = describeAlarm(alarm, unit);
    const glucose = getAlarmGlucose(alarm);
    return {
      title: glucose ? `${title}, ${formatReadingValue(glucose, unit)}` : title,
      detail: describeOutcome(alert, alarm, context),
      timeText,
      icon: 'warning',
      tone: alarm.type === 'high_glucose' && !alert.isOpen ? 'warning' : 'danger',
    };
  }
  if (alert.kind === 'no_data') {
    const detail = alert.closedAt
      ? `Back at ${formatRecentTime(alert.closedAt, nowMs)}`
      : 'Still waiting for data';
    return {
      title: `No data from ${wearerName}`,
      detail,
      timeText,
      icon: 'cloud-offline',
      tone: 'warning',
    };
  }
  const detail = hasSeen(alert, guardianId) ? 'You opened it' : 'Only a test';
  return { title: 'Test alert', detail, timeText, icon: 'notifications', tone: 'brand' };
}
