import { RecordViewProvider } from '../../components/history/RecordViewProvider';
import { TrendsScreen } from '../../components/trends/TrendsScreen';

export default function TrendsRoute() {
  return (
    <RecordViewProvider title="Trends" isTab>
      {(view) => <TrendsScreen view={view} />}
    </RecordViewProvider>
  );
}
