import { useState } from 'react';

import { describeError } from '../../lib/api/apiError';
import { findRecentTestAlert } from '../../lib/sharing/notices';
import { DELIVERY_STATE_LABELS } from '../../lib/sharing/shares';
import { formatTime } from '../../lib/units/dateFormat';
import { useExclusiveMutation } from '../hooks/useExclusiveMutation';
import { useNowMs } from '../hooks/useNowMs';
import { useAccount, useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/Dialog';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { useAlerts } from './useAlerts';

const DELIVERY_APPEARANCES = {
  pending: { icon: 'time', tone: 'exercise' },
  sent: { icon: 'paper-plane', tone: 'brand' },
  seen: { icon: 'checkmark-done', tone: 'inRange' },
  unreachable: { icon: 'notifications-off', tone: 'warning' },
} as const;

/** Sends a test along the path of a real alert, and shows how far it got with each guardian. */
export function TestAlertSection() {
  const { api } = useServices();
  const alerts = useAlerts(useAccount().id);
  const testAlert = findRecentTestAlert(alerts.data ?? [], useNowMs());
  const [isConfirming, setIsConfirming] = useState(false);
  const sending = useExclusiveMutation({
    mutationFn: () => api.sendTestAlert(0),
    onSuccess: async () => {
      await alerts.refetch();
      setIsConfirming(false);
    },
  });

  return (
    <>
      {testAlert && (
        <>
          <SectionHeader title="Test alert" detail={formatTime(testAlert.createdAt)} />
          <RowGroup>
            {testAlert.deliveries.map(({ guardianId, guardianName, state }) => (
              <Row
                key={guardianId}
                {...DELIVERY_APPEARANCES[state]}
                title={guardianName}
                detail={DELIVERY_STATE_LABELS[state]}
              />
            ))}
          </RowGroup>
        </>
      )}
      {sending.isSuccess && alerts.isError && (
        <FieldMessage
          error="The test was sent, but we can’t check whether it arrived."
          isCentered
        />
      )}
      <Button
        label="Send a test alert"
        variant="link"
        icon="notifications-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Send a test alert?"
          message="Your guardians’ phones will sound. The alert says that it is only a test."
          confirmLabel="Send test"
          isBusy={sending.isPending}
          error={sending.error && describeError(sending.error)}
          onConfirm={() => sending.mutate()}
          onDismiss={() => {
            sending.reset();
            setIsConfirming(false);
          }}
        />
      )}
    </>
  );
}
