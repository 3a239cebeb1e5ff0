import { useEffect, useRef, useState } from 'react';

import type { MeterPairingFailure } from '../../lib/meter/types';
import type { ScannedDevice } from '../../lib/platform/types';
import { useServices, useWearer } from '../hooks/useServices';
import { playHaptic } from '../ui/haptics';

type PairingStep =
  | { status: 'scanning' }
  | { status: 'connecting'; device: ScannedDevice }
  | { status: 'failed'; device: ScannedDevice; failure: Exclude<MeterPairingFailure, 'cancelled'> }
  | { status: 'paired'; device: ScannedDevice; readingCount: number };

/** Leaving the screen cancels a pairing that is under way. */
export function useMeterPairing() {
  const { logger } = useServices().adapters;
  const { meter } = useWearer();
  const [step, setStep] = useState<PairingStep>({ status: 'scanning' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pairDevice(device: ScannedDevice) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setStep({ status: 'connecting', device });
    const result = await meter.pairMeter(device, controllerRef.current.signal);
    if (result.isPaired) {
      playHaptic('success');
      setStep({ status: 'paired', device, readingCount: result.readingCount });
    } else if (result.failure !== 'cancelled') {
      playHaptic('error');
      setStep({ status: 'failed', device, failure: result.failure });
    }
  }

  function startPairing(device: ScannedDevice) {
    pairDevice(device).catch((error) => {
      logger.logError('pairMeter failed', error);
      setStep({ status: 'failed', device, failure: 'connection_failed' });
    });
  }

  function returnToScan() {
    controllerRef.current?.abort();
    setStep({ status: 'scanning' });
  }

  return { step, startPairing, returnToScan };
}
