import { useEffect, useState } from 'react';

import type { BluetoothState } from '../../lib/platform/types';
import { usePermissions, useServices } from '../hooks/useServices';

/** Returns `unauthorized` also while Bluetooth or location is not granted. */
export function useBluetoothState(): BluetoothState {
  const { bluetooth } = useServices().adapters;
  const { areDevicesLocked } = usePermissions();
  const [state, setState] = useState<BluetoothState>('unknown');

  useEffect(() => {
    // On iOS the first use of Bluetooth opens the system's prompt.
    if (!areDevicesLocked) return bluetooth.subscribeToState(setState);
  }, [bluetooth, areDevicesLocked]);

  return areDevicesLocked ? 'unauthorized' : state;
}
