import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { HistoryDay } from '../../lib/records/historyPages';
import type { UploadProblem } from '../../lib/records/recordSource';
import { joinDetails, type DisplaySettings } from '../../lib/report/recordDescription';
import { describeRecord } from '../../lib/report/recordText';
import { getDayStartMs } from '../../lib/stats/calendar';
import { formatInsulinTotal } from '../../lib/stats/figures';
import { spacing } from '../../lib/theme/metrics';
import { formatRelativeDay, formatTime } from '../../lib/units/dateFormat';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { UPLOAD_PROBLEM_LABELS } from './useUploadProblems';

interface HistoryDayCardProps {
  day: HistoryDay;
  settings: DisplaySettings;
  uploadProblems: Record<string, UploadProblem>;
  nowMs: number;
}

export function HistoryDayCard({ day, settings, uploadProblems, nowMs }: HistoryDayCardProps) {
  const { timeZone } = settings;
  return (
    <View style={styles.day}>
      <SectionHeader
        title={formatRelativeDay(getDayStartMs(day.date, timeZone), nowMs, timeZone)}
        detail={joinDetails(
          day.insulinU > 0 && `${formatInsulinTotal(day.insulinU)} U`,
          day.carbsG > 0 && `${day.carbsG} g`,
        )}
      />
      <RowGroup>
        {day.entries.map((entry) => {
          const { table, payload, timeMs } = entry;
          const { title, detail, icon, tone } = describeRecord(entry, settings);
          const problem = uploadProblems[payload.id];
          return (
            <Row
              key={table + payload.id}
              title={title}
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
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
});
