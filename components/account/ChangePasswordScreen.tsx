import { changePasswordSchema, NEW_PASSWORD_HINT } from '../../lib/account/inputRules';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { closeScreen } from '../ui/ScreenHeader';
import { showSnackbar } from '../ui/Snackbar';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { useAccountForm } from './useAccountForm';

export function ChangePasswordScreen() {
  const { api } = useServices();
  const { control, formError, getNextFieldProps, isDirty, isSubmitting, submit } = useAccountForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrong_password: 'currentPassword', invalid_password: 'newPassword' },
    async onSubmit(values) {
      await api.changePassword(values);
      showSnackbar('Password changed');
    },
    leaveScreen() {
      allowLeaving();
      closeScreen();
    },
  });
  const { allowLeaving, discardDialog } = useDiscardGuard(isDirty && !isSubmitting);

  return (
    <Screen
      title="Change password"
      footer={
        <>
          <FieldMessage error={formError} isCentered />
          <Button label="Save password" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="currentPassword"
          label="Current password"
          isPassword
          autoComplete="current-password"
          {...getNextFieldProps('newPassword')}
        />
        <FormTextField
          control={control}
          name="newPassword"
          label="New password"
          isPassword
          autoComplete="new-password"
          hint={NEW_PASSWORD_HINT}
          onSubmitEditing={submit}
        />
      </Card>
      <FieldMessage hint="You’ll stay signed in on this phone only." isCentered />
      {discardDialog}
    </Screen>
  );
}
