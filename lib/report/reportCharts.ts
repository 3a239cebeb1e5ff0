import type { GlucoseUnit } from '../api/types';
import type { PeriodAnalysis } from '../stats/analysis';
import { getHourOfDay } from '../stats/calendar';
import { getGlucoseAxisBounds } from '../stats/glucoseLine';
import { formatCalendarDate } from '../stats/period';
import { createScale, type Scale } from '../stats/scale';
import { VERY_HIGH_MGDL, type PeriodSummary } from '../stats/summary';
import type { TimeOfDayProfile } from '../stats/timeOfDay';
import { formatHourOfDay } from '../units/dateFormat';
import { formatGlucoseValue, RANGE_HIGH_MGDL, RANGE_LOW_MGDL } from '../units/glucose';
import { formatNumber } from '../units/numbers';
import { markup, type Markup } from './markup';

const WIDTH = 700;
const PLOT_LEFT = 36;
const PLOT_WIDTH = WIDTH - PLOT_LEFT - 18;
const PLOT_TOP = 6;
const DAY_GLUCOSE_BOTTOM = 128;
const DAY_INSULIN_TOP = 144;
const DAY_INSULIN_BOTTOM = 196;
const TIME_OF_DAY_BOTTOM = 230;
const LABEL_ROW_HEIGHT = 18;
const MAX_DATE_LABEL_COUNT = 14;
const MAX_BAR_WIDTH = 26;

const roundCoordinate = (value: number) => Math.round(value * 10) / 10;

function createRoundedScale(domain: [number, number], range: [number, number]): Scale {
  const scale = createScale(domain, range);
  return (value) => roundCoordinate(scale(value));
}

function renderGridLine(y: number, label: string): Markup {
  return markup`<path class="grid" d="M${PLOT_LEFT} ${y}h${PLOT_WIDTH}"/>
    <text x="${PLOT_LEFT - 5}" y="${y + 3.5}" text-anchor="end">${label}</text>`;
}

function createGlucoseAxis(summary: PeriodSummary, unit: GlucoseUnit, bottom: number) {
  const { minMgdl, maxMgdl } = getGlucoseAxisBounds(summary);
  const toY = createRoundedScale([minMgdl, maxMgdl], [bottom, PLOT_TOP]);
  const bandHeight = roundCoordinate(toY(RANGE_LOW_MGDL) - toY(RANGE_HIGH_MGDL));
  const ticksMgdl = new Set([RANGE_LOW_MGDL, RANGE_HIGH_MGDL, VERY_HIGH_MGDL, maxMgdl]);
  const axis = markup`<rect class="band" x="${PLOT_LEFT}" y="${toY(RANGE_HIGH_MGDL)}"
      width="${PLOT_WIDTH}" height="${bandHeight}"/>
    ${[...ticksMgdl].map((tick) => renderGridLine(toY(tick), formatGlucoseValue(tick, unit)))}`;
  return { toY, axis };
}

/** Lows, highs and the rest differ in shape, so that they stay apart in black and white. */
function renderReadingMark(x: number, y: number, valueMgdl: number, size: number): Markup {
  if (valueMgdl < RANGE_LOW_MGDL) {
    const side = size * 3;
    return markup`<path class="low" d="M${x} ${y + side / 2}l${side / 2} ${-side}h${-side}z"/>`;
  }
  const className = valueMgdl > RANGE_HIGH_MGDL ? 'high' : 'in-range';
  return markup`<circle class="${className}" cx="${x}" cy="${y}" r="${size}"/>`;
}

function getMarkSize(readingCount: number): number {
  if (readingCount > 3000) return 0.5;
  return readingCount > 250 ? 1.5 : 2.5;
}

function renderChart(bottom: number, label: string, content: Markup): Markup {
  return markup`<svg class="chart" viewBox="0 0 ${WIDTH} ${bottom + LABEL_ROW_HEIGHT}" role="img"
    aria-label="${label}">${content}</svg>`;
}

function renderAxisLabel(x: number, bottom: number, label: string): Markup {
  return markup`<text x="${x}" y="${bottom + 14}" text-anchor="middle">${label}</text>`;
}

