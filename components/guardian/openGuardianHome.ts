import { router } from 'expo-router';

import type { PushData } from '../../lib/api/types';

/** Opens Home on a wearer and marks the alert seen. `dismissTo` does nothing while a tab is on top. */
export function openGuardianHome({
  wearerId,
  alertId,
}: Pick<PushData, 'wearerId' | 'alertId'>): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/', params: { wearerId, alertId } });
}
