import { router } from 'expo-router';

import { NEW_PASSWORD_HINT, resetPasswordSchema } from '../../lib/account/inputRules';
import { useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { showSnackbar } from '../ui/Snackbar';
import { EMAIL_INPUT_PROPS, useAccountForm } from './useAccountForm';

interface ResetPasswordScreenProps {
  initialEmail: string;
  /** From the mail's link, or empty. */
  initialCode: string;
}

export function ResetPasswordScreen({ initialEmail, initialCode }: ResetPasswordScreenProps) {
  const { api } = useServices();
  const { control, formError, getNextFieldProps, getValues, isSubmitting, submit } = useAccountForm(
    {
      schema: resetPasswordSchema,
      defaultValues: { email: initialEmail, resetCode: initialCode, password: '' },
      errorFields: {
        invalid_email: 'email',
        invalid_code: 'resetCode',
        code_expired: 'resetCode',
        invalid_password: 'password',
      },
      async onSubmit(values) {
        await api.confirmPasswordReset(values);
        showSnackbar('Password changed. Sign in with your new one.');
      },
      leaveScreen: ({ email }) => router.dismissTo({ pathname: '/sign-in', params: { email } }),
    },
  );

  return (
    <Screen
      title="Choose a new password"
      footer={
        <>
          <FieldMessage error={formError} isCentered />
          <Button label="Save password" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      {!initialCode && (
        <Banner
          tone="brand"
          icon="mail"
          title="Check your email"
          message="If this email has an account, a code is on its way. It may be in your spam folder."
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_INPUT_PROPS}
          {...getNextFieldProps('resetCode')}
        />
        <FormTextField
          control={control}
          name="resetCode"
          label="Code"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          {...getNextFieldProps('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label="New password"
          isPassword
          autoComplete="new-password"
          hint={`${NEW_PASSWORD_HINT} You’ll be signed out everywhere.`}
          onSubmitEditing={submit}
        />
      </Card>
      <Button
        label="Get a new code"
        variant="link"
        onPress={() =>
          router.replace({ pathname: '/forgot-password', params: { email: getValues('email') } })
        }
      />
    </Screen>
  );
}
