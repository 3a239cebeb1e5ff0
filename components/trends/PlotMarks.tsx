import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

export interface PlotPoint {
  x: number;
  y: number;
}

interface PlotSize {
  width: number;
  height: number;
}

interface PlotLineProps extends PlotSize {
  /** Runs of joined points, left to right. The space between runs stays open. */
  runs: PlotPoint[][];
  color: string;
  /** Fills the area under a line of one run. */
  fillColor?: string;
}

interface PlotBarsProps extends PlotSize {
  /** The centre and top of each bar, left to right. */
  bars: PlotPoint[];
  barWidth: number;
  color: string;
}

/** gifted-charts leaves this much room above its plot area. */
const CHART_TOP_PADDING = 10;

/** gifted-charts has no time axis, so it draws bare marks at positions that our scales give. */
const BARE_CHART = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: CHART_TOP_PADDING,
  endSpacing: 0,
  noOfSections: 1,
};

export function PlotLine({ runs, width, height, color, fillColor }: PlotLineProps) {
  const points = runs.flat();
  const [firstPoint] = points;
  if (!firstPoint || points.length < 2) return null;

  const data = points.map(({ x, y }, index) => ({
    value: height - y,
    spacing: (points[index + 1]?.x ?? x) - x,
  }));
  const gaps = runs.slice(1).map((run) => {
    const endIndex = points.findIndex((point) => point === run[0]);
    return { startIndex: endIndex - 1, endIndex, color: 'transparent' };
  });
  return (
    <View aria-hidden style={styles.layer}>
      <LineChart
        {...BARE_CHART}
        data={data}
        width={width}
        height={height}
        maxValue={height}
        initialSpacing={firstPoint.x}
        lineSegments={gaps.length > 0 ? gaps : undefined}
        color={color}
        thickness={2}
        hideDataPoints
        areaChart={fillColor !== undefined}
        startFillColor={fillColor}
        endFillColor={fillColor}
        startOpacity={1}
        endOpacity={1}
      />
    </View>
  );
}

export function PlotBars({ bars, width, height, barWidth, color }: PlotBarsProps) {
  const [firstBar] = bars;
  if (!firstBar) return null;

  const data = bars.map(({ x, y }, index) => ({
    value: height - y,
    spacing: (bars[index + 1]?.x ?? x + barWidth) - x - barWidth,
  }));
  // BarChart applies initialSpacing twice, so the layer itself is offset instead.
  const left = firstBar.x - barWidth / 2;
  return (
    <View aria-hidden style={[styles.layer, { left }]}>
      <BarChart
        {...BARE_CHART}
        data={data}
        width={width - left}
        height={height}
        maxValue={height}
        initialSpacing={0}
        barWidth={barWidth}
        barBorderRadius={Math.min(barWidth / 3, 3)}
        frontColor={color}
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: -CHART_TOP_PADDING,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
