import { getBasalStatus } from '../dosing/basalTimeline';
import { calculateInsulinOnBoard } from '../dosing/insulinOnBoard';
import { describeBolus } from '../report/insulinText';
import { joinDetails } from '../report/recordDescription';
import { formatRecentTime, formatRelativeDay } from '../units/dateFormat';
import { findSilentDevice, type WearerSnapshot } from './wearerSnapshot';

export interface InsulinStatus {
  /** The time that the figures describe, when it is over 15 minutes ago. */
  staleAsOfMs: number | null;
  onBoardU: number;
  isOnBoardStale: boolean;
  rateUh: number;
  temp: { percent: number; endMs: number } | null;
}

/**
 * After a silence the figures stay as last heard, since a dose may have been given meanwhile.
 * Every dose goes through the phone, so insulin on board stays current while only the patch is silent.
 */
export function getInsulinStatus(wearer: WearerSnapshot, nowMs: number): InsulinStatus {
  const { patch, records, settings } = wearer;
  const silentDevice = findSilentDevice(wearer, nowMs);
  const lastContactAt = patch?.lastSeenAt ?? wearer.lastSyncAt;
  const staleAsOfMs =
    silentDevice && lastContactAt ? Math.min(nowMs, Date.parse(lastContactAt)) : null;
  const timeMs = staleAsOfMs ?? nowMs;
  const patchEvents = records.basalEvents.filter(({ deviceId }) => deviceId === patch?.id);
  const { rateUh, temp } = getBasalStatus(patch?.state === 'active' ? patchEvents : [], timeMs);
  const phoneTimeMs =
    silentDevice?.kind === 'phone' ? Date.parse(silentDevice.lastContactAt) : nowMs;
  const onBoardU = calculateInsulinOnBoard(
    records.boluses,
    new Date(phoneTimeMs),
    settings.insulinActionHours,
  );
  return { staleAsOfMs, onBoardU, isOnBoardStale: phoneTimeMs !== nowMs, rateUh, temp };
}

/** Returns the newest bolus or injection. `note` is empty for one that completed as requested. */
export function describeLastBolus({ records, settings }: WearerSnapshot, nowMs: number) {
  const bolus = records.boluses.at(-1);
  if (!bolus) return { text: 'None yet', note: '' };
  const { title, detail } = describeBolus(bolus, settings);
  const isRoutine = bolus.state === 'completed' && !bolus.isUnconfirmed && !bolus.hasInvalidReport;
  return {
    text: joinDetails(title.replace(/ bolus$/, ''), formatRecentTime(bolus.startedAt, nowMs)),
    note: isRoutine ? '' : detail,
  };
}

/** Returns the carbs and exercise of the wearer's own calendar day, each oldest first. */
export function selectTodayEntries({ records, settings }: WearerSnapshot, nowMs: number) {
  const isToday = ({ at }: { at: string }) =>
    formatRelativeDay(at, nowMs, settings.timeZone) === 'Today';
  return {
    carbEntries: records.carbEntries.filter(isToday),
    exerciseEntries: records.exerciseEntries.filter(isToday),
  };
}
