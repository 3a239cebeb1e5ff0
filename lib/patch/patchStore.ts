import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordTable } from '../api/types';
import { ACK_TIMEOUT_MS } from '../dosing/limits';
import type { PlatformAdapters } from '../platform/types';
import type { RecordStore, RecordTransaction } from '../records/types';
import { saveUnconfirmed } from './commandOutcomes';
import { saveInjectionTimes } from './injectionTimes';
import { getDeadlineTimeMs, planAlarms, saveDueAlarms, type PlannedAlarm } from './patchAlarms';
import { deriveStoredState, readPatchModel, type PatchModel } from './patchModel';
import type { PatchState } from './types';

/** The tables of the model that screens and sync write too. */
const SHARED_TABLES: RecordTable[] = ['settings', 'boluses', 'basal_programs'];

export type PatchTask<Result> = (
  transaction: RecordTransaction,
  model: PatchModel,
  nowMs: number,
) => Promise<Result>;

export interface PatchStore {
  state: StoreApi<PatchState>;
  /** Returns the model as of the last commit. */
  getModel(): PatchModel;
  /** Runs `task` and the alarm rules in one transaction, in call order, then updates `state`. */
  update<Result>(task: PatchTask<Result>): Promise<Result>;
  /** Reads the model again and applies the alarm rules. */
  refresh(): void;
  /** Logs the failure of work that no caller awaits. */
  runInBackground(description: string, work: Promise<unknown>): void;
  /** Resolves to true as soon as `predicate` holds, or to false after `timeoutMs`. */
  waitUntil(predicate: (state: PatchState) => boolean, timeoutMs: number): Promise<boolean>;
  stop(): void;
}

/** Returns the model. The ack timer alone can run late, or fail to store its result. */
async function applyAckDeadline(transaction: RecordTransaction, nowMs: number) {
  const model = await readPatchModel(transaction, nowMs);
  const session = model.paired?.session;
  if (session?.command?.status !== 'sent') return model;
  if (nowMs - session.command.sentAtMs < ACK_TIMEOUT_MS) return model;
  await saveUnconfirmed(transaction, session);
  return readPatchModel(transaction, nowMs);
}

export async function openPatchStore(
  { clock, logger }: Pick<PlatformAdapters, 'clock' | 'logger'>,
  records: RecordStore,
): Promise<PatchStore> {
  // A command that an earlier process stored may or may not have been sent.
  let model = await records.transact(async (transaction) => {
    const { paired } = await readPatchModel(transaction, clock.getTimeMs());
    if (paired) await saveUnconfirmed(transaction, paired.session);
    return readPatchModel(transaction, clock.getTimeMs());
  });
  let isStopped = false;
  let cancelAlarmTimer = () => {};
  const state = createStore<PatchState>(() => ({
    ...deriveStoredState(model),
    bluetoothState: 'unknown',
    connection: 'connecting',
    isLogRead: false,
    bolusProgressU: 0,
  }));

  function publishModel(nextModel: PatchModel, dueAlarms: PlannedAlarm[]): void {
    model = nextModel;
    const { patch, ...storedState } = deriveStoredState(model);
    const previous = state.getState();
    const isSameBolus = storedState.activeBolus?.id === previous.activeBolus?.id;
    // Out of range, expiry is shown by time. Only the patch's own report is stored.
    const isExpired = dueAlarms.some(({ type }) => type === 'patch_expired');
    state.setState({
      ...storedState,
      patch: patch && isExpired ? { ...patch, state: 'expired' } : patch,
      bolusProgressU: isSameBolus ? previous.bolusProgressU : 0,
    });
  }

  async function applyAlarmRules(transaction: RecordTransaction, nowMs: number) {
    const nextModel = await saveInjectionTimes(
      transaction,
      await readPatchModel(transaction, nowMs),
    );
    const timeMs = getDeadlineTimeMs(nextModel, state.getState().connection, nowMs);
    const alarms = planAlarms(nextModel, timeMs);
    const dueAlarms = alarms.filter(({ dueAtMs }) => dueAtMs <= timeMs);
    await saveDueAlarms(transaction, nextModel, dueAlarms, nowMs);
    const delaysMs = alarms.map(({ dueAtMs }) => dueAtMs - timeMs).filter((delayMs) => delayMs > 0);
    return { nextModel, dueAlarms, nextDelayMs: Math.min(...delaysMs) };
  }

  async function update<Result>(task: PatchTask<Result>): Promise<Result> {
    if (isStopped) throw new Error('the patch service has stopped');
    const { result, nextModel, dueAlarms, nextDelayMs } = await records.transact(
      async (transaction) => {
        const nowMs = clock.getTimeMs();
        const result = await task(transaction, await applyAckDeadline(transaction, nowMs), nowMs);
        return { result, ...(await applyAlarmRules(transaction, nowMs)) };
      },
    );
    cancelAlarmTimer();
    if (!isStopped && nextDelayMs < Infinity)
      cancelAlarmTimer = clock.startTimer(refresh, nextDelayMs);
    publishModel(nextModel, dueAlarms);
    return result;
  }

  function runInBackground(description: string, work: Promise<unknown>): void {
    work.catch((error) => isStopped || logger.logError(`${description} failed`, error));
  }

  function refresh(): void {
    runInBackground(
      'refreshing the patch state',
      update(async () => undefined),
    );
  }

  function waitUntil(predicate: (state: PatchState) => boolean, timeoutMs: number) {
    if (predicate(state.getState())) return Promise.resolve(true);
    return new Promise<boolean>((resolve) => {
      const finish = (isSatisfied: boolean) => {
        cancelTimer();
        unsubscribeFromState();
        resolve(isSatisfied);
      };
      const cancelTimer = clock.startTimer(() => finish(false), timeoutMs);
      const unsubscribeFromState = state.subscribe((next) => predicate(next) && finish(true));
    });
  }

  const unsubscribeFromRecords = records.subscribe(({ changedTables }) => {
    if (SHARED_TABLES.some((table) => changedTables.has(table))) refresh();
  });

  return {
    state,
    getModel: () => model,
    update,
    refresh,
    runInBackground,
    waitUntil,
    stop() {
      isStopped = true;
      cancelAlarmTimer();
      unsubscribeFromRecords();
    },
  };
}
