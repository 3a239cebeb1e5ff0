import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../platform/serialQueue';
import type { Unsubscribe } from '../platform/types';
import { runConnectionLoop, runPairing, type MeterDependencies } from './meterConnection';
import { readPairedMeter, removeMeters } from './meterRecords';
import type { MeterService, MeterState } from './types';

export async function startMeterService(dependencies: MeterDependencies): Promise<MeterService> {
  const { adapters, records } = dependencies;
  const state = createStore<MeterState>(() => ({
    meter: null,
    meterName: null,
    connectionStatus: 'unavailable',
    clockSkewMs: null,
    hasDownloadFailed: false,
  }));
  const enqueue = createSerialQueue();
  let loop: { controller: AbortController; finished: Promise<void> } | null = null;
  let pairingController: AbortController | null = null;
  let unsubscribeFromBluetooth: Unsubscribe | null = null;
  let isBluetoothOn = false;
  let isStopped = false;

  async function loadMeter(): Promise<void> {
    const paired = await readPairedMeter(records);
    state.setState({
      meter: paired?.device ?? null,
      meterName: paired?.name ?? null,
      clockSkewMs: paired?.clockSkewMs ?? null,
    });
    // On iOS the first use of Bluetooth opens the system's prompt, so it waits for a paired meter.
    if (!paired || isStopped) return;
    unsubscribeFromBluetooth ??= adapters.bluetooth.subscribeToState((bluetoothState) => {
      void runDisconnected(async () => {
        isBluetoothOn = bluetoothState === 'on';
      });
    });
  }

  function startLoop(): void {
    const { meter } = state.getState();
    if (!meter || !isBluetoothOn || isStopped) return;
    const controller = new AbortController();
    const finished = runConnectionLoop(
      dependencies,
      meter.hwAddress,
      controller.signal,
      state.setState,
    );
    loop = { controller, finished };
  }

  /** Runs `task` with no connection open or pending, then reconnects if that is possible. */
  function runDisconnected<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      loop?.controller.abort();
      await loop?.finished;
      loop = null;
      state.setState({ connectionStatus: 'unavailable' });
      try {
        return await task();
      } finally {
        startLoop();
      }
    });
  }

  function changePairing<Result>(task: () => Promise<Result>): Promise<Result> {
    return runDisconnected(async () => {
      const result = await task();
      state.setState({ hasDownloadFailed: false });
      await loadMeter();
      return result;
    });
  }

  await loadMeter();
  const unsubscribeFromRecords = records.subscribe(({ changedTables }) => {
    if (!changedTables.has('devices')) return;
    loadMeter().catch((error) => adapters.logger.logError('loading the meter failed', error));
  });

  return {
    state,
    pairMeter(device, signal) {
      const controller = new AbortController();
      pairingController = controller;
      signal.addEventListener('abort', () => controller.abort());
      return changePairing(() => runPairing(dependencies, device, controller.signal));
    },
    forgetMeter: () => changePairing(() => records.transact(removeMeters)),
    stop() {
      isStopped = true;
      unsubscribeFromBluetooth?.();
      unsubscribeFromRecords();
      pairingController?.abort();
      return runDisconnected(async () => undefined);
    },
  };
}
