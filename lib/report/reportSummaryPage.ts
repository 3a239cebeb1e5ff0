import type { BasalEvent, Settings } from '../api/types';
import { calculateDailyUnits } from '../dosing/basalProgram';
import type { PeriodAnalysis } from '../stats/analysis';
import {
  formatBandRange,
  formatFigure,
  formatPercentValue,
  formatSummaryFigures,
  GLUCOSE_BANDS,
  type Figure,
} from '../stats/figures';
import { formatDate, formatHourOfDay, formatShortDateTime } from '../units/dateFormat';
import {
  formatGlucose,
  formatReadingValue,
  GLUCOSE_UNIT_LABELS,
  RANGE_LOW_MGDL,
} from '../units/glucose';
import { formatDose, formatRate, formatRateValue } from '../units/insulin';
import { formatCount, formatNumber } from '../units/numbers';
import { formatDuration, isStale, MINUTE_MS } from '../units/time';
import { markup, renderTable, type Markup } from './markup';
import { joinDetails } from './recordDescription';
import { GLUCOSE_LEGEND, INSULIN_LEGEND, renderDayChart } from './reportCharts';
import type { ReportInput } from './reportInput';

/** These limits keep the summary on one page of Letter paper. */
const MAX_LISTED_LOWS = 12;
const MAX_LISTED_GAPS = 6;

/** Returns the `count` items of lowest rank, in their original order. */
function selectLowestRanked<Item>(items: Item[], count: number, getRank: (item: Item) => number) {
  const selectedItems = new Set(
    [...items].sort((left, right) => getRank(left) - getRank(right)).slice(0, count),
  );
  return items.filter((item) => selectedItems.has(item));
}

function renderFigure(label: string, { value, unit }: Omit<Figure, 'label'>, note: string): Markup {
  return markup`<div><dt>${label}</dt>
    <dd><strong>${value}</strong> ${unit}</dd><dd class="note">${note}</dd></div>`;
}

/** After the last sync the timeline assumes the program, and then a patch that expired. */
function describeMissingSync({ period, timeZone }: PeriodAnalysis, { lastSyncAt }: ReportInput) {
  if (!lastSyncAt || !isStale(lastSyncAt, period.end.getTime())) return null;
  const timeText = formatShortDateTime(Date.parse(lastSyncAt), timeZone);
  return `The phone last synced ${timeText}: later entries are missing, and later basal is assumed.`;
}

function renderKeyFigures(analysis: PeriodAnalysis, input: ReportInput): Markup {
  const { unit } = input;
  const { readingCount, injectionU } = analysis.summary;
  const figures = formatSummaryFigures(analysis, unit);
  const { insulin, basal, bolus, carbs, exercise } = figures.daily ?? figures.totals;
  const scope = figures.daily ? 'Daily' : 'Total';
  const readingsText = readingCount ? `of ${formatCount(readingCount, 'reading')}` : 'No readings';
  const spanText = figures.glucoseSpan ? `Min–max ${figures.glucoseSpan}` : 'No readings';
  const notes = [
    figures.dailyNote,
    figures.unconfirmedNote,
    injectionU > 0 && `Boluses include ${formatDose(injectionU)} injected over the period.`,
  ];
  return markup`<dl class="figures">
      ${renderFigure('Readings in range', figures.inRange, readingsText)}
      ${renderFigure('Average glucose', figures.average, spanText)}
      ${renderFigure(`${scope} insulin`, insulin, `${basal.value} basal · ${bolus.value} bolus`)}
      ${renderFigure(`${scope} carbs`, carbs, `${formatFigure(exercise)} exercise`)}
    </dl>
    <p class="note"><b>${describeMissingSync(analysis, input)}</b> ${notes.filter(Boolean).join(' ')}</p>`;
}

function renderBands({ summary }: PeriodAnalysis, { unit }: ReportInput): Markup {
  if (summary.readingCount === 0) return markup`<p>No readings in this period.</p>`;
  const rows = [...GLUCOSE_BANDS].reverse().map(({ band, label }) => {
    const count = summary.bandCounts[band];
    return [
      markup`${label} <span class="note">${formatBandRange(band, unit)}</span>`,
      markup`<svg class="share" viewBox="0 0 ${summary.readingCount} 1" preserveAspectRatio="none"
        aria-hidden="true"><rect class="${band}" width="${count}" height="1"/></svg>`,
      markup`<b>${formatPercentValue(count, summary.readingCount)}%</b>`,
      count,
    ];
  });
  return renderTable('bands', null, rows);
}

function renderLows({ summary, timeZone }: PeriodAnalysis, { unit }: ReportInput): Markup {
  if (summary.readingCount === 0) return markup`<p>No readings in this period.</p>`;
  const lows = summary.series.glucose.filter((reading) => reading.valueMgdl < RANGE_LOW_MGDL);
  if (lows.length === 0) return markup`<p>None recorded.</p>`;
  const listedLows = selectLowestRanked(lows, MAX_LISTED_LOWS, (reading) => reading.valueMgdl);
  const items = listedLows.map(
    (reading) => markup`<li><span>${formatShortDateTime(reading.timeMs, timeZone)}</span>
      <b>${formatReadingValue(reading, unit)}</b></li>`,
  );
  return markup`<ul class="pairs two-columns">${items}</ul>
    ${lows.length > MAX_LISTED_LOWS && markup`<p class="note">The ${MAX_LISTED_LOWS} lowest are listed.</p>`}`;
}

