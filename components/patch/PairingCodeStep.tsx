import { useState } from 'react';

import type { ScannedDevice } from '../../lib/platform/types';
import { describeSignal, DEVICE_ICONS, getScannedDeviceName } from '../devices/deviceText';
import { useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { PAIRING_CODE_LENGTH, PairingCodeField } from './PairingCodeField';
import { PairingStep } from './PairingStep';
import { usePatchCommand } from './usePatchCommand';

interface PairingCodeStepProps {
  device: ScannedDevice;
  onPaired: (isTakeOver: boolean) => void;
  onChangeDevice: () => void;
}

export function PairingCodeStep({ device, onPaired, onChangeDevice }: PairingCodeStepProps) {
  const { patch } = useWearer();
  const [code, setCode] = useState('');
  const pairing = usePatchCommand(
    () => patch.pair(device.hwAddress, code),
    (result) => result.outcome === 'paired' && onPaired(result.isTakeOver),
  );
  const isComplete = code.length === PAIRING_CODE_LENGTH;

  function changeCode(nextCode: string) {
    pairing.reset();
    setCode(nextCode);
  }

  const footer = (
    <>
      {!isComplete && <FieldMessage hint="Enter all 6 digits to continue." isCentered />}
      <Button
        label={pairing.isPending ? 'Connecting…' : 'Continue'}
        isDisabled={!isComplete}
        isBusy={pairing.isPending}
        onPress={pairing.send}
      />
    </>
  );

  return (
    <PairingStep
      stepNumber={2}
      title="Enter the code on your patch"
      message="It makes sure you’re connecting to your own patch, not one nearby."
      footer={footer}
    >
      <PairingCodeField
        code={code}
        onChange={changeCode}
        hasError={pairing.result?.outcome === 'failed' && pairing.result.reason === 'wrongCode'}
        isDisabled={pairing.isPending}
      />
      <FieldMessage error={pairing.error} />
      <RowGroup>
        <Row
          icon={DEVICE_ICONS.patch}
          title={getScannedDeviceName(device, 'patch')}
          detail={describeSignal(device)}
          trailing={
            <Button
              label="Change"
              accessibilityLabel="Choose another patch"
              variant="secondary"
              isCompact
              isDisabled={pairing.isPending}
              onPress={onChangeDevice}
            />
          }
        />
      </RowGroup>
    </PairingStep>
  );
}
