import type { StoreApi } from 'zustand/vanilla';

import type { BasalProgram, BasalSegment, Bolus } from '../api/types';
import type { Block, CommandContext } from '../dosing/commandChecks';
import type { TempBasalRequest } from '../dosing/tempBasal';
import type { BluetoothState } from '../platform/types';

/** Read it through selectors.ts and the checks of lib/dosing/commandChecks.ts. */
export interface PatchState extends CommandContext {
  bluetoothState: BluetoothState;
  /** The units of `activeBolus` that the patch last reported. For the progress bar only. */
  bolusProgressU: number;
  /** The boluses and injections for `selectInsulinOnBoard`, oldest first. */
  recentBoluses: Bolus[];
  programs: BasalProgram[];
  /** The patch's time at its last status, or null without a patch. */
  patchTimeMs: number | null;
  /** How far the phone's clock was ahead of the patch's at that status. */
  phoneClockLeadMs: number;
  /** The wearer chose "I'm using injections". It ends when delivery restarts. */
  isUsingInjections: boolean;
}

/** Create it when the confirmation opens. It starts at most one delivery. */
export interface Confirmation {
  /** Also the id of the Bolus or TempBasal record. */
  id: string;
  openedAtMs: number;
  expiresAtMs: number;
}

export interface BolusRequest {
  confirmation: Confirmation;
  units: number;
  carbsG: number | null;
  glucoseMgdl: number | null;
  /** False when the glucose was prefilled from a stored reading. */
  isGlucoseTyped: boolean;
  /** The bolus that delivered nothing. Its carbs and glucose are not logged again. */
  retryOfId?: string;
}

export interface ProgramDraft {
  /** Missing for a new program or a copy. */
  id?: string;
  name: string;
  segments: BasalSegment[];
}

/** Nothing changed on the patch. `message` is the user's text. */
export type Rejection = { outcome: 'rejected' } & Block;

/** After `unconfirmed`, `PatchState.pendingCommand` stays set until the log gives the outcome. */
export type CommandResult = { outcome: 'accepted' | 'unconfirmed' } | Rejection;

export type BolusResult = { outcome: 'stored'; bolusId: string } | Rejection;

export type PairFailureReason =
  | 'bluetoothOff'
  | 'unauthorized'
  | 'unreachable'
  | 'invalidCode'
  | 'wrongCode'
  | 'locked'
  | 'patchEnded'
  | 'alreadyPaired';

/** After a take-over the patch is already running, so the apply and basal steps are skipped. */
export type PairResult =
  | { outcome: 'paired'; isTakeOver: boolean }
  | { outcome: 'failed'; reason: PairFailureReason; message: string };

/** A promise rejects only when the phone's storage fails. */
export interface PatchService {
  state: StoreApi<PatchState>;

  /** Connects, confirms the code and reads the log. `activateProgram` then starts basal. */
  pair(hwAddress: string, pairingCode: string): Promise<PairResult>;
  /** Ends a reachable patch. Once the patch has logged that, `PatchState.patch` is null. */
  deactivate(): Promise<CommandResult>;
  /** Forgets the patch without reaching it. Call it after "I have taken it off my body". */
  removeUnreachable(): Promise<void>;
  /** "Check again": reconnects if necessary and reads the log. Resolves to whether it was read. */
  checkStatus(): Promise<boolean>;

  createConfirmation(): Confirmation;
  /**
   * Checks the limits against a fresh status, stores the bolus with its carbs and glucose, and
   * sends it. It resolves before the ack; the Bolus record shows what follows.
   */
  deliverBolus(request: BolusRequest): Promise<BolusResult>;
  /** Replaces a running temporary basal. */
  startTempBasal(request: TempBasalRequest, confirmation: Confirmation): Promise<CommandResult>;
  resume(): Promise<CommandResult>;

  /** The three stops resolve when they are stored; see `PatchState.pendingStops`. */
  cancelBolus(): Promise<void>;
  stopTempBasal(): Promise<void>;
  suspend(): Promise<void>;

  /** Creates or edits. New rates of the active program are saved when the patch logs them. */
  saveProgram(draft: ProgramDraft): Promise<CommandResult & { programId: string }>;
  activateProgram(programId: string): Promise<CommandResult>;
  deleteProgram(programId: string): Promise<CommandResult>;
  /** Sends the active program again, with the phone's time of day. */
  updatePatchTime(): Promise<CommandResult>;

  /** "I'm using injections": ends the no-delivery alarms and reminders of this interruption. */
  confirmUsingInjections(): Promise<void>;

  /** Disconnects. The scheduled OS reminders stay, since the patch keeps running. */
  stop(): Promise<void>;
}
