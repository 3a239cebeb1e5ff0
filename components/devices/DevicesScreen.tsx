import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../lib/theme/metrics';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { usePermissions, useWearer } from '../hooks/useServices';
import { PatchGauges } from '../patch/PatchGauges';
import { describePatchStatus, getLastStatusAt } from '../patch/patchText';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { MeterIllustration, PatchIllustration } from './DeviceIllustrations';
import { DevicesLockedBanner } from './DevicesLockedBanner';

interface DeviceCardProps {
  kind: keyof typeof DEVICE_KINDS;
  /** Null when none is paired. */
  status: string | null;
  children?: ReactNode;
}

const DEVICE_KINDS = {
  patch: {
    title: 'Patch',
    purpose: 'Gives your bolus and basal insulin',
    Illustration: PatchIllustration,
  },
  meter: {
    title: 'Meter',
    purpose: 'Sends each reading as you take it',
    Illustration: MeterIllustration,
  },
};

export function DevicesScreen() {
  const nowMs = useNowMs();
  const { areDevicesLocked } = usePermissions();
  const patchState = usePatchState();
  const { patch } = patchState;
  const meter = useStore(useWearer().meter.state, (state) => state.meter);
  const patchStatus =
    patch &&
    `${describePatchStatus(patch, patchState, nowMs).label} · ${formatAge(getLastStatusAt(patch), nowMs)}`;
  const meterStatus =
    meter && `Paired · last heard ${formatAge(meter.lastSeenAt ?? meter.pairedAt, nowMs)}`;

  return (
    <Screen title="Devices">
      {areDevicesLocked && <DevicesLockedBanner />}
      <DeviceCard kind="patch" status={patchStatus}>
        {patch && <PatchGauges patch={patch} />}
      </DeviceCard>
      <DeviceCard kind="meter" status={meterStatus} />
    </Screen>
  );
}

function DeviceCard({ kind, status, children }: DeviceCardProps) {
  const { areDevicesLocked } = usePermissions();
  const { title, purpose, Illustration } = DEVICE_KINDS[kind];
  const href: Href = status ? `/${kind}` : `/${kind}/pair`;
  const isLocked = areDevicesLocked && !status;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Illustration width={96} />
        <View style={styles.texts}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {status ?? purpose}
          </Text>
        </View>
      </View>
      {children}
      <Button
        label={status ? `${title} details` : `Pair ${kind}`}
        variant={status ? 'secondary' : 'primary'}
        icon={isLocked ? 'lock-closed' : undefined}
        isCompact
        isDisabled={isLocked}
        onPress={() => router.navigate(href)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
