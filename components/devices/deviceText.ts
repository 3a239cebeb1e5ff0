import type { Device } from '../../lib/api/types';
import type { ScannedDevice } from '../../lib/platform/types';

const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

export const DEVICE_ICONS = { patch: 'bandage', meter: 'water' } as const;

export function getScannedDeviceName(device: ScannedDevice, kind: Device['kind']): string {
  return device.name ?? `Unnamed ${kind}`;
}

export function describeSignal({ rssiDbm }: ScannedDevice): string {
  if (rssiDbm === null) return 'Nearby';
  if (rssiDbm >= STRONG_SIGNAL_DBM) return 'Strong signal';
  return rssiDbm >= FAIR_SIGNAL_DBM ? 'Fair signal' : 'Weak signal';
}
