import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Logger, Network } from '../types';

export function createNetwork(logger: Logger): Network {
  return {
    subscribe(listener) {
      // An unknown state counts as online, since a wrong "offline" would hold back an alarm.
      let isOnline = true;
      let isInitialStateOutdated = false;
      const applyState = ({ isConnected = true }: NetworkState) => {
        isInitialStateOutdated = true;
        if (isConnected === isOnline) return;
        isOnline = isConnected;
        listener(isOnline);
      };

      listener(isOnline);
      const subscription = addNetworkStateListener(applyState);
      getNetworkStateAsync()
        .then((state) => isInitialStateOutdated || applyState(state))
        .catch((error: unknown) => logger.logError('getNetworkStateAsync failed', error));
      return () => {
        isInitialStateOutdated = true;
        subscription.remove();
      };
    },
  };
}
