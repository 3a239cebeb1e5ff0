import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Device } from '../../lib/api/types';
import type { MeterState } from '../../lib/meter/types';
import { readSettings } from '../../lib/records/settingsQueries';
import { formatDate } from '../../lib/units/dateFormat';
import { formatReading } from '../../lib/units/glucose';
import { formatAge, formatDuration, MINUTE_MS } from '../../lib/units/time';
import { MeterIllustration } from '../devices/DeviceIllustrations';
import { DevicesLockedBanner } from '../devices/DevicesLockedBanner';
import { useBluetoothState } from '../devices/useBluetoothState';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { MessageCard } from '../ui/States';

type MeterDetailsProps = MeterState & { meter: Device };

const CONNECTION_BADGES = {
  waiting: { label: 'Ready for a test', tone: 'inRange', icon: 'checkmark-circle' },
  connected: { label: 'Connected', tone: 'inRange', icon: 'bluetooth' },
  unavailable: { label: 'Not receiving', tone: 'warning', icon: 'alert-circle' },
} as const;

const MIN_REPORTED_SKEW_MS = 2 * MINUTE_MS;

function describeClock(clockSkewMs: number | null): string {
  if (clockSkewMs === null) return 'Not shared, so a new reading is timed when it arrives';
  if (Math.abs(clockSkewMs) < MIN_REPORTED_SKEW_MS) return 'Matches your phone';
  const duration = formatDuration(Math.round(Math.abs(clockSkewMs) / MINUTE_MS) * MINUTE_MS);
  return `${duration} ${clockSkewMs > 0 ? 'slow' : 'fast'}. Kindose corrects the times.`;
}

function LastReadingRow({ deviceId }: { deviceId: string }) {
  const { records } = useWearer();
  const nowMs = useNowMs();
  const { data, isError } = useQuery({
    queryKey: ['records', 'lastMeterReading', deviceId],
    async queryFn() {
      const filter = { where: { deviceId }, isNewestFirst: true, limit: 1 };
      const [reading] = await records.listRecords('glucose_readings', filter);
      return { reading, unit: (await readSettings(records)).unit };
    },
  });
  let detail = isError ? 'Couldn’t be loaded' : 'Loading…';
  if (data) {
    const { reading, unit } = data;
    detail = reading
      ? `${formatReading(reading, unit)} · ${formatAge(reading.takenAt, nowMs)}`
      : 'None yet';
  }
  return <Row icon="water" title="Last reading" detail={detail} />;
}

export function MeterDetails({
  meter,
  meterName,
  connectionStatus,
  clockSkewMs,
  hasDownloadFailed,
}: MeterDetailsProps) {
  const nowMs = useNowMs();
  const bluetoothState = useBluetoothState();
  const badge = CONNECTION_BADGES[bluetoothState === 'on' ? connectionStatus : 'unavailable'];

  return (
    <>
      {bluetoothState === 'unauthorized' && <DevicesLockedBanner />}
      {bluetoothState === 'off' && (
        <Banner
          tone="warning"
          icon="bluetooth"
          title="Bluetooth is off"
          message="Readings stay on your meter until you turn it on."
        />
      )}
      {hasDownloadFailed && bluetoothState === 'on' && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title="Some readings may be missing"
          message="Switch the meter on next to your phone. If this keeps happening, pair it again."
        />
      )}
      <MessageCard illustration={<MeterIllustration />} title={meterName ?? 'Your meter'}>
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      </MessageCard>
      <RowGroup>
        <LastReadingRow deviceId={meter.id} />
        <Row
          icon="sync"
          title="Last connected"
          detail={formatAge(meter.lastSeenAt ?? meter.pairedAt, nowMs)}
        />
        <Row icon="time" title="Meter clock" detail={describeClock(clockSkewMs)} />
        <Row
          icon="barcode"
          title={`Serial ${meter.serial}`}
          detail={`Paired ${formatDate(meter.pairedAt, 'fullDate')}`}
        />
      </RowGroup>
      <Button
        label="Pair a different meter"
        variant="link"
        onPress={() => router.navigate('/meter/pair')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
