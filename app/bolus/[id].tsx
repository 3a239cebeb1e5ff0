import { useLocalSearchParams } from 'expo-router';

import { BolusStatusScreen } from '../../components/bolus/BolusStatusScreen';

export default function BolusStatusRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BolusStatusScreen bolusId={id} />;
}
