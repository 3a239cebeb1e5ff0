import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '../../lib/api/types';
import {
  getActivatedAtMs,
  getExpiresAtMs,
  hasPatchStopped,
  selectBasalStatus,
} from '../../lib/patch/selectors';
import { spacing } from '../../lib/theme/metrics';
import { formatDate, formatRecentTime, formatTime } from '../../lib/units/dateFormat';
import { formatAge, MINUTE_MS } from '../../lib/units/time';
import { PatchIllustration } from '../devices/DeviceIllustrations';
import { DevicesLockedBanner } from '../devices/DevicesLockedBanner';
import { useNowMs } from '../hooks/useNowMs';
import { usePermissions } from '../hooks/useServices';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { LabelledValue } from '../ui/Figures';
import { Screen } from '../ui/Screen';
import { showSnackbar } from '../ui/Snackbar';
import { CheckStatusButton } from './CheckStatusButton';
import { InjectionOptions } from './InjectionOptions';
import { NoPatchCard } from './NoPatchCard';
import { describeConnectionLoss, describePatchEnd } from './patchBanners';
import { PatchGauges } from './PatchGauges';
import { describePatchStatus, getLastStatusAt } from './patchText';
import { PatchTimeBanner, usePatchTimeOffsetMin } from './PatchTimeBanner';
import { RemovePatchDialog } from './RemovePatchDialog';
import { UnconfirmedCommandBanner } from './UnconfirmedCommandBanner';
import { usePatchState } from './usePatchState';

const REMOVAL_DIALOGS = {
  replace: { title: 'Replace this patch?', onRemoved: () => router.replace('/patch/pair') },
  remove: { title: 'Remove this patch?', onRemoved: () => showSnackbar('Patch removed') },
};

export function PatchScreen() {
  const { patch, basalEvents } = usePatchState();
  const { areDevicesLocked } = usePermissions();
  if (patch) return <PairedPatch key={patch.id} patch={patch} />;
  return (
    <Screen title="Patch">
      {areDevicesLocked && <DevicesLockedBanner />}
      <NoPatchCard />
      {basalEvents.length > 0 && <InjectionOptions />}
    </Screen>
  );
}

function PairedPatch({ patch }: { patch: Device }) {
  const state = usePatchState();
  const nowMs = useNowMs();
  const { areDevicesLocked } = usePermissions();
  const timeOffsetMin = usePatchTimeOffsetMin();
  const [dialog, setDialog] = useState<keyof typeof REMOVAL_DIALOGS | null>(null);
  const status = describePatchStatus(patch, state, nowMs);
  const banner = describePatchEnd(patch) ?? describeConnectionLoss(state, nowMs);
  const { program } = selectBasalStatus(state, nowMs);
  const expiresAtMs = getExpiresAtMs(patch) + state.phoneClockLeadMs;

  const footer = (
    <>
      {patch.state === 'pairing' ? (
        <Button label="Finish pairing" onPress={() => router.navigate('/patch/pair')} />
      ) : (
        <Button
          label="Replace patch"
          icon="swap-horizontal"
          variant={hasPatchStopped(patch) ? 'primary' : 'secondary'}
          onPress={() => setDialog('replace')}
        />
      )}
      <Button label="Remove this patch" variant="dangerLink" onPress={() => setDialog('remove')} />
    </>
  );

  return (
    <Screen title="Patch" footer={footer}>
      {areDevicesLocked && <DevicesLockedBanner />}
      {banner && <Banner {...banner} />}
      <UnconfirmedCommandBanner />
      {timeOffsetMin !== 0 && <PatchTimeBanner offsetMin={timeOffsetMin} />}
      <Card>
        <View style={styles.summary}>
          <PatchIllustration tone={status.tone === 'inRange' ? 'brand' : status.tone} />
          <Badge {...status} />
        </View>
        <Divider />
        <PatchGauges patch={patch} />
      </Card>
      {hasPatchStopped(patch) && <InjectionOptions />}
      <Card>
        <LabelledValue label="Last heard" value={formatAge(getLastStatusAt(patch), nowMs)} />
        <LabelledValue
          label="Started"
          value={formatRecentTime(getActivatedAtMs(patch) + state.phoneClockLeadMs, nowMs)}
        />
        <LabelledValue
          label="Expires"
          value={`${formatDate(expiresAtMs, 'date')}, ${formatTime(expiresAtMs)}`}
        />
        {program?.name ? <LabelledValue label="Basal program" value={program.name} /> : null}
        {program && (
          <LabelledValue label="Patch time" value={formatTime(nowMs - timeOffsetMin * MINUTE_MS)} />
        )}
        <LabelledValue label="Serial number" value={patch.serial} />
        {state.connection === 'connecting' && <CheckStatusButton variant="accent" isCompact />}
      </Card>
      {dialog && (
        <RemovePatchDialog {...REMOVAL_DIALOGS[dialog]} onDismiss={() => setDialog(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
