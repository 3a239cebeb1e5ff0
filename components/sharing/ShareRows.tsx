import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../lib/api/apiError';
import type { Share } from '../../lib/api/types';
import { getGuardianLabel, isInviteExpired } from '../../lib/sharing/shares';
import { spacing } from '../../lib/theme/metrics';
import { formatDate } from '../../lib/units/dateFormat';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useNowMs } from '../hooks/useNowMs';
import { useServices } from '../hooks/useServices';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { showSnackbar } from '../ui/Snackbar';
import { useShareMutation } from './useShares';

interface ShareRowProps {
  share: Share;
  onRevoke: (share: Share) => void;
}

export function GuardianRow({ share, onRevoke }: ShareRowProps) {
  const name = getGuardianLabel(share);
  const { isGuardianReachable } = share;
  // On a narrow phone, an avatar would leave the text too little width beside the button.
  const hasAvatar = !useIsNarrowWindow();
  return (
    <Row
      leading={hasAvatar && <Avatar name={name} tone={isGuardianReachable ? 'brand' : 'warning'} />}
      title={name}
      detail={isGuardianReachable ? 'Alerts are on' : 'Notifications are off. Alerts go by email.'}
      detailColor={isGuardianReachable ? 'secondary' : 'warning'}
      trailing={
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke ${name}`}
          variant="secondary"
          isCompact
          onPress={() => onRevoke(share)}
        />
      }
    />
  );
}

export function PendingInviteRow({ share, onRevoke }: ShareRowProps) {
  const { api } = useServices();
  const { inviteEmail } = share;
  const isExpired = isInviteExpired(share, useNowMs());
  const resend = useShareMutation(api.resendInvite, () =>
    showSnackbar(`New code sent to ${inviteEmail}`),
  );
  return (
    <View style={styles.invite}>
      <Row
        icon="mail"
        tone={isExpired ? 'warning' : 'exercise'}
        title={inviteEmail}
        detail={
          isExpired
            ? 'The code has expired'
            : `Not accepted yet · expires ${formatDate(share.inviteExpiresAt, 'date')}`
        }
        detailColor={isExpired ? 'warning' : 'secondary'}
      />
      <FieldMessage error={resend.error && describeError(resend.error)} />
      <View style={styles.actions}>
        <Button
          label="Resend"
          accessibilityLabel={`Resend invite to ${inviteEmail}`}
          variant="accent"
          isCompact
          isBusy={resend.isPending}
          onPress={() => resend.mutate(share.id)}
          style={styles.action}
        />
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke invite to ${inviteEmail}`}
          variant="secondary"
          isCompact
          onPress={() => onRevoke(share)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

export function EndedShareRow({ share, canInvite }: { share: Share; canInvite: boolean }) {
  const name = getGuardianLabel(share);
  const outcome = share.state === 'declined' ? 'Declined your invite' : 'Stopped following you';
  const inviteAgain = () =>
    router.navigate({ pathname: '/sharing/invite', params: { email: share.inviteEmail } });
  return (
    <Row
      leading={<Avatar name={name} tone="exercise" />}
      title={name}
      detail={canInvite ? `${outcome} · invite again` : outcome}
      onPress={canInvite ? inviteAgain : undefined}
    />
  );
}

const styles = StyleSheet.create({
  invite: { paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
  action: { flexGrow: 1 },
});
