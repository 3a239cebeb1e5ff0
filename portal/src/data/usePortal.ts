import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS, SECOND_MS } from '../../../lib/units/time';
import type { PortalServices } from './portalServices';

const DISCONNECTED_POLL_INTERVAL_MS = 15 * SECOND_MS;

export const PortalContext = createContext<PortalServices | null>(null);

export function usePortal(): PortalServices {
  const services = use(PortalContext);
  if (!services) throw new Error('usePortal was called outside PortalContext');
  return services;
}

/** Events refresh the data. Polling covers a lost connection, and moves a period's end along. */
export function usePollIntervalMs(): number {
  const isConnected = useStore(usePortal().realtime.state, (state) => state.isConnected);
  return isConnected ? MINUTE_MS : DISCONNECTED_POLL_INTERVAL_MS;
}
