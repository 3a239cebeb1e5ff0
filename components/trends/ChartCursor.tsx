import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { createScale } from '../../lib/stats/scale';
import { radius, spacing } from '../../lib/theme/metrics';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { describeChartTime } from './chartReadout';
import { VALUE_AXIS_WIDTH } from './chartScales';
import type { PlotProps } from './plotProps';

/** Covers the plots. A tap or a drag shows the values at that time, and a tap on them hides them. */
export function ChartCursor({ analysis, settings, width, getX }: PlotProps) {
  const colors = useColors();
  const [touchedMs, setTouchedMs] = useState<number | null>(null);
  const { startMs, endMs } = analysis.summary.series;
  const getTimeMs = createScale([getX(startMs), getX(endMs)], [startMs, endMs]);
  const isInPeriod = touchedMs !== null && touchedMs >= startMs && touchedMs <= endMs;
  const readout = isInPeriod ? describeChartTime(analysis, touchedMs, settings) : null;

  function moveCursor({ nativeEvent }: GestureResponderEvent) {
    setTouchedMs(Math.min(Math.max(getTimeMs(nativeEvent.locationX), startMs), endMs));
  }

  return (
    <>
      {readout && (
        <View
          style={[
            styles.line,
            { left: VALUE_AXIS_WIDTH + getX(readout.timeMs), backgroundColor: colors.text },
          ]}
        />
      )}
      <View
        testID="chart-touch-area"
        style={[styles.touchArea, { width }]}
        onStartShouldSetResponder={() => true}
        onResponderMove={moveCursor}
        onResponderRelease={moveCursor}
        // A vertical drag hands the touch to the scroll view.
        onResponderTerminate={() => setTouchedMs(null)}
      />
      {readout && (
        <View
          style={[styles.readout, { backgroundColor: colors.text }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => setTouchedMs(null)}
        >
          <Text variant="caption" weight="bold" color="page" maxScale={1.3}>
            {readout.title}
          </Text>
          <Text variant="caption" color="page" maxScale={1.3}>
            {readout.detail}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', top: 0, bottom: 0, left: VALUE_AXIS_WIDTH },
  line: { position: 'absolute', top: spacing.lg, bottom: spacing.lg, width: 1 },
  readout: {
    position: 'absolute',
    top: -spacing.sm,
    left: -spacing.sm,
    right: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
