import { router, useLocalSearchParams } from 'expo-router';

import { EntryLink } from '../components/account/EntryActions';
import { EntryHeading } from '../components/account/EntryHeading';
import { SignInAgain } from '../components/account/SignInAgain';
import { SignInForm } from '../components/account/SignInForm';
import { useAppState } from '../components/hooks/useServices';
import { Screen } from '../components/ui/Screen';

export default function SignInRoute() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const expiredAccount = useAppState((state) => (state.isSignInRequired ? state.account : null));

  return (
    <Screen>
      {expiredAccount ? (
        <SignInAgain account={expiredAccount} />
      ) : (
        <>
          <EntryHeading title="Welcome back" message="Sign in to your Kindose account." />
          <SignInForm key={email} initialEmail={email}>
            <EntryLink
              question="New to Kindose?"
              label="Create an account"
              onPress={() => router.dismissTo('/sign-up')}
            />
          </SignInForm>
        </>
      )}
    </Screen>
  );
}
