import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DisplaySettings } from '../../lib/report/recordDescription';
import type { PeriodAnalysis } from '../../lib/stats/analysis';
import { describePeriodSummary } from '../../lib/stats/figures';
import { createScale } from '../../lib/stats/scale';
import { spacing } from '../../lib/theme/metrics';
import { Card } from '../ui/Card';
import { ChartCursor } from './ChartCursor';
import { listTimeTicks, VALUE_AXIS_WIDTH } from './chartScales';
import { EntryMarkers } from './EntryMarkers';
import { GlucosePlot } from './GlucosePlot';
import { InsulinDailyPlot, InsulinDetailPlot } from './InsulinPlots';
import { PlotFrame, PlotLabel } from './PlotFrame';
import { isDailyChart } from './plotProps';

interface TrendChartProps {
  analysis: PeriodAnalysis;
  settings: DisplaySettings;
}

/** Keeps a dot at either end of the period inside the plot. */
const TIME_INSET = 6;
const TIME_AXIS_HEIGHT = 20;

/** Glucose, carbs, exercise and insulin on one time axis. */
export function TrendChart({ analysis, settings }: TrendChartProps) {
  // The screen's and the card's padding give the width before the first layout reports it.
  const expectedWidth = useWindowDimensions().width - 4 * spacing.md;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = (measuredWidth || expectedWidth) - VALUE_AXIS_WIDTH;
  const { startMs, endMs } = analysis.summary.series;
  const getX = createScale([startMs, endMs], [TIME_INSET, width - TIME_INSET]);
  const plotProps = { analysis, settings, width, getX };

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={describePeriodSummary(analysis.summary, settings.unit)}
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
        style={styles.plots}
      >
        <GlucosePlot {...plotProps} />
        <EntryMarkers {...plotProps} />
        {isDailyChart(analysis) ? (
          <InsulinDailyPlot {...plotProps} />
        ) : (
          <InsulinDetailPlot {...plotProps} />
        )}
        <PlotFrame height={TIME_AXIS_HEIGHT}>
          {listTimeTicks(analysis).map(({ timeMs, label }) => (
            <PlotLabel key={timeMs} x={getX(timeMs)} top={spacing.xs}>
              {label}
            </PlotLabel>
          ))}
        </PlotFrame>
        <ChartCursor {...plotProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plots: { gap: 4 },
});
