import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  createApiRecordSource,
  createLocalRecordSource,
  type RecordSource,
} from '../../lib/records/recordSource';
import { readSettings } from '../../lib/records/settingsQueries';
import type { DisplaySettings } from '../../lib/report/recordDescription';
import { getDisplaySettings } from '../../lib/report/reportInput';
import { toWearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { NoShareCard } from '../guardian/NoShareCard';
import { useSelectedWearer } from '../guardian/useSelectedWearer';
import { useAccount, useServices, useWearer } from '../hooks/useServices';
import { Screen } from '../ui/Screen';
import { ErrorState, LoadingState } from '../ui/States';

/** Whose records a screen shows, and how to read and word them. */
export interface RecordView {
  source: RecordSource;
  wearerName: string;
  settings: DisplaySettings;
  /** False for a guardian, who only reads. */
  isOwner: boolean;
}

interface RecordViewProviderProps {
  /** For the screen that stands in while there is no view. */
  title: string;
  isTab?: boolean;
  children: (view: RecordView) => ReactNode;
}

/** Gives the wearer their own records, and a guardian those of the selected wearer. */
export function RecordViewProvider(props: RecordViewProviderProps) {
  return useAccount().role === 'wearer' ? <WearerView {...props} /> : <GuardianView {...props} />;
}

/** The user's text for a failed read. */
export function describeReadFailure({ isOwner }: Pick<RecordView, 'isOwner'>): string {
  return isOwner
    ? 'Nothing was lost. If this keeps happening, restart Kindose.'
    : 'Check your internet connection.';
}

function WearerView({ children, ...screenProps }: RecordViewProviderProps) {
  const { displayName } = useAccount();
  const { records } = useWearer();
  const query = useQuery({
    queryKey: ['records', 'settings'],
    queryFn: () => readSettings(records),
  });

  if (query.data) {
    const source = createLocalRecordSource(records);
    return children({ source, wearerName: displayName, settings: query.data, isOwner: true });
  }
  return (
    <Screen {...screenProps}>
      <PendingState query={query} isOwner />
    </Screen>
  );
}

function GuardianView({ children, ...screenProps }: RecordViewProviderProps) {
  const { api } = useServices();
  const { query, wearers, wearer, unit } = useSelectedWearer();

  if (wearer) {
    return children({
      source: createApiRecordSource(api, wearer.id),
      wearerName: wearer.displayName,
      settings: getDisplaySettings(toWearerSnapshot(wearer).records.settings, unit),
      isOwner: false,
    });
  }
  return (
    <Screen {...screenProps}>
      {wearers ? <NoShareCard /> : <PendingState query={query} isOwner={false} />}
    </Screen>
  );
}

function PendingState(props: {
  query: { isError: boolean; refetch(): unknown };
  isOwner: boolean;
}) {
  const { query } = props;
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState
      title="Couldn’t load the records"
      message={describeReadFailure(props)}
      onRetry={() => void query.refetch()}
    />
  );
}