/** Draws each day as a column: its readings in time order above its insulin. */
export function renderDayChart(
  { summary, days, timeZone }: PeriodAnalysis,
  unit: GlucoseUnit,
): Markup {
  const { toY, axis } = createGlucoseAxis(summary, unit, DAY_GLUCOSE_BOTTOM);
  const toX = createRoundedScale([0, days.length], [PLOT_LEFT, PLOT_LEFT + PLOT_WIDTH]);
  const maxInsulinU = Math.ceil(Math.max(1, ...days.map((day) => day.insulinU)) / 10) * 10;
  const toBarHeight = createRoundedScale(
    [0, maxInsulinU],
    [0, DAY_INSULIN_BOTTOM - DAY_INSULIN_TOP],
  );
  const barWidth = roundCoordinate(Math.min(MAX_BAR_WIDTH, (0.7 * PLOT_WIDTH) / days.length));
  const labelStep = Math.ceil(days.length / MAX_DATE_LABEL_COUNT);
  const markSize = getMarkSize(summary.readingCount);

  const columns = days.map((day, index) => {
    const toDayX = (timeMs: number) => toX(index + getHourOfDay(timeMs, timeZone) / 24);
    const centerX = toX(index + 0.5);
    const renderBar = (className: string, fromU: number, toU: number) =>
      markup`<rect class="${className}" x="${centerX - barWidth / 2}" width="${barWidth}"
        y="${DAY_INSULIN_BOTTOM - toBarHeight(toU)}" height="${toBarHeight(toU - fromU)}"/>`;
    const hasLabel = index % labelStep === 0;
    return markup`
      ${hasLabel && markup`<path class="grid" d="M${toX(index)} ${PLOT_TOP}V${DAY_GLUCOSE_BOTTOM}"/>`}
      ${day.series.glucose.map(({ timeMs, valueMgdl }) =>
        renderReadingMark(toDayX(timeMs), toY(valueMgdl), valueMgdl, markSize),
      )}
      ${renderBar('basal', 0, day.basalU)}${renderBar('bolus', day.basalU, day.insulinU)}
      ${hasLabel && renderAxisLabel(centerX, DAY_INSULIN_BOTTOM, formatCalendarDate(day.date))}`;
  });
  const insulinAxis = [
    renderGridLine(DAY_INSULIN_TOP, `${formatNumber(maxInsulinU)} U`),
    renderGridLine(DAY_INSULIN_BOTTOM, '0'),
  ];
  const label = 'Glucose readings and insulin by day';
  return renderChart(DAY_INSULIN_BOTTOM, label, markup`${axis}${insulinAxis}${columns}`);
}

export function renderTimeOfDayChart(
  { points, blocks }: TimeOfDayProfile,
  summary: PeriodSummary,
  unit: GlucoseUnit,
): Markup {
  const { toY, axis } = createGlucoseAxis(summary, unit, TIME_OF_DAY_BOTTOM);
  const toX = createRoundedScale([0, 24], [PLOT_LEFT, PLOT_LEFT + PLOT_WIDTH]);
  const boxes = blocks.map(({ startHour, endHour, quartiles }) => {
    if (!quartiles) return null;
    const [left, right] = [toX(startHour + 0.1), toX(endHour - 0.1)];
    const [top, bottom] = [toY(quartiles.upperMgdl), toY(quartiles.lowerMgdl)];
    return markup`<path class="quartiles" d="M${left} ${top}H${right}V${bottom}H${left}z"/>
      <path class="median" d="M${left} ${toY(quartiles.medianMgdl)}H${right}"/>`;
  });
  const marks = points.map(({ hourOfDay, reading: { valueMgdl } }) =>
    renderReadingMark(toX(hourOfDay), toY(valueMgdl), valueMgdl, getMarkSize(points.length)),
  );
  const labels = [0, ...blocks.map((block) => block.endHour)].map((hour) =>
    renderAxisLabel(toX(hour), TIME_OF_DAY_BOTTOM, formatHourOfDay(hour)),
  );
  const content = markup`${axis}${marks}${boxes}${labels}`;
  return renderChart(TIME_OF_DAY_BOTTOM, 'Glucose readings by time of day', content);
}

function renderLegendItem(symbol: Markup, label: string): Markup {
  return markup`<span><svg viewBox="0 0 10 10" aria-hidden="true">${symbol}</svg>${label}</span>`;
}

export const GLUCOSE_LEGEND = [
  renderLegendItem(renderReadingMark(5, 5, RANGE_LOW_MGDL - 1, 3), 'Low'),
  renderLegendItem(renderReadingMark(5, 5, RANGE_LOW_MGDL, 3), 'In range'),
  renderLegendItem(renderReadingMark(5, 5, RANGE_HIGH_MGDL + 1, 3), 'High'),
];

export const INSULIN_LEGEND = [
  renderLegendItem(markup`<rect class="bolus" width="10" height="10"/>`, 'Bolus'),
  renderLegendItem(markup`<rect class="basal" width="10" height="10"/>`, 'Basal'),
];
