import type { Simulator } from '../startSimulator';

export interface TabProps {
  simulator: Simulator;
  /** Runs a control and shows its error in the panel. */
  runAction: (action: () => unknown) => void;
}
