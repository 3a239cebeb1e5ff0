import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import type { SyncService, SyncState } from '../../lib/sync/types';
import { formatCount } from '../../lib/units/numbers';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useAppState, useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

type RowContent = Pick<ComponentProps<typeof Row>, 'icon' | 'tone' | 'title' | 'detail'>;

function describeSyncState(state: SyncState, isOnline: boolean, nowMs: number): RowContent {
  const { pendingCount, failedCount, isRetrying, lastSyncAt } = state;
  const waitingText = pendingCount > 0 ? `${formatCount(pendingCount, 'record')} waiting` : null;
  if (isRetrying || !isOnline) {
    const title = isOnline ? 'Not syncing' : 'You’re offline';
    const detail = waitingText ?? 'Your guardians get no updates';
    return { icon: 'cloud-offline', tone: 'warning', title, detail };
  }
  if (waitingText) {
    return { icon: 'cloud-upload', tone: 'brand', title: 'Uploading', detail: waitingText };
  }
  if (failedCount > 0) {
    const title = `${formatCount(failedCount, 'record')} not uploaded`;
    return { icon: 'alert-circle', tone: 'warning', title, detail: 'Marked in History' };
  }
  const detail = lastSyncAt ? `Synced ${formatAge(lastSyncAt, nowMs)}` : undefined;
  return { icon: 'cloud-done', tone: 'inRange', title: 'Everything is backed up', detail };
}

export function SyncStatusRow({ sync }: { sync: SyncService }) {
  const { account } = useServices();
  const state = useStore(sync.state);
  const isOnline = useAppState((appState) => appState.isOnline);
  const isSignInRequired = useAppState((appState) => appState.isSignInRequired);
  const nowMs = useNowMs();

  if (isSignInRequired) {
    return (
      <Row
        icon="pause-circle"
        tone="warning"
        title="Sharing is paused"
        detail="Sign in again to resume it"
        onPress={account.showSignIn}
      />
    );
  }
  const retryButton = state.isRetrying && isOnline && (
    <Button label="Retry" variant="accent" isCompact onPress={() => void sync.syncNow()} />
  );
  return <Row {...describeSyncState(state, isOnline, nowMs)} trailing={retryButton} />;
}
