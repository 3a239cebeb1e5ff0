import { useLocalSearchParams } from 'expo-router';

import { ResetPasswordScreen } from '../components/account/ResetPasswordScreen';

export default function ResetPasswordRoute() {
  const { email = '', resetCode = '' } = useLocalSearchParams<{
    email?: string;
    resetCode?: string;
  }>();
  // The mail's link can arrive while this screen is open.
  return <ResetPasswordScreen key={resetCode} initialEmail={email} initialCode={resetCode} />;
}
