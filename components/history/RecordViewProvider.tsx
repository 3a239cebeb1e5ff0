import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  createApiRecordSource,
  createLocalRecordSource,
  type RecordSource,
} from '../../lib/records/recordSource';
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
  /** When the server last heard from the wearer's phone. Null on that phone itself. */
  lastSyncAt: string | null;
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

function WearerView({ children }: RecordViewProviderProps) {
  const { displayName } = useAccount();
  const { records, patch } = useWearer();
  // The patch service keeps the settings in memory, which saves a read before the records' own.
  const settings = useStore(
    patch.state,
    useShallow((state) => state.settings),
  );
  const source = createLocalRecordSource(records);
  return children({ source, wearerName: displayName, settings, isOwner: true, lastSyncAt: null });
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
      lastSyncAt: wearer.lastSyncAt,
    });
  }
  return (
    <Screen {...screenProps}>{wearers ? <NoShareCard /> : <PendingState query={query} />}</Screen>
  );
}

function PendingState({ query }: { query: { isError: boolean; refetch(): unknown } }) {
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState
      title="Couldn’t load the records"
      message={describeReadFailure({ isOwner: false })}
      onRetry={() => void query.refetch()}
    />
  );
}
