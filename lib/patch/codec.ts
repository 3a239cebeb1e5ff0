import { z } from 'zod';

import type { BasalSegment } from '../api/types';
import type { CharacteristicId } from '../platform/types';

export const PATCH_SERVICE_UUID = '7b1e0001-5d3a-4f6c-9c2e-8a41d0f3b6c7';
export const COMMAND_CHARACTERISTIC: CharacteristicId = {
  serviceUuid: PATCH_SERVICE_UUID,
  characteristicUuid: '7b1e0002-5d3a-4f6c-9c2e-8a41d0f3b6c7',
};
export const EVENT_CHARACTERISTIC: CharacteristicId = {
  serviceUuid: PATCH_SERVICE_UUID,
  characteristicUuid: '7b1e0003-5d3a-4f6c-9c2e-8a41d0f3b6c7',
};

const MAX_FRAME_BYTE_COUNT = 4096;
const ATT_HEADER_BYTE_COUNT = 3;
const NEWLINE_BYTE = 0x0a;
/** Far above a patch's life, and low enough to give a valid date. */
const MAX_UPTIME_SEC = 1e9;

/** These can add insulin, so each is sent at most once. */
export type DeliveryCommand = { id: string } & (
  | { cmd: 'bolus'; units: number }
  | { cmd: 'temp_basal'; percent: number; minutes: number }
  | { cmd: 'set_basal'; segments: BasalSegment[]; patchTime: string; utcOffsetMin: number }
  | { cmd: 'resume' }
);

export type ControlCommand =
  | DeliveryCommand
  | { cmd: 'status'; id: string; afterSeq?: number }
  | { cmd: 'cancel' | 'suspend' | 'deactivate'; id: string };

/** `controllerId` is the id of the phone's accepted `pair` command. */
export type Command =
  { cmd: 'pair'; id: string; pairingCode: string } | (ControlCommand & { controllerId: string });

const id = z.guid();
const uptimeSec = z.number().min(0).max(MAX_UPTIME_SEC);
const logFields = { seq: z.int().min(1), uptimeSec };
const stopReason = z.enum(['occluded', 'expired', 'empty', 'deactivated']);
const earlyEndReason = z.enum(['cancelled', 'suspended', ...stopReason.options]);

const ackSchema = z.object({ ack: id, ok: z.boolean(), err: z.string().optional() });

// The amounts of logged events are unbounded here, since an impossible one still advances `seq`.
const eventSchema = z.discriminatedUnion('evt', [
  z.object({
    evt: z.literal('status'),
    id: id.optional(),
    serial: z.string().min(1).max(100),
    reservoir: z.number().min(0).max(1000),
    battery: z.int().min(0).max(100),
    state: z.enum(['pairing', 'active', 'suspended', ...stopReason.options]),
    rate: z.number().min(0),
    seq: z.int().min(0),
    uptimeSec,
  }),
  z.object({ evt: z.literal('progress'), id, units: z.number() }),
  z.object({ evt: z.literal('bolus_started'), id, units: z.number(), ...logFields }),
  z.object({
    evt: z.literal('delivered'),
    id,
    units: z.number(),
    reason: earlyEndReason.optional(),
    ...logFields,
  }),
  z.object({
    evt: z.literal('temp_started'),
    id,
    percent: z.number(),
    minutes: z.number(),
    ...logFields,
  }),
  z.object({ evt: z.literal('temp_ended'), id, reason: z.string().optional(), ...logFields }),
  z.object({
    evt: z.literal('basal_set'),
    id,
    segments: z.array(z.object({ startHour: z.number(), rateUh: z.number() })),
    patchTime: z.iso.datetime(),
    utcOffsetMin: z.int().min(-720).max(840),
    ...logFields,
  }),
  z.object({ evt: z.literal('suspended'), id, ...logFields }),
  z.object({ evt: z.literal('resumed'), id, ...logFields }),
  z.object({ evt: z.literal('stopped'), id: id.optional(), reason: stopReason, ...logFields }),
]);

const frameSchema = z.union([
  eventSchema,
  ackSchema.transform(({ ack, ok, err }) => ({ evt: 'ack' as const, id: ack, ok, err })),
]);

/** A frame from the patch. An ack is given `evt` and `id`, so that one field tells frames apart. */
export type Frame = z.infer<typeof frameSchema>;
export type FrameOf<Evt extends Frame['evt']> = Extract<Frame, { evt: Evt }>;
export type LoggedEvent = Exclude<Frame, { evt: 'ack' | 'status' | 'progress' }>;

/** Returns the frame's bytes, split for a connection with this `mtu`. */
export function encodeCommand(command: Command, mtu: number): Uint8Array[] {
  const bytes = new TextEncoder().encode(`${JSON.stringify(command)}\n`);
  const chunkSize = mtu - ATT_HEADER_BYTE_COUNT;
  return Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** The errors quote none of the frame, which holds health values and goes to the log. */
function decodeFrame(bytes: Uint8Array): Frame | Error {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return new Error(`frame of ${bytes.length} bytes is not JSON`);
  }
  const result = frameSchema.safeParse(json);
  return result.data ?? new Error(`frame of ${bytes.length} bytes matches no frame type`);
}

/** Returns one connection's decoder, which maps a chunk to the frames that it completes. */
export function createFrameDecoder(): (chunk: Uint8Array) => (Frame | Error)[] {
  const buffer = new Uint8Array(MAX_FRAME_BYTE_COUNT);
  let byteCount = 0;
  return (chunk) => {
    const results: (Frame | Error)[] = [];
    for (const byte of chunk) {
      if (byteCount < MAX_FRAME_BYTE_COUNT) buffer[byteCount] = byte;
      byteCount++;
      if (byte !== NEWLINE_BYTE) continue;
      results.push(
        byteCount > MAX_FRAME_BYTE_COUNT
          ? new Error(`frame of ${byteCount} bytes exceeds ${MAX_FRAME_BYTE_COUNT}`)
          : decodeFrame(buffer.subarray(0, byteCount)),
      );
      byteCount = 0;
    }
    return results;
  };
}
