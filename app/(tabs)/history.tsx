import { HistoryScreen } from '../../components/history/HistoryScreen';
import { RecordViewProvider } from '../../components/history/RecordViewProvider';

export default function HistoryRoute() {
  return (
    <RecordViewProvider title="History" isTab>
      {(view) => <HistoryScreen view={view} />}
    </RecordViewProvider>
  );
}
