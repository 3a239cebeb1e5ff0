import { router } from 'expo-router';

import type { WearerStatus } from '../../lib/api/types';
import { findUnseenNotices, isRecentlyEnded, listEndedShares } from '../../lib/sharing/notices';
import { groupShares, isInviteExpired } from '../../lib/sharing/shares';
import { useNowMs } from '../hooks/useNowMs';
import { useAccount, usePermissions, useServices } from '../hooks/useServices';
import { useShares } from '../sharing/useShares';
import { Banner } from '../ui/Banner';
import { useMarkAlertSeen } from './useAlertActions';
import { selectWearer } from './useSelectedWearer';

interface AlertNoticesProps {
  wearer: WearerStatus;
  isSelected: boolean;
}

export function NotificationsOffBanner() {
  const { adapters, permissions } = useServices();
  if (usePermissions().statuses.notifications === 'granted') return null;

  const turnOn = () =>
    void permissions
      .requestOrOpenSettings(['notifications'])
      .catch((error: unknown) => adapters.logger.logError('requestOrOpenSettings failed', error));
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="With Kindose closed, alerts reach you only by email."
      action={{ label: 'Turn them on', onPress: turnOn }}
    />
  );
}

/** Invites that wait, and shares that a wearer has just ended. */
export function ShareNotices() {
  const nowMs = useNowMs();
  const { data: shares = [] } = useShares();
  const invites = groupShares(shares).pending.filter((share) => !isInviteExpired(share, nowMs));
  const endedShares = listEndedShares(shares).filter((share) => isRecentlyEnded(share, nowMs));
  return (
    <>
      {invites.map(({ id, wearerName }) => (
        <Banner
          key={id}
          tone="brand"
          icon="mail-unread"
          title={`${wearerName} invited you`}
          message="Accept with the code from your email."
          action={{
            label: 'Open invite',
            onPress: () => router.navigate({ pathname: '/invites', params: { shareId: id } }),
          }}
        />
      ))}
      {endedShares.map(({ id, wearerName }) => (
        <Banner
          key={id}
          tone="exercise"
          icon="eye-off"
          title={`${wearerName} stopped sharing`}
          message="You no longer see their records or get their alerts."
        />
      ))}
    </>
  );
}

/** A wearer's unopened test alert, and their no-data alert unless the stale banner shows it. */
export function AlertNotices({ wearer, isSelected }: AlertNoticesProps) {
  const { noData, test } = findUnseenNotices(wearer, useAccount().id, useNowMs());
  const markSeen = useMarkAlertSeen();
  return (
    <>
      {noData && !isSelected && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={`No data from ${wearer.displayName}`}
          action={{ label: 'See what’s known', onPress: () => selectWearer(wearer.id) }}
        />
      )}
      {test && (
        <Banner
          tone="brand"
          icon="notifications"
          title={`Test alert from ${wearer.displayName}`}
          message={markSeen.isError ? 'Your answer wasn’t sent.' : 'It’s only a test.'}
          action={{ label: 'Tell them it arrived', onPress: () => markSeen.mutate(test.id) }}
        />
      )}
    </>
  );
}
