import { useMutation } from '@tanstack/react-query';
import { Link } from 'react-router';

import { describeError, hasErrorCode } from '../../../lib/api/apiError';
import { usePortal } from '../data/usePortal';
import { TextField } from '../ui/TextField';
import { AccountForm } from './AccountForm';
import { AccountLayout } from './AccountLayout';

interface NewPasswordStepProps {
  email: string;
  onRestart(): void;
}

function NewPasswordStep({ email, onRestart }: NewPasswordStepProps) {
  const { api } = usePortal();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (form: { resetCode: string; password: string }) =>
      api.confirmPasswordReset({ email, ...form }),
  });
  const isCodeError = hasErrorCode(error, 'invalid_code', 'code_expired');
  const isPasswordError = hasErrorCode(error, 'invalid_password');

  if (isSuccess) {
    return (
      <AccountLayout
        title="Password changed"
        intro="Sign in again on your phone too. Until you do, it won’t share data or receive alerts."
      >
        <Link className="button primary large" to="/">
          Sign in
        </Link>
      </AccountLayout>
    );
  }
  return (
    <AccountLayout
      title="Check your email"
      intro={`If ${email} has an account, we’ve sent it a code.`}
    >
      <AccountForm
        submitLabel="Set new password"
        isPending={isPending}
        error={isCodeError || isPasswordError ? null : error}
        onSubmit={(getField) =>
          mutate({ resetCode: getField('resetCode'), password: getField('password') })
        }
      >
        <TextField
          label="Code"
          name="resetCode"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          spellCheck={false}
          error={isCodeError ? describeError(error) : null}
          autoFocus
          required
        />
        <TextField
          label="New password"
          name="password"
          type="password"
          autoComplete="new-password"
          hint="At least 10 characters."
          error={isPasswordError ? describeError(error) : null}
          required
        />
      </AccountForm>
      <button className="button plain" onClick={onRestart}>
        Ask for a new code
      </button>
    </AccountLayout>
  );
}

export function ForgotPasswordPage() {
  const { api } = usePortal();
  const request = useMutation({ mutationFn: (email: string) => api.requestPasswordReset(email) });

  if (request.isSuccess) {
    return <NewPasswordStep email={request.variables} onRestart={request.reset} />;
  }
  return (
    <AccountLayout title="Forgot password" intro="We’ll email you a code to set a new one.">
      <AccountForm
        submitLabel="Send code"
        isPending={request.isPending}
        error={request.error}
        onSubmit={(getField) => request.mutate(getField('email'))}
      >
        <TextField label="Email" name="email" type="email" autoComplete="username" required />
      </AccountForm>
      <Link className="button plain" to="/">
        Back to sign in
      </Link>
    </AccountLayout>
  );
}
