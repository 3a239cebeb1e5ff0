import { StyleSheet } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { buildGlucoseLine, getGlucoseAxisBounds } from '../../lib/stats/glucoseLine';
import { createScale } from '../../lib/stats/scale';
import { GLUCOSE_LEVEL_MARKS } from '../../lib/theme/colors';
import {
  classifyGlucose,
  formatGlucoseValue,
  GLUCOSE_UNIT_LABELS,
  RANGE_HIGH_MGDL,
  RANGE_LOW_MGDL,
} from '../../lib/units/glucose';
import { useColors } from '../ui/useColors';
import { buildBarsPath, buildDotsPath } from './markPaths';
import { PlotFrame, PlotHeading } from './PlotFrame';
import { PlotLine } from './PlotMarks';
import { getDayBarWidth, getDayCenterMs, isDailyChart, type PlotProps } from './plotProps';

const HEIGHT = 140;
const INSET = 8;
const MAX_LARGE_DOT_COUNT = 24;
const LARGE_DOT_RADIUS = 4;
const HALO_RADIUS = 6;
const BAR_RADIUS = 4;

export function GlucosePlot(props: PlotProps) {
  const { analysis, settings, width, getX } = props;
  const colors = useColors();
  const { minMgdl, maxMgdl } = getGlucoseAxisBounds(analysis.summary);
  const getY = createScale([minMgdl, maxMgdl], [HEIGHT - INSET, INSET]);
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

  function buildRangesPath(hasLow: boolean) {
    const bars = days
      .filter(({ lowMgdl }) => (classifyGlucose(lowMgdl, settings) === 'low') === hasLow)
      .map(({ x, lowMgdl, highMgdl }) => ({ x, top: getY(highMgdl), bottom: getY(lowMgdl) }));
    return buildBarsPath(bars, barWidth, BAR_RADIUS);
  }

  function buildLevelPath(level: string) {
    const radius = isSparse ? LARGE_DOT_RADIUS : denseDotRadius;
    const levelDots = dots.filter((dot) => classifyGlucose(dot.valueMgdl, settings) === level);
    return buildDotsPath(levelDots.map((dot) => ({ ...dot, radius })));
  }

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
          <Path d={buildRangesPath(false)} fill={colors.outline} fillOpacity={0.45} />
          <Path d={buildRangesPath(true)} fill={colors.danger} fillOpacity={0.45} />
        </Svg>
        <PlotLine runs={runs} width={width} height={HEIGHT} color={colors.outline} />
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {isSparse && (
            <Path
              d={buildDotsPath(dots.map((dot) => ({ ...dot, radius: HALO_RADIUS })))}
              fill={colors.card}
            />
          )}
          {Object.entries(GLUCOSE_LEVEL_MARKS).map(([level, colorName]) => (
            <Path key={level} d={buildLevelPath(level)} fill={colors[colorName]} />
          ))}
        </Svg>
      </PlotFrame>
    </>
  );
}
