import { describeError } from '../../lib/api/apiError';
import type { Share } from '../../lib/api/types';
import { getGuardianLabel } from '../../lib/sharing/shares';
import { useAccount, useServices } from '../hooks/useServices';
import { ConfirmDialog } from '../ui/Dialog';
import { showSnackbar } from '../ui/Snackbar';
import { useShareMutation } from './useShares';

interface EndShareDialogProps {
  share: Share;
  onClose: () => void;
}

function describeEnding(share: Share, isWearer: boolean) {
  const { wearerName, inviteEmail } = share;
  const guardianName = getGuardianLabel(share);
  const isPending = share.state === 'pending';
  if (isWearer && isPending) {
    return {
      title: 'Revoke this invite?',
      message: `The code sent to ${inviteEmail} will stop working.`,
      confirmLabel: 'Revoke invite',
      resultText: 'Invite revoked',
    };
  }
  if (isWearer) {
    return {
      title: `Stop sharing with ${guardianName}?`,
      message: `${guardianName} will be told, and at once stops seeing your records and getting your alerts.`,
      confirmLabel: 'Stop sharing',
      resultText: `Stopped sharing with ${guardianName}`,
    };
  }
  if (isPending) {
    return {
      title: `Decline ${wearerName}’s invite?`,
      message: `${wearerName} will see that you declined, and can invite you again.`,
      confirmLabel: 'Decline invite',
      resultText: 'Invite declined',
    };
  }
  return {
    title: `Stop following ${wearerName}?`,
    message: `You will no longer see ${wearerName}’s records or get their alerts. ${wearerName} will be told.`,
    confirmLabel: 'Stop following',
    resultText: `Stopped following ${wearerName}`,
  };
}

/** Revokes, declines or leaves a share, by the account's role and the share's state. */
export function EndShareDialog({ share, onClose }: EndShareDialogProps) {
  const { api } = useServices();
  const isWearer = useAccount().role === 'wearer';
  const { resultText, ...texts } = describeEnding(share, isWearer);
  const isDeclining = !isWearer && share.state === 'pending';
  const ending = useShareMutation(isDeclining ? api.declineShare : api.revokeShare, () => {
    showSnackbar(resultText);
    onClose();
  });

  return (
    <ConfirmDialog
      {...texts}
      isDestructive
      isBusy={ending.isPending}
      error={ending.error && describeError(ending.error)}
      onConfirm={() => ending.mutate(share.id)}
      onDismiss={onClose}
    />
  );
}
