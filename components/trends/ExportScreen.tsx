import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { RecordSet } from '../../lib/api/recordSet';
import { buildCareReport } from '../../lib/report/careReport';
import { buildLogbookCsv } from '../../lib/report/csv';
import { buildExportFileName, DEFAULT_REPORT_DAYS } from '../../lib/report/reportInput';
import { analyzePeriod } from '../../lib/stats/analysis';
import { formatDateRange, getPeriodDates, type PeriodSelection } from '../../lib/stats/period';
import { spacing } from '../../lib/theme/metrics';
import { LastSyncBanner } from '../history/LastSyncBanner';
import { PeriodButton } from '../history/PeriodButton';
import { describeReadFailure, type RecordView } from '../history/RecordViewProvider';
import { RefreshFailedBanner } from '../history/RefreshFailedBanner';
import { useServices } from '../hooks/useServices';
import { RowGroup } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { MessageCard, QueryContent } from '../ui/States';
import { useColors } from '../ui/useColors';
import { TrendChart } from './TrendChart';
import { TrendSummary } from './TrendSummary';
import { usePeriodRecords } from './usePeriodRecords';

type ExportFormat = (typeof EXPORT_FORMATS)[number]['format'];

const EXPORT_FORMATS = [
  {
    format: 'pdf',
    icon: 'document-text',
    title: 'Care report',
    detail: 'PDF with a one-page summary',
  },
  { format: 'csv', icon: 'grid', title: 'Spreadsheet', detail: 'CSV with every record' },
  { format: 'png', icon: 'image', title: 'Trend image', detail: 'The picture below' },
] as const;

export function ExportScreen({ view }: { view: RecordView }) {
  const { wearerName, settings, lastSyncAt } = view;
  const { unit, timeZone } = settings;
  const { fileSharing } = useServices().adapters;
  const colors = useColors();
  const imageView = useRef<View>(null);
  const [selection, setSelection] = useState<PeriodSelection>({
    kind: 'lastDays',
    dayCount: DEFAULT_REPORT_DAYS,
  });
  const { query, period, nowMs } = usePeriodRecords(view, selection);

  const sharing = useMutation({
    async mutationFn({ format, records }: { format: ExportFormat; records: RecordSet }) {
      const fileName = buildExportFileName(period, timeZone, format);
      const input = { wearerName, records, period, unit, nowMs, lastSyncAt };
      if (format === 'pdf') return fileSharing.sharePdf(fileName, buildCareReport(input));
      if (format === 'csv') return fileSharing.shareCsv(fileName, buildLogbookCsv(input));
      if (!imageView.current) throw new Error('imageView is not mounted');
      return fileSharing.shareViewImage(fileName, imageView.current);
    },
  });

  function renderExports(records: RecordSet) {
    const analysis = analyzePeriod(records, period, timeZone);
    if (!analysis.summary.hasData) {
      return (
        <MessageCard
          icon="document-text"
          title="Nothing to export"
          message="There are no records in this period. Choose another one above."
        />
      );
    }
    return (
      <>
        <RowGroup>
          {EXPORT_FORMATS.map(({ format, ...rowProps }) => (
            <Row
              key={format}
              {...rowProps}
              trailing={
                sharing.isPending && sharing.variables.format === format ? (
                  <ActivityIndicator color={colors.brand} aria-label="Preparing the file" />
                ) : (
                  <Icon name="share-outline" color="brand" />
                )
              }
              onPress={() => !sharing.isPending && sharing.mutate({ format, records })}
            />
          ))}
        </RowGroup>
        <FieldMessage
          error={
            sharing.isError
              ? 'The file couldn’t be made. Check the phone’s free storage and try again.'
              : null
          }
          hint="These files hold health data. Share them only with people you trust."
        />
        <View
          ref={imageView}
          collapsable={false}
          style={[styles.image, { backgroundColor: colors.page }]}
        >
          <SectionHeader
            title={wearerName}
            detail={formatDateRange(getPeriodDates(period, timeZone), 'fullDate')}
          />
          <TrendChart analysis={analysis} settings={settings} />
          <TrendSummary analysis={analysis} unit={unit} />
        </View>
      </>
    );
  }

  return (
    <Screen title="Export for care staff">
      <PeriodButton selection={selection} timeZone={timeZone} onSelect={setSelection} />
      {query.isRefetchError ? (
        <RefreshFailedBanner onRetry={() => void query.refetch()} />
      ) : (
        <LastSyncBanner view={view} />
      )}
      <QueryContent
        query={query}
        errorTitle="Couldn’t load the records"
        errorMessage={describeReadFailure(view)}
      >
        {renderExports}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: {
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
});
