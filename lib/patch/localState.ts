import { z } from 'zod';

import type { RecordReader, RecordTransaction } from '../records/types';

const LOCAL_STATE_KEY = 'patch.state';

const programSchema = z.object({
  id: z.string(),
  name: z.string(),
  segments: z.array(z.object({ startHour: z.number(), rateUh: z.number() })),
});

/** The frame itself is not stored, so nothing can resend it. */
const storedCommandSchema = z.object({
  id: z.string(),
  type: z.enum(['bolus', 'temp_basal', 'set_basal', 'resume']),
  status: z.enum(['sent', 'accepted', 'unconfirmed']),
  sentAtMs: z.number(),
  /** What a `set_basal` saves and activates once the patch has logged it. */
  program: programSchema.optional(),
});

/** `id` is the suspend's own, or that of the bolus or temporary basal to cancel. */
const storedStopSchema = z.object({
  id: z.string(),
  type: z.enum(['bolus', 'tempBasal', 'suspend']),
  sentAtMs: z.number(),
});

const sessionSchema = z.object({
  deviceId: z.string(),
  controllerId: z.string(),
  /** Of the last applied event. */
  seq: z.number(),
  /** Of the last status. */
  uptimeSec: z.number(),
  /** False from pairing until the first complete replay. */
  hasReplayedLog: z.boolean(),
  command: storedCommandSchema.nullable(),
  stops: z.array(storedStopSchema),
  /** Set when the latest command is known never to have run. */
  failure: z
    .object({
      id: z.string(),
      reason: z.enum(['rejected', 'not_received']),
      sentAtMs: z.number(),
    })
    .nullable(),
});

const localStateSchema = z.object({
  session: sessionSchema.nullable(),
  /** The last patches that this phone removed, each with how far the phone's clock led it. */
  removedPatches: z.array(z.object({ deviceId: z.string(), phoneClockLeadMs: z.number() })),
  /** The recent injections. `startedAt` plus `offsetMs` is on the paired or next patch's clock. */
  injectionTimes: z
    .array(z.object({ id: z.string(), startedAt: z.string(), offsetMs: z.number() }))
    .default([]),
  isUsingInjections: z.boolean(),
});

export type StoredCommand = z.infer<typeof storedCommandSchema>;
export type StoredStop = z.infer<typeof storedStopSchema>;
/** This phone's control of one patch, from pairing to removal. */
export type Session = z.infer<typeof sessionSchema>;
/** It is never synced, so nothing from the server can become a command. */
export type LocalState = z.infer<typeof localStateSchema>;

export async function readLocalState(reader: RecordReader): Promise<LocalState> {
  const stored = await reader.getLocalState(LOCAL_STATE_KEY);
  if (stored === null)
    return { session: null, removedPatches: [], injectionTimes: [], isUsingInjections: false };
  return localStateSchema.parse(stored);
}

export async function updateLocalState(
  transaction: RecordTransaction,
  changes: Partial<LocalState>,
): Promise<void> {
  const localState = await readLocalState(transaction);
  await transaction.setLocalState(LOCAL_STATE_KEY, { ...localState, ...changes });
}
