import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { emailSchema } from '../../lib/account/inputRules';
import { useAccountForm } from '../account/useAccountForm';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { closeScreen } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { showSnackbar } from '../ui/Snackbar';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { ContactPickerButton } from './ContactPickerButton';
import { useShareMutation } from './useShares';

const inviteSchema = z.object({ email: emailSchema });

export function InviteScreen() {
  const { api } = useServices();
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const invite = useShareMutation(api.createShare, ({ inviteEmail }) =>
    showSnackbar(`Invite sent to ${inviteEmail}`),
  );
  const { control, formError, isDirty, isSubmitting, setValue, submit } = useAccountForm({
    schema: inviteSchema,
    defaultValues: { email: initialEmail },
    errorFields: { invalid_email: 'email', already_invited: 'email', self_invite: 'email' },
    async onSubmit({ email }) {
      await invite.mutateAsync(email);
    },
    leaveScreen() {
      allowLeaving();
      closeScreen();
    },
  });
  const { allowLeaving, discardDialog } = useDiscardGuard(isDirty);

  return (
    <Screen
      title="Invite a guardian"
      navigation="close"
      footer={
        <>
          <FieldMessage error={formError} isCentered />
          <Button label="Send invite" icon="paper-plane" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="email"
          label="Guardian’s email"
          hint="We email them a code. They need a guardian account with this address."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <ContactPickerButton
          onPickEmail={(email) =>
            setValue('email', email, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Card>
      <SectionHeader title="Once they accept" />
      <RowGroup>
        <Row
          icon="eye"
          title="They see your records"
          detail="Glucose, insulin, carbs and exercise, past ones too"
        />
        <Row
          icon="notifications"
          tone="danger"
          title="They get your danger alerts"
          detail="Lows, highs and stopped insulin"
        />
        <Row
          icon="lock-closed"
          tone="exercise"
          title="You stay in control"
          detail="They can’t dose, and you can revoke at any time"
        />
      </RowGroup>
      {discardDialog}
    </Screen>
  );
}
