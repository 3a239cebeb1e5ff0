import { z } from 'zod';

import { MAX_DANGER_AGE_MS, saveGlucoseReading } from '../alarms/glucoseAlarms';
import type { Device } from '../api/types';
import { deriveRecordId } from '../records/recordIds';
import type { RecordDraft, RecordReader, RecordTransaction } from '../records/types';
import { toIsoTime } from '../units/time';
import type { GlucoseMeasurement, MeterRecord } from './codec';
import type { MeterDownload } from './meterSession';
import { assignReadingTimes, type DownloadTiming } from './readingTimes';

// The pairing is local state, so a meter that is restored from the server is not paired.
const PAIRING_KEY = 'meter.pairing';

const pairingSchema = z.object({
  deviceId: z.string(),
  name: z.string().nullable(),
  /** The newest record of the last complete download. */
  cursor: z.object({ sequenceNumber: z.number(), rawTime: z.string() }).nullable(),
  clockSkewMs: z.number().nullable(),
});

export type PairedMeter = Omit<z.infer<typeof pairingSchema>, 'deviceId'> & { device: Device };

export async function readPairedMeter(reader: RecordReader): Promise<PairedMeter | null> {
  const pairing = pairingSchema.nullable().parse(await reader.getLocalState(PAIRING_KEY));
  const device = pairing && (await reader.getRecord('devices', pairing.deviceId));
  return device ? { ...pairing, device } : null;
}

export async function removeMeters(transaction: RecordTransaction): Promise<void> {
  for (const device of await transaction.listRecords('devices', { where: { kind: 'meter' } })) {
    await transaction.saveRecord('devices', { ...device, state: 'removed' });
  }
  await transaction.setLocalState(PAIRING_KEY, null);
}

/** Replaces the paired meter. */
export async function savePairedMeter(
  transaction: RecordTransaction,
  { hwAddress, serial, name }: Pick<Device, 'hwAddress' | 'serial'> & { name: string | null },
  nowMs: number,
): Promise<void> {
  await removeMeters(transaction);
  const deviceId = deriveRecordId('meter', transaction.accountId, serial);
  await transaction.saveRecord('devices', {
    id: deviceId,
    kind: 'meter',
    hwAddress,
    serial,
    pairedAt: toIsoTime(nowMs),
    state: 'active',
    reservoirU: null,
    batteryPct: null,
    activatedAt: null,
    lastSeenAt: null,
  });
  await transaction.setLocalState(PAIRING_KEY, { deviceId, name, cursor: null, clockSkewMs: null });
}

async function selectNewMeasurements(reader: RecordReader, serial: string, records: MeterRecord[]) {
  const measurements: (GlucoseMeasurement & { id: string })[] = [];
  for (const record of records) {
    if (record.kind !== 'glucose') continue;
    const id = deriveRecordId(
      'reading',
      reader.accountId,
      serial,
      record.sequenceNumber,
      record.rawTime,
    );
    if (!(await reader.getRecord('glucose_readings', id))) measurements.push({ ...record, id });
  }
  return measurements;
}

/** Stores the paired meter's new readings, their alarms and the cursor. Returns the reading count. */
export async function saveDownload(
  transaction: RecordTransaction,
  { records, isComplete }: MeterDownload,
  timing: DownloadTiming,
): Promise<number> {
  const meter = await readPairedMeter(transaction);
  if (!meter) throw new Error('saveDownload requires a paired meter');
  const { device, name } = meter;
  const { receivedAtMs, clockSkewMs, isFirstDownload } = timing;

  const measurements = await selectNewMeasurements(transaction, device.serial, records);
  for (const measurement of assignReadingTimes(measurements, timing)) {
    const reading: RecordDraft<'glucose_readings'> = {
      id: measurement.id,
      valueMgdl: measurement.valueMgdl,
      meterLimit: measurement.meterLimit,
      takenAt: toIsoTime(measurement.takenAtMs),
      isTimeEstimated: measurement.isTimeEstimated,
      source: 'meter',
      deviceId: device.id,
    };
    const isOld = receivedAtMs - measurement.takenAtMs > MAX_DANGER_AGE_MS;
    if (isFirstDownload && isOld) await transaction.saveRecord('glucose_readings', reading);
    else await saveGlucoseReading(transaction, reading, receivedAtMs);
  }

  // An incomplete download can have gaps, so the next one starts from the same cursor.
  const newest = isComplete ? records.at(-1) : undefined;
  const cursor = newest
    ? { sequenceNumber: newest.sequenceNumber, rawTime: newest.rawTime }
    : meter.cursor;
  await transaction.setLocalState(PAIRING_KEY, { deviceId: device.id, name, cursor, clockSkewMs });
  await transaction.saveRecord('devices', { ...device, lastSeenAt: toIsoTime(receivedAtMs) });
  return measurements.length;
}
