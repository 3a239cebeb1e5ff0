import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { mailCodeSchema } from '../../lib/account/inputRules';
import type { Share } from '../../lib/api/types';
import { isInviteExpired, MAX_SHARE_COUNT } from '../../lib/sharing/shares';
import { spacing } from '../../lib/theme/metrics';
import { useAccountForm } from '../account/useAccountForm';
import { useNowMs } from '../hooks/useNowMs';
import { useServices } from '../hooks/useServices';
import { useShareMutation } from '../sharing/useShares';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Row';

interface InviteCardProps {
  share: Share;
  /** From the mail's link. */
  initialCode: string;
  isAtWearerLimit: boolean;
  onAccepted: (share: Share) => void;
  onDecline: (share: Share) => void;
}

const acceptSchema = z.object({ inviteCode: mailCodeSchema });

export function InviteCard({
  share,
  initialCode,
  isAtWearerLimit,
  onAccepted,
  onDecline,
}: InviteCardProps) {
  const { api } = useServices();
  const { wearerName } = share;
  const isExpired = isInviteExpired(share, useNowMs());
  const accept = useShareMutation(
    (inviteCode: string) => api.acceptShare(share.id, inviteCode),
    onAccepted,
  );
  const { control, formError, isSubmitting, submit } = useAccountForm({
    schema: acceptSchema,
    defaultValues: { inviteCode: initialCode },
    errorFields: { invalid_code: 'inviteCode', code_expired: 'inviteCode' },
    onSubmit: async ({ inviteCode }) => {
      await accept.mutateAsync(inviteCode);
    },
  });

  return (
    <Card style={styles.card} role="region" aria-label={`Invite from ${wearerName}`}>
      <Row
        leading={<Avatar name={wearerName} tone={isExpired ? 'warning' : 'brand'} />}
        title={`${wearerName} invited you`}
        detail={
          isExpired
            ? `The code has expired. Ask ${wearerName} to resend the invite.`
            : 'You’ll see their glucose and insulin, and get their danger alerts.'
        }
        detailColor={isExpired ? 'warning' : 'secondary'}
      />
      {!isExpired && (
        <>
          <FormTextField
            control={control}
            name="inviteCode"
            label="Invite code"
            hint="8 letters and digits, from the invite email."
            autoCapitalize="characters"
            autoComplete="one-time-code"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <FieldMessage error={formError} />
          <Button
            label="Accept"
            isDisabled={isAtWearerLimit}
            isBusy={isSubmitting}
            onPress={submit}
          />
          {isAtWearerLimit && (
            <FieldMessage
              hint={`You follow ${MAX_SHARE_COUNT} people, the most you can. Stop following one to accept.`}
              isCentered
            />
          )}
        </>
      )}
      <Button label="Decline" variant="dangerLink" onPress={() => onDecline(share)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
