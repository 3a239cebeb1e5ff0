import { router } from 'expo-router';
import { useState } from 'react';

import { analyzePeriod } from '../../lib/stats/analysis';
import { formatPeriodSelection, type PeriodSelection } from '../../lib/stats/period';
import { WearerSelector } from '../guardian/WearerSelector';
import { LastSyncBanner } from '../history/LastSyncBanner';
import { PeriodDialog } from '../history/PeriodDialog';
import { describeReadFailure, type RecordView } from '../history/RecordViewProvider';
import { RefreshFailedBanner } from '../history/RefreshFailedBanner';
import { Button } from '../ui/Button';
import { Chips, type ChipOption } from '../ui/Chips';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { MessageCard, QueryContent } from '../ui/States';
import { TrendChart } from './TrendChart';
import { TrendSummary } from './TrendSummary';
import { usePeriodRecords } from './usePeriodRecords';

type PeriodChoice = 'last24Hours' | 'custom' | number;

const PERIOD_OPTIONS: ChipOption<PeriodChoice>[] = [
  { value: 'last24Hours', label: '24 h' },
  { value: 7, label: '7 d' },
  { value: 30, label: '30 d' },
  { value: 90, label: '90 d' },
  { value: 'custom', label: 'Choose dates', icon: 'calendar-outline' },
];

function toPeriodChoice(selection: PeriodSelection): PeriodChoice {
  const choice = selection.kind === 'lastDays' ? selection.dayCount : selection.kind;
  return PERIOD_OPTIONS.some(({ value }) => value === choice) ? choice : 'custom';
}

export function TrendsScreen({ view }: { view: RecordView }) {
  const { settings } = view;
  const [selection, setSelection] = useState<PeriodSelection>({ kind: 'last24Hours' });
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { query, period } = usePeriodRecords(view, selection);
  const choice = toPeriodChoice(selection);

  function choosePeriod(nextChoice: PeriodChoice) {
    if (nextChoice === 'custom') setIsChoosingDates(true);
    else if (nextChoice === 'last24Hours') setSelection({ kind: nextChoice });
    else setSelection({ kind: 'lastDays', dayCount: nextChoice });
  }

  const exportButton = (
    <IconButton
      icon="share-outline"
      label="Export for care staff"
      isTinted
      onPress={() => router.push('/export')}
    />
  );
  return (
    <Screen title="Trends" isTab headerAction={exportButton}>
      {!view.isOwner && <WearerSelector />}
      <Chips label="Period" options={PERIOD_OPTIONS} value={choice} onChange={choosePeriod} />
      {choice === 'custom' && <SectionHeader title={formatPeriodSelection(selection)} />}
      {query.isRefetchError ? (
        <RefreshFailedBanner onRetry={() => void query.refetch()} />
      ) : (
        <LastSyncBanner view={view} />
      )}
      <QueryContent
        query={query}
        errorTitle="Couldn’t load the trends"
        errorMessage={describeReadFailure(view)}
      >
        {(records) => {
          const analysis = analyzePeriod(records, period, settings.timeZone);
          if (!analysis.summary.hasData) {
            return (
              <MessageCard
                icon="trending-up"
                title="No data for this period"
                message="Trends appear once there are readings, insulin, carbs or exercise."
              >
                <Button
                  label="Choose another period"
                  variant="secondary"
                  onPress={() => setIsChoosingDates(true)}
                />
              </MessageCard>
            );
          }
          return (
            <>
              <TrendChart
                key={formatPeriodSelection(selection)}
                analysis={analysis}
                settings={settings}
              />
              <TrendSummary analysis={analysis} unit={settings.unit} />
            </>
          );
        }}
      </QueryContent>
      {isChoosingDates && (
        <PeriodDialog
          selection={selection}
          timeZone={settings.timeZone}
          onSelect={setSelection}
          onDismiss={() => setIsChoosingDates(false)}
        />
      )}
    </Screen>
  );
}
