import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { RecordOf, Settings, TableRecord } from '../../lib/api/types';
import { readSettings } from '../../lib/records/settingsQueries';
import { isManualEntry, type ManualEntryTable } from '../../lib/services/manualEntries';
import { useWearer } from '../hooks/useServices';
import { Screen } from '../ui/Screen';
import { ErrorState, LoadingState } from '../ui/States';

export interface LoadedEntry<Table extends ManualEntryTable> {
  /** Null for a new entry. */
  stored: RecordOf<Table> | null;
  settings: Settings;
}

interface EntryLoaderProps<Table extends ManualEntryTable> {
  table: Table;
  children: (entry: LoadedEntry<Table>) => ReactNode;
}

/** Loads the entry that the route's `id` names, once, so that a sync never resets the form. */
export function EntryLoader<Table extends ManualEntryTable>({
  table,
  children,
}: EntryLoaderProps<Table>) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { records } = useWearer();
  const query = useQuery({
    queryKey: ['entryForm', table, id],
    gcTime: 0,
    staleTime: Infinity,
    retry: false,
    async queryFn(): Promise<LoadedEntry<Table>> {
      const settings = await readSettings(records);
      if (!id) return { stored: null, settings };
      const payload = await records.getRecord(table, id);
      if (!payload || payload.deletedAt || !isManualEntry({ table, payload } as TableRecord)) {
        throw new Error(`${table} record ${id} is not an editable manual entry`);
      }
      return { stored: payload, settings };
    },
  });

  if (query.data) return children(query.data);
  return (
    <Screen title="Entry" navigation="close">
      {query.isError ? (
        <ErrorState title="Couldn’t open this entry" onRetry={() => void query.refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
