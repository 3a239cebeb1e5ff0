import { useMutation } from '@tanstack/react-query';
import { informationCircleOutline } from 'ionicons/icons';
import { Link } from 'react-router';
import { useStore } from 'zustand';

import { usePortal } from '../data/usePortal';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/TextField';
import { AccountForm } from './AccountForm';
import { AccountLayout } from './AccountLayout';

export function SignInPage() {
  const { login, signIn } = usePortal();
  const hasExpired = useStore(login, (state) => state.hasExpired);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (form: { email: string; password: string }) => signIn(form.email, form.password),
  });

  return (
    <AccountLayout title="Sign in" intro="Use the same email and password as in the Kindose app.">
      <AccountForm
        submitLabel="Sign in"
        isPending={isPending}
        error={error}
        onSubmit={(getField) =>
          mutate({ email: getField('email'), password: getField('password') })
        }
      >
        {hasExpired && (
          <Banner tone="brand" icon={informationCircleOutline}>
            You’ve been signed out. Please sign in again.
          </Banner>
        )}
        <TextField label="Email" name="email" type="email" autoComplete="username" required />
        <TextField
          label="Password"
          name="password"
          type="password"
          autoComplete="current-password"
          required
        />
      </AccountForm>
      <Link className="button plain" to="/forgot-password">
        Forgot password?
      </Link>
    </AccountLayout>
  );
}
