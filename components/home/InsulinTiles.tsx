import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getCountedUnits } from '../../lib/dosing/insulinOnBoard';
import { selectBasalStatus, selectInsulinOnBoard } from '../../lib/patch/selectors';
import type { PatchState } from '../../lib/patch/types';
import type { ColorName } from '../../lib/theme/colors';
import { radius, spacing } from '../../lib/theme/metrics';
import { formatRecentTime } from '../../lib/units/dateFormat';
import { formatDose, formatRateValue } from '../../lib/units/insulin';
import { formatNumber } from '../../lib/units/numbers';
import { isStale } from '../../lib/units/time';
import { formatTempCountdown } from '../basal/basalText';
import { useNowMs } from '../hooks/useNowMs';
import { getLastStatusAt } from '../patch/patchText';
import { usePatchState } from '../patch/usePatchState';
import { useCardSurface } from '../ui/Card';
import { Quantity } from '../ui/Figures';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useTextScale';

interface TileContent {
  value: string;
  note: string;
  color?: ColorName;
}

interface TileProps extends TileContent {
  label: string;
  unit: string;
  spokenUnit: string;
  href: Href;
}

export function InsulinTiles() {
  const state = usePatchState();
  const nowMs = useNowMs();
  return (
    <View style={[styles.tiles, useIsLargeText() && styles.stacked]}>
      <Tile
        label="Insulin on board"
        unit="U"
        spokenUnit="units"
        href="/history"
        {...describeInsulinOnBoard(state, nowMs)}
      />
      <Tile
        label="Basal now"
        unit="U/h"
        spokenUnit="units an hour"
        href="/basal"
        {...describeBasalNow(state, nowMs)}
      />
    </View>
  );
}

function describeInsulinOnBoard(state: PatchState, nowMs: number): TileContent {
  const { patch, recentBoluses } = state;
  const value = formatNumber(selectInsulinOnBoard(state, nowMs));
  const lastBolus = recentBoluses.filter((bolus) => getCountedUnits(bolus) > 0).at(-1);
  if (!lastBolus) return { value, note: 'No recent bolus' };
  // The figure does not decay past the patch's last status.
  if (patch && isStale(getLastStatusAt(patch), nowMs)) {
    const statusTime = formatRecentTime(getLastStatusAt(patch), nowMs);
    return { value, note: `As of ${statusTime}`, color: 'secondary' };
  }
  const lastDose = formatDose(getCountedUnits(lastBolus));
  return { value, note: `Last ${lastDose}, ${formatRecentTime(lastBolus.startedAt, nowMs)}` };
}

function describeBasalNow(state: PatchState, nowMs: number): TileContent {
  const { rateUh, program, temp, stop } = selectBasalStatus(state, nowMs);
  const { patch, pendingCommand, pendingStops } = state;
  const value = formatRateValue(rateUh);
  if (!patch) return { value: '–', note: 'No patch', color: 'secondary' };
  if (pendingCommand?.status === 'unconfirmed' && pendingCommand.type !== 'bolus') {
    return { value: '?', note: 'Not confirmed', color: 'warning' };
  }
  if (!program) return { value: '–', note: 'Not started', color: 'secondary' };
  if (stop)
    return { value, note: stop.reason === 'user' ? 'Suspended' : 'Stopped', color: 'danger' };
  if (pendingStops.suspend) return { value, note: 'Suspending…' };
  if (isStale(getLastStatusAt(patch), nowMs)) {
    return { value, note: 'As last programmed', color: 'secondary' };
  }
  if (!temp) return { value, note: program.name ?? 'Basal program' };
  const note = `${temp.percent}% · ${formatTempCountdown(temp, state, nowMs)}`;
  return { value, note, color: 'insulin' };
}

function Tile({ label, value, unit, spokenUnit, note, color, href }: TileProps) {
  const isNumber = /\d/.test(value);
  return (
    <Touchable
      aria-label={`${label}: ${isNumber ? `${value} ${spokenUnit}, ` : ''}${note}`}
      onPress={() => router.navigate(href)}
      style={[styles.tile, !useIsLargeText() && styles.half, useCardSurface()]}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Quantity variant="heading" value={value} unit={isNumber ? unit : undefined} color={color} />
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  stacked: { flexDirection: 'column' },
  tile: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  half: { flex: 1 },
});
