import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Device } from '../../lib/api/types';
import type { ScannedDevice } from '../../lib/platform/types';
import { spacing } from '../../lib/theme/metrics';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { ErrorState, MessageCard } from '../ui/States';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { MeterIllustration, PatchIllustration } from './DeviceIllustrations';
import { DevicesLockedBanner } from './DevicesLockedBanner';
import { describeSignal, DEVICE_ICONS, getScannedDeviceName } from './deviceText';
import { useBluetoothState } from './useBluetoothState';
import { useDeviceScan } from './useDeviceScan';

interface DeviceScanListProps {
  kind: Device['kind'];
  serviceUuid: string;
  /** What to check when nothing is found. */
  notFoundMessage: string;
  onSelect: (device: ScannedDevice) => void;
}

const ILLUSTRATIONS = { patch: PatchIllustration, meter: MeterIllustration };

/** Scans while it is mounted, and explains whatever prevents a scan. */
export function DeviceScanList(props: DeviceScanListProps) {
  switch (useBluetoothState()) {
    case 'on':
      return <ScanResults {...props} />;
    case 'unauthorized':
      return <DevicesLockedBanner />;
    case 'unknown':
      return <ScanProgress label="Starting Bluetooth…" />;
    case 'off':
      return (
        <MessageCard
          icon="bluetooth"
          tone="warning"
          title="Bluetooth is off"
          message="Turn it on in your phone’s settings. The search then starts by itself."
        />
      );
    case 'unsupported':
      return (
        <MessageCard
          icon="bluetooth"
          tone="warning"
          title={`This phone can’t reach a ${props.kind}`}
          message="It needs Bluetooth Low Energy. Sign in on another phone to pair."
        />
      );
  }
}

function ScanResults({ kind, serviceUuid, notFoundMessage, onSelect }: DeviceScanListProps) {
  const { devices, status, restartScan } = useDeviceScan(serviceUuid);
  const Illustration = ILLUSTRATIONS[kind];

  if (devices.length > 0) {
    return (
      <>
        <RowGroup>
          {devices.map((device) => (
            <Row
              key={device.hwAddress}
              icon={DEVICE_ICONS[kind]}
              title={getScannedDeviceName(device, kind)}
              detail={describeSignal(device)}
              onPress={() => onSelect(device)}
            />
          ))}
        </RowGroup>
        {status === 'scanning' ? (
          <ScanProgress label="Looking for others…" />
        ) : (
          <Button label="Search again" icon="refresh" variant="link" onPress={restartScan} />
        )}
      </>
    );
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title="The search didn’t work"
        message="Check that Bluetooth and location are on."
        onRetry={restartScan}
      />
    );
  }
  if (status === 'finished') {
    return (
      <MessageCard
        illustration={<Illustration tone="warning" />}
        title={`No ${kind} found`}
        message={notFoundMessage}
      >
        <Button label="Search again" onPress={restartScan} />
      </MessageCard>
    );
  }
  return (
    <MessageCard illustration={<Illustration />} title={`Looking for your ${kind}`}>
      <ScanProgress label="This takes a few seconds." />
    </MessageCard>
  );
}

function ScanProgress({ label }: { label: string }) {
  return (
    <View role="status" style={styles.progress}>
      <ActivityIndicator color={useColors().brand} aria-hidden />
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
