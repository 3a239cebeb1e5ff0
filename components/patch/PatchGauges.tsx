import type { Device } from '../../lib/api/types';
import { LOW_RESERVOIR_U, PATCH_LIFETIME_MS } from '../../lib/dosing/limits';
import { getExpiresAtMs, selectPatchNowMs } from '../../lib/patch/selectors';
import type { ColorName } from '../../lib/theme/colors';
import { formatReservoir } from '../../lib/units/insulin';
import { formatCountdown, HOUR_MS, isStale } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { Metric, MetricRow } from '../ui/Figures';
import { ProgressBar } from '../ui/ProgressBar';
import { getLastStatusAt } from './patchText';
import { usePatchState } from './usePatchState';

interface GaugeProps {
  label: string;
  value: string;
  fraction: number;
  color: ColorName;
  isLow: boolean;
  isOld: boolean;
}

const RESERVOIR_SCALE_U = 200;
const LOW_BATTERY_PCT = 20;
const SHORT_LIFETIME_MS = 4 * HOUR_MS;

export function PatchGauges({ patch }: { patch: Device }) {
  const nowMs = useNowMs();
  const remainingMs = getExpiresAtMs(patch) - selectPatchNowMs(usePatchState(), nowMs);
  const isExpired = remainingMs <= 0 || patch.state === 'expired';
  const isOld = isStale(getLastStatusAt(patch), nowMs);
  const { reservoirU, batteryPct } = patch;

  return (
    <MetricRow>
      <Gauge
        label="Reservoir"
        value={reservoirU === null ? 'Unknown' : formatReservoir(reservoirU)}
        fraction={(reservoirU ?? 0) / RESERVOIR_SCALE_U}
        color="insulin"
        isLow={reservoirU !== null && reservoirU < LOW_RESERVOIR_U}
        isOld={isOld}
      />
      <Gauge
        label="Battery"
        value={batteryPct === null ? 'Unknown' : `${batteryPct}%`}
        fraction={(batteryPct ?? 0) / 100}
        color="brand"
        isLow={batteryPct !== null && batteryPct < LOW_BATTERY_PCT}
        isOld={isOld}
      />
      <Gauge
        label={isExpired ? 'Lifetime' : 'Expires in'}
        value={isExpired ? 'Expired' : formatLifetime(remainingMs)}
        fraction={isExpired ? 0 : remainingMs / PATCH_LIFETIME_MS}
        color="brand"
        isLow={isExpired || remainingMs <= SHORT_LIFETIME_MS}
        isOld={false}
      />
    </MetricRow>
  );
}

/** Drops the minutes from one hour up, so that the text fits a third of a narrow phone. */
function formatLifetime(remainingMs: number): string {
  return formatCountdown(
    remainingMs < HOUR_MS ? remainingMs : remainingMs - (remainingMs % HOUR_MS),
  );
}

function Gauge({ label, value, fraction, color, isLow, isOld }: GaugeProps) {
  const textColor = isLow ? 'warning' : 'text';
  const barColor = isLow ? 'warningMark' : color;
  return (
    <Metric label={label} value={value} variant="body" color={isOld ? 'secondary' : textColor}>
      <ProgressBar fraction={fraction} color={isOld ? 'outline' : barColor} />
    </Metric>
  );
}
