import type { ComponentProps } from 'react';

import { StepIndicator } from '../devices/StepIndicator';
import { Screen } from '../ui/Screen';

interface PairingStepProps extends Pick<ComponentProps<typeof Screen>, 'footer' | 'children'> {
  stepNumber: number;
  title: string;
  message: string;
}

const STEP_COUNT = 4;

export function PairingStep({ footer, children, ...step }: PairingStepProps) {
  return (
    <Screen title="Pair patch" navigation="close" footer={footer}>
      <StepIndicator stepCount={STEP_COUNT} {...step} />
      {children}
    </Screen>
  );
}
