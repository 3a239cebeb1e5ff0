import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { GLUCOSE_SERVICE_UUID } from '../../lib/meter/characteristics';
import type { MeterPairingFailure } from '../../lib/meter/types';
import { formatCount } from '../../lib/units/numbers';
import { MeterIllustration } from '../devices/DeviceIllustrations';
import { DeviceScanList } from '../devices/DeviceScanList';
import { getScannedDeviceName } from '../devices/deviceText';
import { StepIndicator } from '../devices/StepIndicator';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { MessageCard } from '../ui/States';
import { useColors } from '../ui/useColors';
import { useMeterPairing } from './useMeterPairing';

const STEP_COUNT = 3;
const HEADER = { title: 'Pair meter', navigation: 'close' } as const;

const FAILURE_MESSAGES: Record<Exclude<MeterPairingFailure, 'cancelled'>, string> = {
  timeout:
    'Pairing took more than 30 seconds. Put the meter back in pairing mode, and have its passkey ready.',
  connection_failed:
    'The passkey may have been wrong, or the meter switched off. Put it back in pairing mode and keep it next to your phone.',
  unsupported:
    'It doesn’t share readings in the standard Bluetooth way. You can still type your readings in.',
};

export function MeterPairingScreen() {
  const colors = useColors();
  const { step, startPairing, returnToScan } = useMeterPairing();

  switch (step.status) {
    case 'scanning':
      return (
        <Screen {...HEADER}>
          <StepIndicator
            stepNumber={1}
            stepCount={STEP_COUNT}
            title="Find your meter"
            message="Put it in Bluetooth pairing mode, as its manual shows, and keep it next to your phone."
          />
          <DeviceScanList
            kind="meter"
            serviceUuid={GLUCOSE_SERVICE_UUID}
            notFoundMessage="Most meters leave pairing mode after a minute. Start it again, and close any other app that uses the meter."
            onSelect={startPairing}
          />
        </Screen>
      );
    case 'connecting':
      return (
        <Screen
          {...HEADER}
          footer={<Button label="Cancel" variant="secondary" onPress={returnToScan} />}
        >
          <StepIndicator
            stepNumber={2}
            stepCount={STEP_COUNT}
            title="Connecting to your meter"
            message="If your phone asks for a passkey, enter the one on the meter’s screen or label."
          />
          <MessageCard
            illustration={<MeterIllustration />}
            title={getScannedDeviceName(step.device, 'meter')}
            message="Its stored readings are copied too, which can take a minute."
          >
            <ActivityIndicator color={colors.brand} aria-label="Connecting" />
          </MessageCard>
        </Screen>
      );
    case 'failed': {
      const canRetry = step.failure !== 'unsupported';
      const footer = (
        <>
          {canRetry && <Button label="Try again" onPress={() => startPairing(step.device)} />}
          <Button
            label="Choose another meter"
            variant={canRetry ? 'secondary' : 'primary'}
            onPress={returnToScan}
          />
        </>
      );
      return (
        <Screen {...HEADER} footer={footer}>
          <StepIndicator stepNumber={2} stepCount={STEP_COUNT} title="Not paired yet" />
          <MessageCard
            illustration={<MeterIllustration tone="warning" />}
            title={`Couldn’t pair ${getScannedDeviceName(step.device, 'meter')}`}
            message={FAILURE_MESSAGES[step.failure]}
          />
        </Screen>
      );
    }
    case 'paired':
      return (
        <Screen {...HEADER} footer={<Button label="Done" onPress={() => router.dismissTo('/')} />}>
          <StepIndicator stepNumber={3} stepCount={STEP_COUNT} title="Your meter is paired" />
          <MessageCard
            illustration={<MeterIllustration tone="inRange" />}
            title={getScannedDeviceName(step.device, 'meter')}
            message={
              step.readingCount > 0
                ? `${formatCount(step.readingCount, 'reading')} added to your history.`
                : 'Ready for your next test.'
            }
          />
          <RowGroup>
            <Row icon="flash" title="Test as usual" detail="Keep your phone nearby" />
            <Row
              icon="notifications"
              tone="danger"
              title="Lows and highs alarm"
              detail="Any guardians are alerted too"
            />
          </RowGroup>
        </Screen>
      );
  }
}
