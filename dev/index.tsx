import '@expo/metro-runtime';

import { useState, type ReactNode } from 'react';

import { useServices } from '../components/hooks/useServices';
import { registerApp } from '../components/shell/registerApp';
import { SimulatorShell } from './simulator/panel/SimulatorShell';
import { createSimulatedPhone } from './simulator/simulatedPhone';
import { startSimulator } from './simulator/startSimulator';

const phone = createSimulatedPhone();

registerApp(phone.adapters, function SimulatorWrapper({ children }: { children: ReactNode }) {
  const services = useServices();
  const [simulator] = useState(() => startSimulator(phone, services));
  return <SimulatorShell simulator={simulator}>{children}</SimulatorShell>;
});
