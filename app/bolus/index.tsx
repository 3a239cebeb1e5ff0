import { useLocalSearchParams } from 'expo-router';

import { BolusScreen } from '../../components/bolus/BolusScreen';

export default function BolusRoute() {
  const { retryOf } = useLocalSearchParams<{ retryOf?: string }>();
  return <BolusScreen retryOfId={retryOf} />;
}
