import { router } from 'expo-router';

import { forgotPasswordSchema } from '../../lib/account/inputRules';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { EMAIL_INPUT_PROPS, useAccountForm } from './useAccountForm';

function openResetPassword(email: string) {
  router.replace({ pathname: '/reset-password', params: { email } });
}

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }) {
  const { api } = useServices();
  const { control, formError, getValues, isSubmitting, submit } = useAccountForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: initialEmail },
    errorFields: { invalid_email: 'email' },
    async onSubmit({ email }) {
      await api.requestPasswordReset(email);
    },
    leaveScreen: ({ email }) => openResetPassword(email),
  });

  return (
    <Screen
      title="Forgot password"
      footer={
        <>
          <FieldMessage error={formError} isCentered />
          <Button label="Email me a code" isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text color="secondary">
        Enter your account’s email, and we’ll send you a code to choose a new password.
      </Text>
      <Card>
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_INPUT_PROPS}
          onSubmitEditing={submit}
        />
      </Card>
      <Button
        label="I already have a code"
        variant="link"
        onPress={() => openResetPassword(getValues('email'))}
      />
    </Screen>
  );
}
