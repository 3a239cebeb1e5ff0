import type { Alert, AlertDelivery, Share } from '../../lib/api/types';
import { groupShares } from '../../lib/sharing/shares';
import { formatTime } from '../../lib/units/dateFormat';
import type { IconName } from '../ui/Icon';

export interface GuardianStatusLine {
  icon: IconName;
  text: string;
}

interface GuardianStatusInput {
  /** The server's alert for the alarm, once it is known. */
  alert: Alert | undefined;
  shares: Share[] | undefined;
  /** The server has accepted the alarm. */
  isUploaded: boolean;
  uploadBlocker: 'offline' | 'signInRequired' | null;
}

const BLOCKER_TEXTS = {
  offline: 'Not sent yet: no connection. Call someone if you need help.',
  signInRequired: 'Not sent yet: sign in again to alert your guardians.',
};

const NO_GUARDIAN_LINE: GuardianStatusLine = {
  icon: 'people',
  text: 'You have no guardian, so nobody else was alerted.',
};

function describeDelivery(
  alert: Alert,
  { guardianId, guardianName, state }: AlertDelivery,
): GuardianStatusLine {
  const response = alert.responses.find((candidate) => candidate.guardianId === guardianId);
  if (response) {
    return {
      icon: 'checkmark-circle',
      text: `${guardianName} is on it · ${formatTime(response.respondedAt)}`,
    };
  }
  switch (state) {
    case 'pending':
      return { icon: 'time', text: `Not sent to ${guardianName} yet` };
    case 'sent':
      return { icon: 'checkmark', text: `Sent to ${guardianName}` };
    case 'seen':
      return { icon: 'checkmark-done', text: `${guardianName} has seen it` };
    case 'unreachable':
      return { icon: 'mail', text: `${guardianName} can’t be reached, so it goes by email` };
  }
}

/** Claims only what the server has confirmed, since the wearer may rely on help coming. */
export function describeGuardianStatus({
  alert,
  shares,
  isUploaded,
  uploadBlocker,
}: GuardianStatusInput): GuardianStatusLine[] {
  if (alert?.deliveries.length)
    return alert.deliveries.map((delivery) => describeDelivery(alert, delivery));
  if (alert || (shares && groupShares(shares).active.length === 0)) return [NO_GUARDIAN_LINE];
  if (isUploaded) return [{ icon: 'time', text: 'Checking who has been alerted…' }];
  if (uploadBlocker) return [{ icon: 'cloud-offline', text: BLOCKER_TEXTS[uploadBlocker] }];
  return [{ icon: 'time', text: 'Not sent to your guardians yet' }];
}