function renderDeliveryGaps({ summary, timeZone }: PeriodAnalysis): Markup {
  const { basal } = summary.series;
  if (basal.length === 0) return markup`<p>No patch in use in this period.</p>`;
  if (summary.noDeliveryMs < MINUTE_MS) return markup`<p>None. The patch delivered throughout.</p>`;
  const gaps = basal.filter((step) => step.rateUh === 0 && step.endMs - step.startMs >= MINUTE_MS);
  const items = selectLowestRanked(gaps, MAX_LISTED_GAPS, (gap) => gap.startMs - gap.endMs).map(
    (gap) => markup`<li><span>From ${formatShortDateTime(gap.startMs, timeZone)}</span>
      <b>${formatDuration(gap.endMs - gap.startMs)}</b></li>`,
  );
  const noteText = `The ${MAX_LISTED_GAPS} longest of ${gaps.length} gaps are listed.`;
  return markup`<ul class="pairs three-columns">${items}</ul>
    ${gaps.length > MAX_LISTED_GAPS && markup`<p class="note">${noteText}</p>`}`;
}

function renderSettings(settings: Settings | null, { unit }: ReportInput): Markup {
  if (!settings) return markup`<h2>Current settings</h2><p>No settings saved yet.</p>`;
  const { targetMgdl, carbRatio, sensitivity, changedAt, timeZone } = settings;
  const changeText = changedAt
    ? `Last changed ${formatDate(changedAt, 'fullDate', timeZone)}`
    : 'Never changed';
  const items = Object.entries({
    Target: targetMgdl && formatGlucose(targetMgdl, unit),
    'Carb ratio': carbRatio && `${formatNumber(carbRatio)} g/U`,
    Sensitivity: sensitivity && `${formatGlucose(sensitivity, unit)}/U`,
    'Insulin action': `${formatNumber(settings.insulinActionHours)} h`,
    'Max bolus': formatDose(settings.maxBolus),
    'Max basal': formatRate(settings.maxBasal),
    'Low alert': formatGlucose(settings.lowAlert, unit),
    'High alert': formatGlucose(settings.highAlert, unit),
  }).map(([label, value]) => markup`<li><span>${label}</span><b>${value ?? 'Not set'}</b></li>`);
  return markup`<h2>Current settings <small>${changeText}</small></h2>
    <ul class="pairs four-columns">${items}</ul>`;
}

/** Reads the events, not the saved programs: editing a program never changes what ran. */
function findLastProgramStart({ records, period }: ReportInput): BasalEvent | undefined {
  return records.basalEvents
    .filter(({ type, at }) => type === 'program_start' && Date.parse(at) < period.end.getTime())
    .at(-1);
}

function renderBasalRates({ summary }: PeriodAnalysis, input: ReportInput): Markup {
  const { segments, programName } = findLastProgramStart(input) ?? {};
  if (!segments || summary.basalU === 0) {
    return markup`<h2>Basal rates</h2><p>No basal program ran in this period.</p>`;
  }
  const items = segments.map(
    ({ startHour, rateUh }) =>
      markup`<li><span>${formatHourOfDay(startHour)}</span><b>${formatRateValue(rateUh)}</b></li>`,
  );
  const dailyText = `${formatDose(calculateDailyUnits(segments))} a day`;
  const noteText = joinDetails(programName, dailyText, 'last program of the period');
  return markup`<h2>Basal rates, U/h <small>${noteText}</small></h2>
    <ul class="rates">${items}</ul>`;
}

/** Page 1: what a ten-minute visit needs. */
export function renderSummaryPage(analysis: PeriodAnalysis, input: ReportInput): Markup {
  const { unit, records } = input;
  const { noDeliveryDuration } = formatSummaryFigures(analysis, unit);
  const { lowCount } = analysis.summary;
  const lowsText = `${lowCount || ''} under ${formatGlucose(RANGE_LOW_MGDL, unit)}`;
  return markup`${renderKeyFigures(analysis, input)}
    <div class="halves">
      <div>
        <h2>Readings in range <small>${GLUCOSE_UNIT_LABELS[unit]}</small></h2>
        ${renderBands(analysis, input)}
      </div>
      <div><h2>Lows <small>${lowsText}</small></h2>${renderLows(analysis, input)}</div>
    </div>
    <h2>Glucose and insulin by day <small class="legend">${GLUCOSE_LEGEND}${INSULIN_LEGEND}</small></h2>
    ${renderDayChart(analysis, unit)}
    <h2>Time without basal delivery <b>${noDeliveryDuration && `${noDeliveryDuration} in all`}</b></h2>
    ${renderDeliveryGaps(analysis)}
    ${renderSettings(records.settings, input)}
    ${renderBasalRates(analysis, input)}`;
}
