import { router } from 'expo-router';
import { Controller, useFormState } from 'react-hook-form';

import { NEW_PASSWORD_HINT, signUpSchema } from '../../lib/account/inputRules';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { FormTextField } from '../ui/FormTextField';
import { EntryActions, EntryLink } from './EntryActions';
import { RolePicker } from './RolePicker';
import { EMAIL_INPUT_PROPS, useAccountForm } from './useAccountForm';

export function SignUpForm() {
  const { account } = useServices();
  const { control, formError, getNextFieldProps, getValues, isSubmitting, submit } = useAccountForm(
    {
      schema: signUpSchema,
      defaultValues: { displayName: '', email: '', password: '' },
      errorFields: {
        invalid_display_name: 'displayName',
        invalid_email: 'email',
        email_taken: 'email',
        invalid_password: 'password',
      },
      onSubmit: account.signUp,
    },
  );
  // The role cannot take focus, and may be scrolled out of view when it is missing.
  const roleError = useFormState({ control }).errors.role && 'Choose your role at the top.';

  return (
    <>
      <Controller
        control={control}
        name="role"
        render={({ field, fieldState }) => (
          <RolePicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
          {...getNextFieldProps('email')}
        />
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_INPUT_PROPS}
          {...getNextFieldProps('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          isPassword
          autoComplete="new-password"
          hint={NEW_PASSWORD_HINT}
          onSubmitEditing={submit}
        />
      </Card>
      <EntryActions>
        <FieldMessage error={formError ?? roleError} isCentered />
        <Button label="Create account" isBusy={isSubmitting} onPress={submit} />
        <EntryLink
          question="Have an account?"
          label="Sign in"
          onPress={() =>
            router.navigate({ pathname: '/sign-in', params: { email: getValues('email') } })
          }
        />
      </EntryActions>
    </>
  );
}
