import { useLocalSearchParams } from 'expo-router';

import { ForgotPasswordScreen } from '../components/account/ForgotPasswordScreen';

export default function ForgotPasswordRoute() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <ForgotPasswordScreen initialEmail={email} />;
}
