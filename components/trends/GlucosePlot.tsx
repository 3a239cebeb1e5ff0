import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { buildGlucoseLine, getGlucoseAxisBounds } from '../../lib/stats/glucoseLine';
import { GLUCOSE_LEVEL_MARKS } from '../../lib/theme/colors';
import {
  classifyGlucose,
  formatGlucoseValue,
  GLUCOSE_UNIT_LABELS,
  RANGE_HIGH_MGDL,
  RANGE_LOW_MGDL,
} from '../../lib/units/glucose';
import { useColors } from '../ui/useColors';
import { createScale } from './chartScales';
import { PlotFrame, PlotHeading } from './PlotFrame';
import { PlotLine } from './PlotMarks';
import { getDayBarWidth, getDayCenterMs, isDailyChart, type PlotProps } from './plotProps';

const HEIGHT = 140;
const INSET = 8;
const MAX_LARGE_DOT_COUNT = 24;

export function GlucosePlot(props: PlotProps) {
  const { analysis, settings, width, getX } = props;
  const colors = useColors();
  const { minMgdl, maxMgdl } = getGlucoseAxisBounds(analysis.summary);
  const getY = createScale([minMgdl, maxMgdl], [HEIGHT - INSET, INSET]);
  const getColor = (valueMgdl: number) =>
    colors[GLUCOSE_LEVEL_MARKS[classifyGlucose(valueMgdl, settings)]];
  const isDaily = isDailyChart(analysis);
  const barWidth = getDayBarWidth(props);

  const days = (isDaily ? analysis.days : []).flatMap((day) => {
    const { minMgdl: lowMgdl, maxMgdl: highMgdl, averageMgdl } = day;
    if (lowMgdl === null || highMgdl === null || averageMgdl === null) return [];
    return [{ x: getX(getDayCenterMs(day)), lowMgdl, highMgdl, averageMgdl }];
  });
  const runs = (isDaily ? [] : buildGlucoseLine(analysis.summary.series.glucose)).map((run) =>
    run.map(({ timeMs, valueMgdl }) => ({ x: getX(timeMs), y: getY(valueMgdl), valueMgdl })),
  );
  const dots = isDaily
    ? days.map(({ x, averageMgdl }) => ({ x, y: getY(averageMgdl), valueMgdl: averageMgdl }))
    : runs.flat();
  const isSparse = dots.length <= MAX_LARGE_DOT_COUNT;
  const denseDotRadius = isDaily ? Math.min(3, barWidth / 2 + 0.75) : 3;
  const unitLabel = GLUCOSE_UNIT_LABELS[settings.unit];

  return (
    <>
      <PlotHeading title="Glucose" unit={isDaily ? `range and average, ${unitLabel}` : unitLabel} />
      <PlotFrame
        height={HEIGHT}
        valueLabels={[RANGE_LOW_MGDL, RANGE_HIGH_MGDL, maxMgdl].map((valueMgdl) => ({
          y: getY(valueMgdl),
          label: formatGlucoseValue(valueMgdl, settings.unit),
        }))}
      >
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Line x2={width} y1={INSET} y2={INSET} stroke={colors.divider} strokeDasharray="4 4" />
          <Rect
            y={getY(RANGE_HIGH_MGDL)}
            width={width}
            height={getY(RANGE_LOW_MGDL) - getY(RANGE_HIGH_MGDL)}
            rx={6}
            fill={colors.inRangeTint}
          />
          {days.map(({ x, lowMgdl, highMgdl }) => (
            <Rect
              key={x}
              x={x - barWidth / 2}
              y={getY(highMgdl)}
              width={barWidth}
              height={getY(lowMgdl) - getY(highMgdl)}
              rx={Math.min(barWidth / 2, 4)}
              fill={classifyGlucose(lowMgdl, settings) === 'low' ? colors.danger : colors.outline}
              fillOpacity={0.45}
            />
          ))}
        </Svg>
        <PlotLine runs={runs} width={width} height={HEIGHT} color={colors.outline} />
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {dots.map(({ x, y, valueMgdl }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={isSparse ? 5 : denseDotRadius}
              fill={getColor(valueMgdl)}
              stroke={colors.card}
              strokeWidth={isSparse ? 2 : 0}
            />
          ))}
        </Svg>
      </PlotFrame>
    </>
  );
}
