import type { StoreApi } from 'zustand/vanilla';

import type { Device } from '../api/types';
import type { ScannedDevice } from '../platform/types';

/** `waiting` is the normal state: a meter connects only briefly after a test. */
export type MeterConnectionStatus = 'waiting' | 'connected' | 'unavailable';

export interface MeterState {
  /** The meter that is paired with this phone. `lastSeenAt` is its last download. */
  meter: Device | null;
  /** The name that the meter advertised when it was paired. */
  meterName: string | null;
  /** `unavailable` while Bluetooth is off or not permitted, or no meter is paired. */
  connectionStatus: MeterConnectionStatus;
  /** How far the meter's clock ran behind the phone's at the last download; null without a clock. */
  clockSkewMs: number | null;
  /** The last download ended on an error. The next connection repeats it. */
  hasDownloadFailed: boolean;
}

export type MeterPairingFailure = 'cancelled' | 'timeout' | 'connection_failed' | 'unsupported';

export type MeterPairingResult =
  { isPaired: true; readingCount: number } | { isPaired: false; failure: MeterPairingFailure };

export interface MeterService {
  state: StoreApi<MeterState>;
  /** Bonds with a scanned meter and downloads its memory. It replaces the paired meter. */
  pairMeter(device: ScannedDevice, signal: AbortSignal): Promise<MeterPairingResult>;
  /** Stops connecting to the paired meter. Its readings stay. */
  forgetMeter(): Promise<void>;
  stop(): Promise<void>;
}
