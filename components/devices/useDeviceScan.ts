import { useEffect, useState } from 'react';

import type { ScannedDevice } from '../../lib/platform/types';
import { SECOND_MS } from '../../lib/units/time';
import { useServices } from '../hooks/useServices';

type ScanStatus = 'scanning' | 'finished' | 'failed';

export const SCAN_TIMEOUT_MS = 20 * SECOND_MS;

/** Scans from mount until the timeout. Devices keep their order, so no row moves under a thumb. */
export function useDeviceScan(serviceUuid: string) {
  const { bluetooth, clock, logger } = useServices().adapters;
  const [devices, setDevices] = useState<ReadonlyMap<string, ScannedDevice>>(new Map());
  const [status, setStatus] = useState<ScanStatus>('scanning');

  useEffect(() => {
    if (status !== 'scanning') return;
    const stopScan = bluetooth.scan(
      serviceUuid,
      (device) => setDevices((current) => new Map(current).set(device.hwAddress, device)),
      (error) => {
        logger.logError(`Scan for serviceUuid ${serviceUuid} failed`, error);
        setStatus('failed');
      },
    );
    const stopTimer = clock.startTimer(() => setStatus('finished'), SCAN_TIMEOUT_MS);
    return () => {
      stopScan();
      stopTimer();
    };
  }, [bluetooth, clock, logger, serviceUuid, status]);

  function restartScan() {
    setDevices(new Map());
    setStatus('scanning');
  }

  return { devices: [...devices.values()], status, restartScan };
}
