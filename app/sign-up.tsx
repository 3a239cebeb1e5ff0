import { Redirect } from 'expo-router';

import { EntryHeading } from '../components/account/EntryHeading';
import { SignUpForm } from '../components/account/SignUpForm';
import { useAppState } from '../components/hooks/useServices';
import { Screen } from '../components/ui/Screen';

export default function SignUpRoute() {
  // The current account must sign out first, which warns about its patch.
  const isSignInRequired = useAppState((state) => state.isSignInRequired);
  if (isSignInRequired) return <Redirect href="/sign-in" />;
  return (
    <Screen>
      <EntryHeading title="Welcome to Kindose" message="Your insulin, and the people who care." />
      <SignUpForm />
    </Screen>
  );
}
