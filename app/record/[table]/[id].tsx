import { useLocalSearchParams } from 'expo-router';

import { RecordDetailsScreen } from '../../../components/history/RecordDetailsScreen';
import { RecordViewProvider } from '../../../components/history/RecordViewProvider';
import { LOGBOOK_TABLES } from '../../../lib/report/logbook';
import UnknownLinkScreen from '../../+not-found';

export default function RecordRoute() {
  const params = useLocalSearchParams<{ table: string; id: string; timeMs?: string }>();
  const table = LOGBOOK_TABLES.find((name) => name === params.table);
  if (!table) return <UnknownLinkScreen />;

  const locator = { table, id: params.id, timeMs: Number(params.timeMs) };
  return (
    <RecordViewProvider title="Details">
      {(view) => <RecordDetailsScreen view={view} locator={locator} />}
    </RecordViewProvider>
  );
}
