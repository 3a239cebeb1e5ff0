import { RecordViewProvider } from '../components/history/RecordViewProvider';
import { ExportScreen } from '../components/trends/ExportScreen';

export default function ExportRoute() {
  return (
    <RecordViewProvider title="Export for care staff">
      {(view) => <ExportScreen view={view} />}
    </RecordViewProvider>
  );
}
