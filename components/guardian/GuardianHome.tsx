import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';

import { invalidateApiQueries } from '../../lib/api/invalidateQueries';
import { listOpenDangers } from '../../lib/sharing/dangers';
import { toWearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { useAppState, useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { ErrorState, LoadingState } from '../ui/States';
import { useColors } from '../ui/useColors';
import { DangerCard } from './DangerCard';
import { AlertNotices, NotificationsOffBanner, ShareNotices } from './HomeNotices';
import { NoShareCard } from './NoShareCard';
import { useMarkAlertSeen } from './useAlertActions';
import { selectWearer, useSelectedWearer } from './useSelectedWearer';
import { WearerDetails } from './WearerDetails';
import { WearerSelector } from './WearerSelector';

/** Selects the wearer of a tapped push, and marks its alert seen. */
function useTappedAlert(): void {
  const { wearerId, alertId } = useLocalSearchParams<{ wearerId?: string; alertId?: string }>();
  const { mutate: markSeen } = useMarkAlertSeen();

  useEffect(() => {
    if (!wearerId && !alertId) return;
    if (wearerId) selectWearer(wearerId);
    if (alertId) markSeen(alertId);
    // Cleared, so that a repeat of the same push selects the wearer again.
    router.setParams({ wearerId: undefined, alertId: undefined });
  }, [wearerId, alertId, markSeen]);
}

export function GuardianHome() {
  const colors = useColors();
  const { queryClient } = useServices();
  const isOnline = useAppState((state) => state.isOnline);
  const { query, wearers, wearer, unit } = useSelectedWearer();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useTappedAlert();

  function refresh() {
    setIsRefreshing(true);
    void invalidateApiQueries(queryClient, { type: 'shares' }).finally(() =>
      setIsRefreshing(false),
    );
  }

  const dangers = listOpenDangers((wearers ?? []).map(toWearerSnapshot));
  const isServerReachable = isOnline && !query.isError;
  // Each poll clears `error` while a query has no data, which would flash the spinner.
  const hasLoadFailed = !query.data && query.errorUpdateCount > 0;

  return (
    <Screen
      // A change of dangers remounts the screen, which scrolls it back up to them.
      key={dangers.map(({ alarm }) => alarm.id).join()}
      isTab
      title={wearer ? undefined : 'Kindose'}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          colors={[colors.brand]}
          tintColor={colors.brand}
        />
      }
    >
      {dangers.map((danger) => (
        <DangerCard key={danger.alarm.id} danger={danger} unit={unit} />
      ))}
      <WearerSelector />
      {wearers && !isServerReachable && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={isOnline ? 'Can’t reach Kindose' : 'This phone is offline'}
          message="What you see may be out of date, and alerts may not arrive."
          action={{ label: 'Try again', onPress: refresh }}
        />
      )}
      <NotificationsOffBanner />
      {wearers?.map((item) => (
        <AlertNotices key={item.id} wearer={item} isSelected={item.id === wearer?.id} />
      ))}
      <ShareNotices />
      {hasLoadFailed && (
        <ErrorState
          title="Can’t reach Kindose"
          message="Alerts may not arrive until it’s back. If you’re worried, call the person you follow."
          onRetry={refresh}
        />
      )}
      {!wearers && !hasLoadFailed && <LoadingState />}
      {wearers?.length === 0 && <NoShareCard />}
      {wearer && (
        <WearerDetails
          wearer={toWearerSnapshot(wearer)}
          unit={unit}
          isServerReachable={isServerReachable}
        />
      )}
    </Screen>
  );
}
