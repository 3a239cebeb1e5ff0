import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';

import { invalidateApiQueries } from '../../lib/api/invalidateQueries';
import { hasResponded, needsSignal, type Danger } from '../../lib/sharing/dangers';
import { useExclusiveMutation } from '../hooks/useExclusiveMutation';
import { useAccount, useServices } from '../hooks/useServices';

/** One button sets and withdraws a response, so the second tap of a double tap would undo it. */
export const RESPONSE_LOCK_MS = 700;

/** Kept on the phone too, so that the sound stops at once and without the server. */
const useOpenedAlertIds = create<string[]>(() => []);

function markOpenedLocally(alertId: string): void {
  useOpenedAlertIds.setState((alertIds) => [...alertIds, alertId], true);
}

/** Returns a test for whether a danger still sounds on this phone. */
export function useIsSignalled(): (danger: Danger) => boolean {
  const { id: guardianId } = useAccount();
  const openedAlertIds = useOpenedAlertIds();
  return (danger) => needsSignal(danger, guardianId) && !openedAlertIds.includes(danger.alarm.id);
}

/** Records that the guardian has opened an alert. Only a tap counts: an open screen may be unwatched. */
export function useMarkAlertSeen() {
  const { adapters, api, queryClient } = useServices();
  return useMutation({
    mutationFn: api.markAlertSeen,
    onMutate: markOpenedLocally,
    onSuccess: () => invalidateApiQueries(queryClient, { type: 'alerts' }),
    onError: (error) => adapters.logger.logError('markAlertSeen failed', error),
  });
}

/** Sets or withdraws "I'm on it" for every alert of `danger`. */
export function useDangerResponse(danger: Danger) {
  const { adapters, api, queryClient } = useServices();
  const { id: guardianId } = useAccount();
  return useExclusiveMutation({
    mutationFn: (isResponding: boolean) =>
      Promise.all(
        danger.alerts
          .filter((alert) => hasResponded(alert, guardianId) !== isResponding)
          .map(({ id }) =>
            isResponding ? api.acknowledgeAlarm(id) : api.withdrawAlarmResponse(id),
          ),
      ),
    onMutate: () => markOpenedLocally(danger.alarm.id),
    onSuccess: () =>
      Promise.all([
        invalidateApiQueries(queryClient, { type: 'alerts' }),
        new Promise<void>((resolve) => adapters.clock.startTimer(resolve, RESPONSE_LOCK_MS)),
      ]),
  });
}
