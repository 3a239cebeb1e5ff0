import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PermissionsState } from '../../lib/account/types';
import type { Account } from '../../lib/api/types';
import type { AppServices, AppState, WearerServices } from '../../lib/services/types';

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

const ServicesContext = createContext<AppServices | null>(null);

/** Provides the services and their query client. */
export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices is called outside ServicesProvider');
  return services;
}

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useServices().state, selector);
}

/** Keeps the last value, since a screen renders again after sign-out, before it unmounts. */
function useRequiredState<Key extends 'account' | 'wearer'>(key: Key): NonNullable<AppState[Key]> {
  const value = useAppState((state) => state[key]);
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  const requiredValue = value ?? lastValue;
  if (!requiredValue) throw new Error(`state.${key} is null on a screen that requires it`);
  return requiredValue;
}

/** For signed-in screens. */
export function useAccount(): Account {
  return useRequiredState('account');
}

/** For a wearer's screens. A screen for both roles selects `wearer` with `useAppState`. */
export function useWearer(): WearerServices {
  return useRequiredState('wearer');
}

export function usePermissions(): PermissionsState {
  return useStore(useServices().permissions.state);
}
