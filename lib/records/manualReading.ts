import type { RecordDraft } from './types';

export function createManualReading(
  id: string,
  valueMgdl: number,
  takenAt: string,
): RecordDraft<'glucose_readings'> {
  return {
    id,
    valueMgdl,
    takenAt,
    source: 'manual',
    deviceId: null,
    meterLimit: null,
    isTimeEstimated: false,
  };
}
