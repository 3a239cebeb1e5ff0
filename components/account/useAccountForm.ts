import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, describeError, type ApiErrorCode } from '../../lib/api/apiError';
import { useServices } from '../hooks/useServices';
import { playHaptic } from '../ui/haptics';

interface AccountFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** The field beside which each of the server's refusals is shown. Others become `formError`. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<Input>>>;
  onSubmit(values: Output): Promise<void>;
  /** Navigates after a success, unless the user has left the screen meanwhile. */
  leaveScreen?(values: Output): void;
}

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  textContentType: 'username',
} as const;

/** A form that calls the server, shows why it was refused, and keeps its input. */
export function useAccountForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  errorFields = {},
  onSubmit,
  leaveScreen,
}: AccountFormOptions<Input, Output>) {
  const { logger } = useServices().adapters;
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const navigation = useNavigation();
  // `isSubmitting` changes a render later, which the second tap of a double tap can precede.
  const isLocked = useRef(false);

  function showError(error: unknown) {
    if (!(error instanceof ApiError)) logger.logError('submitting an account form failed', error);
    const field = error instanceof ApiError ? errorFields[error.code] : undefined;
    playHaptic('error');
    form.setError(
      field ?? 'root.request',
      { message: describeError(error) },
      { shouldFocus: true },
    );
  }

  async function runAction(action: (values: Output) => Promise<void>, values: Output) {
    try {
      await action(values);
      // The form stays locked while its screen closes.
      if (leaveScreen && navigation.isFocused()) return leaveScreen(values);
    } catch (error) {
      showError(error);
    }
    isLocked.current = false;
  }

  /** Validates the form and passes its values to `action`. */
  function submitTo(action: (values: Output) => Promise<void>) {
    if (isLocked.current) return;
    isLocked.current = true;
    void form.handleSubmit(
      (values) => runAction(action, values),
      () => {
        isLocked.current = false;
      },
    )();
  }

  return {
    control: form.control,
    getValues: form.getValues,
    setValue: form.setValue,
    formError: errors.root?.request?.message,
    isDirty,
    isSubmitting,
    submit: () => submitTo(onSubmit),
    submitTo,
    /** Props that make the return key move to `name` with the keyboard still open. */
    getNextFieldProps: (name: FieldPath<Input>) =>
      ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(name),
      }) as const,
  };
}
