import { StyleSheet, View } from 'react-native';

import {
  describeLastBolus,
  getInsulinStatus,
  PATCH_STATE_LABELS,
} from '../../lib/sharing/insulinStatus';
import type { WearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { spacing } from '../../lib/theme/metrics';
import { formatRecentTime } from '../../lib/units/dateFormat';
import { formatRateValue, formatReservoir } from '../../lib/units/insulin';
import { formatNumber } from '../../lib/units/numbers';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { LabelledValue, Metric, MetricRow } from '../ui/Figures';
import { Text } from '../ui/Text';

interface PatchStatusCardProps {
  wearer: WearerSnapshot;
  isServerReachable: boolean;
}

export function PatchStatusCard({ wearer, isServerReachable }: PatchStatusCardProps) {
  const nowMs = useNowMs();
  const { patch, lastSyncAt } = wearer;
  const { staleAsOfMs, onBoardU, rateUh, temp } = getInsulinStatus(wearer, nowMs);
  const lastBolus = describeLastBolus(wearer, nowMs);
  const isStale = staleAsOfMs !== null;
  const isStopped = patch !== null && patch.state !== 'active';
  const color = isStale ? 'secondary' : 'text';
  const title = patch ? `Patch ${PATCH_STATE_LABELS[patch.state].toLowerCase()}` : 'No patch';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="bold" color={isStopped ? 'danger' : color}>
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
      </View>
      <MetricRow>
        <Metric label="On board" value={formatNumber(onBoardU)} unit="U" color={color} />
        {patch && <Metric label="Basal" value={formatRateValue(rateUh)} unit="U/h" color={color} />}
        {patch && patch.reservoirU !== null && (
          <Metric
            label="Reservoir"
            value={formatReservoir(patch.reservoirU).replace(' U', '')}
            unit="U"
            color={color}
          />
        )}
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
        {patch && patch.batteryPct !== null && (
          <LabelledValue label="Battery" value={`${patch.batteryPct}%`} color={color} />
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
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  details: { gap: 2 },
});
