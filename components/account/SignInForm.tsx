import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { signInSchema } from '../../lib/account/inputRules';
import type { Credentials } from '../../lib/account/types';
import { hasErrorCode } from '../../lib/api/apiError';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/Dialog';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { EntryActions } from './EntryActions';
import { EMAIL_INPUT_PROPS, useAccountForm } from './useAccountForm';

interface SignInFormProps {
  initialEmail: string;
  isEmailFixed?: boolean;
  /** Shown under the Sign in button. */
  children: ReactNode;
}

export function SignInForm({ initialEmail, isEmailFixed = false, children }: SignInFormProps) {
  const { account } = useServices();
  const [isOtherPhoneActive, setIsOtherPhoneActive] = useState(false);
  const { control, formError, getNextFieldProps, getValues, isSubmitting, submit, submitTo } =
    useAccountForm({
      schema: signInSchema,
      defaultValues: { email: initialEmail, password: '' },
      onSubmit: signIn,
    });

  async function signIn(credentials: Credentials) {
    try {
      await account.signIn(credentials);
    } catch (error) {
      if (!hasErrorCode(error, 'other_phone_active')) throw error;
      setIsOtherPhoneActive(true);
    }
  }

  function replacePhone() {
    setIsOtherPhoneActive(false);
    submitTo((credentials) => account.signIn({ ...credentials, replacePhone: true }));
  }

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="email"
          readOnly={isEmailFixed}
          {...EMAIL_INPUT_PROPS}
          {...getNextFieldProps('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <FieldMessage error={formError} />
      </Card>
      <Button
        label="Forgot your password?"
        variant="link"
        onPress={() =>
          router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } })
        }
      />
      <EntryActions>
        <FieldMessage hint={isSubmitting ? 'Getting your account ready…' : null} isCentered />
        <Button label="Sign in" isBusy={isSubmitting} onPress={submit} />
        {children}
      </EntryActions>
      {isOtherPhoneActive && (
        <ConfirmDialog
          title="Move Kindose to this phone?"
          message="Your other phone will be signed out, and the records it has uploaded will come here. Your patch keeps running. To control it from here, pair it again with its 6-digit code."
          confirmLabel="Use this phone"
          onConfirm={replacePhone}
          onDismiss={() => setIsOtherPhoneActive(false)}
        />
      )}
    </>
  );
}
