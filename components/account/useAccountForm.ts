import { zodResolver } from '@hookform/resolvers/zod';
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
}: AccountFormOptions<Input, Output>) {
  const { logger } = useServices().adapters;
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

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

  /** Validates the form and passes its values to `action`. */
  function submitTo(action: (values: Output) => Promise<void>) {
    if (!isSubmitting) void form.handleSubmit((values) => action(values).catch(showError))();
  }

  return {
    control: form.control,
    getValues: form.getValues,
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
