import { StyleSheet, View } from 'react-native';

import type { Device } from '../../lib/api/types';
import { hasPatchStopped, getExpiresAtMs } from '../../lib/patch/selectors';
import { describeLastBolus, getInsulinStatus } from '../../lib/sharing/insulinStatus';
import type { WearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { formatRecentTime } from '../../lib/units/dateFormat';
import { formatRateValue, formatReservoir } from '../../lib/units/insulin';
import { formatNumber } from '../../lib/units/numbers';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { Badge } from '../ui/Badge';
import { Card, CardHeader, Divider } from '../ui/Card';
import { LabelledValue, Metric, MetricPair, MetricRow } from '../ui/Figures';
import { Text } from '../ui/Text';

interface PatchStatusCardProps {
  wearer: WearerSnapshot;
  isServerReachable: boolean;
}

const STATE_TEXTS: Record<Device['state'], string> = {
  pairing: 'has not started',
  active: 'is active',
  suspended: 'is suspended',
  occluded: 'is blocked',
  expired: 'has expired',
  empty: 'is empty',
  removed: 'is removed',
};

/** It names the wearer, since another wearer's danger can be pinned right above it. */
export function PatchStatusCard({ wearer, isServerReachable }: PatchStatusCardProps) {
  const nowMs = useNowMs();
  const { name, patch, lastSyncAt } = wearer;
  const { staleAsOfMs, onBoardU, isOnBoardStale, rateUh, temp } = getInsulinStatus(wearer, nowMs);
  const lastBolus = describeLastBolus(wearer, nowMs);
  const isStale = staleAsOfMs !== null;
  const isStopped = patch !== null && patch.state !== 'active';
  const color = isStale ? 'secondary' : 'text';
  const title = patch ? `${name}’s patch ${STATE_TEXTS[patch.state]}` : `${name} has no patch`;

  return (
    <Card style={styles.card}>
      <CardHeader>
        <Text
          role="heading"
          weight="bold"
          color={isStopped ? 'danger' : color}
          style={styles.title}
        >
          {title}
        </Text>
        {isStale && (
          <Badge
            label={`As of ${formatRecentTime(staleAsOfMs, nowMs)}`}
            tone="exercise"
            icon="time"
          />
        )}
        {!isStale && isServerReachable && lastSyncAt && (
          <Badge label="Live" tone="inRange" icon="radio-outline" />
        )}
      </CardHeader>
      <MetricRow>
        <MetricPair>
          <Metric
            variant="body"
            label="On board"
            value={formatNumber(onBoardU)}
            unit="U"
            color={isOnBoardStale ? 'secondary' : 'text'}
          />
          {patch && (
            <Metric
              variant="body"
              label="Basal"
              value={formatRateValue(rateUh)}
              unit="U/h"
              color={color}
            />
          )}
        </MetricPair>
        <MetricPair>
          {patch && patch.reservoirU !== null && (
            <Metric
              variant="body"
              label="Reservoir"
              value={formatReservoir(patch.reservoirU).replace(' U', '')}
              unit="U"
              color={color}
            />
          )}
          {patch && patch.batteryPct !== null && (
            <Metric
              variant="body"
              label="Battery"
              value={formatNumber(patch.batteryPct)}
              unit="%"
              color={color}
            />
          )}
        </MetricPair>
      </MetricRow>
      <Divider />
      <View style={styles.details}>
        {temp && (
          <LabelledValue
            label="Temp basal"
            value={`${temp.percent}% until ${formatRecentTime(temp.endMs, nowMs)}`}
            color={color}
          />
        )}
        <LabelledValue label="Last bolus" value={lastBolus.text} color={color} />
        {lastBolus.note ? (
          <Text variant="caption" weight="semibold" color="warning" align="right">
            {lastBolus.note}
          </Text>
        ) : null}
        {patch && !hasPatchStopped(patch) && (
          <LabelledValue
            label="Expires"
            value={formatRecentTime(getExpiresAtMs(patch), nowMs)}
            color={color}
          />
        )}
        {patch?.lastSeenAt && (
          <LabelledValue
            label="Patch last heard"
            value={formatAge(patch.lastSeenAt, nowMs)}
            color={color}
          />
        )}
        <LabelledValue
          label="Last updated"
          value={lastSyncAt ? formatAge(lastSyncAt, nowMs) : 'Not yet'}
          color={color}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  title: { flexShrink: 1 },
  details: { gap: 2 },
});
