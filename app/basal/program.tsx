import { useLocalSearchParams } from 'expo-router';

import { ProgramScreen } from '../../components/basal/ProgramScreen';

export default function ProgramRoute() {
  const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
  return <ProgramScreen programId={id} copyOfId={copyOf} />;
}
