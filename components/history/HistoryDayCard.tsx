import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryDay } from '../../lib/records/historyPages';
import type { UploadProblem } from '../../lib/records/recordSource';
import { joinDetails, type DisplaySettings } from '../../lib/report/recordDescription';
import { describeRecord } from '../../lib/report/recordText';
import { formatInsulinTotal } from '../../lib/stats/figures';
import { spacing } from '../../lib/theme/metrics';
import { formatTime } from '../../lib/units/dateFormat';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { UPLOAD_PROBLEM_LABELS } from './useUploadProblems';

interface HistoryDayCardProps {
  day: HistoryDay;
  title: string;
  settings: DisplaySettings;
  uploadProblems: Record<string, UploadProblem> | undefined;
}

/** Memoised, since the list renders again on every page, scroll step and commit. */
export const HistoryDayCard = memo(function HistoryDayCard({
  day,
  title,
  settings,
  uploadProblems,
}: HistoryDayCardProps) {
  const { timeZone } = settings;
  return (
    <View testID="history-day" style={styles.day}>
      <SectionHeader
        title={title}
        detail={joinDetails(
          day.insulinU > 0 && `${formatInsulinTotal(day.insulinU)} U`,
          day.carbsG > 0 && `${day.carbsG} g`,
        )}
      />
      <RowGroup>
        {day.entries.map((entry) => {
          const { table, payload, timeMs } = entry;
          const { title: rowTitle, detail, icon, tone } = describeRecord(entry, settings);
          const problem = uploadProblems?.[payload.id];
          return (
            <Row
              key={table + payload.id}
              title={rowTitle}
              detail={joinDetails(detail, problem && UPLOAD_PROBLEM_LABELS[problem.status])}
              detailColor={problem?.status === 'failed' ? 'warning' : 'secondary'}
              icon={icon}
              tone={tone}
              trailing={formatTime(timeMs, timeZone)}
              onPress={() => router.push(`/record/${table}/${payload.id}?timeMs=${timeMs}`)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
});
