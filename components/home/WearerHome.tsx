import { router } from 'expo-router';
import { useStore } from 'zustand';

import type { AlarmType } from '../../lib/alarms/types';
import { selectBasalStatus } from '../../lib/patch/selectors';
import { WarningNotices } from '../alarms/WarningNotices';
import { useCanPinFooter } from '../hooks/useCanPinFooter';
import { useNowMs } from '../hooks/useNowMs';
import { usePermissions, useWearer } from '../hooks/useServices';
import { InjectionOptions } from '../patch/InjectionOptions';
import { NoPatchCard } from '../patch/NoPatchCard';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { Screen } from '../ui/Screen';
import { HomeGlucose } from './HomeGlucose';
import { HomeHeader } from './HomeHeader';
import { HomePatchCard } from './HomePatchCard';
import { HomeShortcuts } from './HomeShortcuts';
import { InsulinTiles } from './InsulinTiles';
import { useHomeBanner } from './useHomeBanner';

export function WearerHome() {
  const state = usePatchState();
  const { patch, recentBoluses, basalEvents } = state;
  const nowMs = useNowMs();
  const { stop } = selectBasalStatus(state, nowMs);
  const banner = useHomeBanner(nowMs);
  const hasWarning = useStore(useWearer().alarms.state, ({ warnings }) => warnings.length > 0);
  const areShortcutsPinned = useCanPinFooter();
  const isDeliveryInterrupted = patch ? stop !== null : basalEvents.length > 0;
  const isUnconfirmed = state.pendingCommand?.status === 'unconfirmed';
  // The banner and the patch card already report these two.
  const bannerAlarmTypes: AlarmType[] = isUnconfirmed
    ? ['lost_connection', 'delivery_failed']
    : ['lost_connection'];

  const footer = (patch || areShortcutsPinned) && (
    <>
      {patch && <BolusButton />}
      {areShortcutsPinned && <HomeShortcuts />}
    </>
  );

  return (
    <Screen isTab header={<HomeHeader />} footer={footer}>
      {banner}
      <WarningNotices hiddenTypes={bannerAlarmTypes} />
      {!patch && <NoPatchCard />}
      <HomeGlucose isCompact={banner !== null || hasWarning || isDeliveryInterrupted} />
      {(patch || recentBoluses.length > 0) && <InsulinTiles />}
      {patch && <HomePatchCard patch={patch} />}
      {isDeliveryInterrupted && <InjectionOptions />}
      {!areShortcutsPinned && <HomeShortcuts />}
    </Screen>
  );
}

function BolusButton() {
  const { activeBolus } = usePatchState();
  const isLocked = usePermissions().areDevicesLocked && !activeBolus;
  return (
    <>
      {isLocked && <FieldMessage hint="Allow Bluetooth and location to bolus." isCentered />}
      <Button
        label="Bolus"
        icon={isLocked ? 'lock-closed' : 'eyedrop'}
        isDisabled={isLocked}
        onPress={() => router.navigate(activeBolus ? `/bolus/${activeBolus.id}` : '/bolus')}
      />
    </>
  );
}
