import { describeError } from '../../lib/api/apiError';
import { findUnseenNotices } from '../../lib/sharing/notices';
import {
  findSilentDevice,
  type SilentDevice,
  type WearerSnapshot,
} from '../../lib/sharing/wearerSnapshot';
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

function describeSilence(device: SilentDevice, name: string, nowMs: number) {
  switch (device.kind) {
    case 'phone':
      return {
        icon: 'cloud-offline',
        title: `Last updated ${formatAge(device.lastContactAt, nowMs)}`,
        cause: `${name}’s phone may be off or offline. Alerts can’t reach you until it’s back.`,
      } as const;
    case 'patch':
      return {
        icon: 'bluetooth',
        title: `Patch last heard ${formatAge(device.lastContactAt, nowMs)}`,
        cause: `${name}’s phone can’t reach the patch, so a patch problem could go unnoticed.`,
      } as const;
    case 'unknown':
      return {
        icon: 'cloud-offline',
        title: `No data from ${name}`,
        cause: `${name}’s phone or patch has gone quiet, so a problem could go unnoticed.`,
      } as const;
  }
}

export function StaleBanner({ wearer, isServerReachable }: StaleBannerProps) {
  const nowMs = useNowMs();
  const { noData } = findUnseenNotices(wearer, useAccount().id, nowMs);
  const markSeen = useMarkAlertSeen();
  const silentDevice = findSilentDevice(wearer, nowMs);
  if (!silentDevice) return null;

  const { icon, title, cause } = describeSilence(silentDevice, wearer.name, nowMs);
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={title}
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
