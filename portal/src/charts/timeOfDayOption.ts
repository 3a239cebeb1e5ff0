import type { CustomSeriesOption, ScatterSeriesOption } from 'echarts/charts';

import { formatDateAndTime, type DisplaySettings } from '../../../lib/report/recordDescription';
import { formatGlucoseSpan } from '../../../lib/stats/figures';
import { formatTimeBlock } from '../../../lib/stats/figureTables';
import type { PeriodSummary } from '../../../lib/stats/summary';
import type { TimeOfDayProfile } from '../../../lib/stats/timeOfDay';
import { GLUCOSE_LEVEL_MARKS, type Colors } from '../../../lib/theme/colors';
import { formatHourOfDay } from '../../../lib/units/dateFormat';
import { classifyGlucose, formatGlucose, formatReading } from '../../../lib/units/glucose';
import { formatCount } from '../../../lib/units/numbers';
import {
  createBaseOption,
  createGlucoseAxis,
  createRangeBand,
  createTooltip,
  createValueAxis,
  type ChartOption,
} from './chartOptions';

const HOUR_TICKS = [0, 6, 12, 18, 24];
const BOX_INSET_HOURS = 0.12;
/** Past this many dots, a series is drawn as one path and its dots shrink. */
const DENSE_POINT_COUNT = 1500;

function createDotSeries(
  { points }: TimeOfDayProfile,
  settings: DisplaySettings,
  colors: Colors,
): ScatterSeriesOption[] {
  const isDense = points.length > DENSE_POINT_COUNT;
  return Object.entries(GLUCOSE_LEVEL_MARKS).map(([level, colorName]) => {
    const levelPoints = points.filter(
      ({ reading }) => classifyGlucose(reading.valueMgdl, settings) === level,
    );
    const coordinates = new Float32Array(levelPoints.length * 2);
    levelPoints.forEach(({ hourOfDay, reading }, index) => {
      coordinates[index * 2] = hourOfDay;
      coordinates[index * 2 + 1] = reading.valueMgdl;
    });
    return {
      type: 'scatter',
      dimensions: ['x', 'y'],
      data: coordinates,
      large: isDense,
      largeThreshold: 0,
      // The axes hold every reading, so the test per dot would only cost time.
      clip: false,
      progressive: 0,
      symbolSize: isDense ? 2.5 : 7,
      cursor: 'default',
      itemStyle: { color: colors[colorName], opacity: isDense ? 0.45 : 0.8 },
      tooltip: createTooltip(levelPoints, ({ reading }) => [
        formatReading(reading, settings.unit),
        formatDateAndTime(reading.timeMs, settings.timeZone),
      ]),
    };
  });
}

function createQuartileSeries(
  { blocks, points }: TimeOfDayProfile,
  { unit }: DisplaySettings,
  colors: Colors,
): CustomSeriesOption {
  const boxes = blocks.flatMap(({ quartiles, ...block }) =>
    quartiles ? [{ ...block, quartiles }] : [],
  );
  return {
    type: 'custom',
    // Dense dots would bury the boxes; sparse ones must stay on top to be hovered.
    z: points.length > DENSE_POINT_COUNT ? 3 : 1,
    data: boxes.map((box) => [box.startHour, box.quartiles.medianMgdl]),
    renderItem({ dataIndex }, api) {
      const box = boxes[dataIndex];
      if (!box) return null;
      const { lowerMgdl, medianMgdl, upperMgdl } = box.quartiles;
      const [left = 0, top = 0] = api.coord([box.startHour + BOX_INSET_HOURS, upperMgdl]);
      const [right = 0, bottom = 0] = api.coord([box.endHour - BOX_INSET_HOURS, lowerMgdl]);
      const [, medianY = 0] = api.coord([box.startHour, medianMgdl]);
      const createRect = (y: number, height: number, opacity: number) => ({
        type: 'rect' as const,
        shape: { x: left, y, width: right - left, height, r: 7 },
        style: { fill: colors.brand, opacity },
        cursor: 'default',
      });
      const children = [createRect(top, bottom - top, 0.2), createRect(medianY - 1.5, 3, 1)];
      return { type: 'group', children };
    },
    tooltip: createTooltip(boxes, (box) => [
      `${formatTimeBlock(box)} · ${formatCount(box.readingCount, 'reading')}`,
      `Median ${formatGlucose(box.quartiles.medianMgdl, unit)}`,
      `Middle 50%: ${formatGlucoseSpan(box.quartiles.lowerMgdl, box.quartiles.upperMgdl, unit)}`,
    ]),
  };
}

export function buildTimeOfDayOption(
  profile: TimeOfDayProfile,
  summary: PeriodSummary,
  settings: DisplaySettings,
  colors: Colors,
): ChartOption {
  return {
    ...createBaseOption(colors),
    xAxis: {
      ...createValueAxis(colors, { min: 0, max: 24 }, HOUR_TICKS, formatHourOfDay),
      splitLine: { show: false },
    },
    yAxis: createGlucoseAxis(colors, summary, settings.unit),
    series: [
      createRangeBand(colors),
      createQuartileSeries(profile, settings, colors),
      ...createDotSeries(profile, settings, colors),
    ],
  };
}
