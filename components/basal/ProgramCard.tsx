import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BasalProgram } from '../../lib/api/types';
import { spacing } from '../../lib/theme/metrics';
import { formatRate } from '../../lib/units/insulin';
import { Card, Divider } from '../ui/Card';
import { LabelledValue } from '../ui/Figures';
import { Text } from '../ui/Text';
import { BasalGraph } from './BasalGraph';
import { describeDailyUnits, formatRateRange, formatSegmentHours } from './basalText';

interface ProgramCardProps {
  program: BasalProgram;
  badge?: ReactNode;
  hasSegmentList?: boolean;
  /** Actions under the graph. */
  children?: ReactNode;
}

export function ProgramCard({ program, badge, hasSegmentList, children }: ProgramCardProps) {
  const { name, segments } = program;
  return (
    <Card>
      <View>
        <View style={styles.header}>
          <Text role="heading" variant="subtitle" style={styles.name}>
            {name}
          </Text>
          {badge}
        </View>
        <Text variant="caption" color="secondary">
          {describeDailyUnits(segments)} · {formatRateRange(segments)}
        </Text>
      </View>
      <BasalGraph segments={segments} height={84} />
      {hasSegmentList && (
        <>
          <Divider />
          {segments.map(({ startHour, rateUh }, index) => (
            <LabelledValue
              key={startHour}
              label={formatSegmentHours(segments, index)}
              value={formatRate(rateUh)}
            />
          ))}
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
