import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { readHistoryPage, takeFirstEntries } from '../../lib/records/historyPages';
import { LOGBOOK_FILTERS, type LogbookFilter } from '../../lib/report/logbook';
import { getDayStartMs } from '../../lib/stats/calendar';
import { formatDateRange, getSelectionDates, type PeriodSelection } from '../../lib/stats/period';
import { spacing } from '../../lib/theme/metrics';
import { formatRelativeDay } from '../../lib/units/dateFormat';
import { MINUTE_MS } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { ErrorState, LoadingState, MessageCard } from '../ui/States';
import { HistoryDayCard } from './HistoryDayCard';
import { LastSyncBanner } from './LastSyncBanner';
import { describeReadFailure, type RecordView } from './RecordViewProvider';
import { RefreshFailedBanner } from './RefreshFailedBanner';
import { useUploadProblems } from './useUploadProblems';

interface HistoryListProps {
  view: RecordView;
  selection: PeriodSelection;
  filter: LogbookFilter;
  onClearFilter: () => void;
}

/** Enough rows to fill a tall phone. */
const FIRST_FRAME_ENTRY_COUNT = 10;

export function HistoryList({ view, selection, filter, onClearFilter }: HistoryListProps) {
  const { source, settings, isOwner } = view;
  const { timeZone } = settings;
  const { clock } = useServices().adapters;
  const nowMs = useNowMs(MINUTE_MS);
  const dates = getSelectionDates(selection, nowMs, timeZone);
  const uploadProblems = useUploadProblems(source);
  const query = useInfiniteQuery({
    queryKey: [...source.queryKey, 'history', dates, filter, timeZone],
    // A hidden tab stays mounted, and must not read again on every patch status.
    subscribed: useIsFocused(),
    initialPageParam: dates,
    queryFn: ({ pageParam, signal }) =>
      readHistoryPage(
        source,
        { dates: pageParam, filter, timeZone, nowMs: clock.getTimeMs() },
        signal,
      ),
    getNextPageParam: (page) => page.remainingDates,
  });
  const days = query.data?.pages.flatMap((page) => page.days) ?? [];
  // The list renders whole days, so the rows below the screen are left out of the first frame.
  const isFirstFrame = useDeferredValue(query.isPending);
  const retry = () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());

  async function loadNextPage() {
    if (!query.hasNextPage || !query.isSuccess) return;
    const { data, isError } = await query.fetchNextPage({ cancelRefetch: false });
    // During a refresh the call only joins it, and the list does not report its end again.
    const hasNoNewPage = data?.pages.length === query.data.pages.length;
    if (hasNoNewPage && !isError) await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderEmptyState() {
    if (query.isPending) return <LoadingState />;
    if (query.isError) {
      return (
        <ErrorState
          title="Couldn’t load the history"
          message={describeReadFailure(view)}
          onRetry={retry}
        />
      );
    }
    if (filter !== 'all') {
      const filterLabel = LOGBOOK_FILTERS.find(({ value }) => value === filter)?.label;
      return (
        <MessageCard
          icon="search"
          title="Nothing matches"
          message={`There is nothing under ${filterLabel} for ${formatDateRange(dates)}.`}
        >
          <Button label="Show all types" variant="secondary" onPress={onClearFilter} />
        </MessageCard>
      );
    }
    return (
      <MessageCard
        icon="list"
        title="No records in this period"
        message={`Readings, insulin, carbs and exercise appear here as ${isOwner ? 'you go' : `${view.wearerName} records them`}.`}
      >
        {isOwner && <Button label="Log glucose" onPress={() => router.push('/log/glucose')} />}
      </MessageCard>
    );
  }

  function renderFooter() {
    if (!query.hasNextPage) return null;
    if (query.isError) return <RefreshFailedBanner onRetry={retry} />;
    return <LoadingState label="Loading earlier records" />;
  }

  return (
    <FlatList
      data={isFirstFrame ? takeFirstEntries(days, FIRST_FRAME_ENTRY_COUNT) : days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => (
        <HistoryDayCard
          day={item}
          title={formatRelativeDay(getDayStartMs(item.date, timeZone), nowMs, timeZone)}
          settings={settings}
          uploadProblems={uploadProblems}
        />
      )}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={7}
      onEndReached={() => void loadNextPage()}
      ListHeaderComponent={
        query.isRefetchError ? (
          <RefreshFailedBanner onRetry={retry} />
        ) : (
          <LastSyncBanner view={view} />
        )
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});
