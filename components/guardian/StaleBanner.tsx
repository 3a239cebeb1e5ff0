import { describeError } from '../../lib/api/apiError';
import { findUnseenNotices } from '../../lib/sharing/notices';
import { findSilentDevice, type WearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useAccount } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { useMarkAlertSeen } from './useAlertActions';

interface StaleBannerProps {
  wearer: WearerSnapshot;
  isServerReachable: boolean;
}

export function StaleBanner({ wearer, isServerReachable }: StaleBannerProps) {
  const nowMs = useNowMs();
  const { noData } = findUnseenNotices(wearer, useAccount().id, nowMs);
  const markSeen = useMarkAlertSeen();
  const silentDevice = findSilentDevice(wearer, nowMs);
  if (!silentDevice) return null;

  const isPhone = silentDevice.kind === 'phone';
  const age = formatAge(silentDevice.lastHeardAt, nowMs);
  const cause = isPhone
    ? `${wearer.name}’s phone may be off or offline. Alerts can’t reach you until it’s back.`
    : `${wearer.name}’s phone can’t reach the patch, so a patch problem could go unnoticed.`;
  return (
    <Banner
      tone="warning"
      icon={isPhone ? 'cloud-offline' : 'bluetooth'}
      title={isPhone ? `Last updated ${age}` : `Patch last heard ${age}`}
      message={isServerReachable ? cause : 'Things may have changed since then.'}
    >
      {noData && (
        <>
          <FieldMessage error={markSeen.error && describeError(markSeen.error)} />
          <Button
            label="Stop reminders"
            variant="secondary"
            isCompact
            isBusy={markSeen.isPending}
            onPress={() => markSeen.mutate(noData.id)}
          />
        </>
      )}
    </Banner>
  );
}
