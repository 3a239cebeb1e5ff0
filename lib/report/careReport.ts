import { analyzePeriod, type PeriodAnalysis } from '../stats/analysis';
import { formatDateRange, getPeriodDates, isLongerThanOneDay } from '../stats/period';
import { DROP_PATH, HEART_PATH } from '../theme/mark';
import { formatGlucose, MAX_GLUCOSE_MGDL, MIN_GLUCOSE_MGDL } from '../units/glucose';
import { formatCount } from '../units/numbers';
import { markup, type Markup } from './markup';
import { formatDateAndTime } from './recordDescription';
import { renderLogbookPages, renderPatternPage } from './reportDetailPages';
import { getDisplaySettings, type ReportInput } from './reportInput';
import { PAGE_STYLES, REPORT_STYLES } from './reportStyles';
import { renderSummaryPage } from './reportSummaryPage';

/** A longer name is set smaller, so that it cannot push the summary onto a second page. */
const LONG_NAME_LENGTH = 28;

function describePeriod({ period, timeZone, days }: PeriodAnalysis): string {
  const datesText = formatDateRange(getPeriodDates(period, timeZone), 'fullDate');
  if (isLongerThanOneDay(period)) return `${datesText} (${formatCount(days.length, 'day')})`;
  if (days.length === 1) return datesText;
  return [period.start, period.end]
    .map((time) => formatDateAndTime(time.getTime(), timeZone))
    .join(' – ');
}

function renderReport(input: ReportInput): Markup {
  const { wearerName, records, period, unit, nowMs } = input;
  const { timeZone } = getDisplaySettings(records.settings, unit);
  const analysis = analyzePeriod(records, period, timeZone);
  const periodText = describePeriod(analysis);
  const header = markup`<header>
    <div><h1 class="${wearerName.length > LONG_NAME_LENGTH && 'long'}"><bdi>${wearerName}</bdi></h1><p>${periodText}</p></div>
    <div class="source">
      <p><svg viewBox="20 12 60 76" aria-hidden="true">
        <path fill-rule="evenodd" d="${DROP_PATH + HEART_PATH}"/></svg>Kindose care report</p>
      <p class="note">Created ${formatDateAndTime(nowMs, timeZone)} · ${timeZone} time</p>
    </div>
  </header>`;
  if (!analysis.summary.hasData) {
    return markup`<div class="report"><div class="sheet">${header}
      <p>No readings, insulin, carbs or exercise were recorded in this period.</p></div></div>`;
  }
  const runningHeader = markup`<p class="note"><bdi>${wearerName}</bdi> · ${periodText}</p>`;
  return markup`<div class="report">
    <div class="sheet">${header}${renderSummaryPage(analysis, input)}
      <footer class="note">Percentages count fingerstick readings, not time.
        LO counts as ${formatGlucose(MIN_GLUCOSE_MGDL, unit)} and HI as ${formatGlucose(MAX_GLUCOSE_MGDL, unit)}.</footer>
    </div>
    <div class="sheet">${runningHeader}${renderPatternPage(analysis, input)}</div>
    <div class="sheet">${runningHeader}${renderLogbookPages(input)}</div>
  </div>`;
}

/** Returns the report without its styles, for a host that applies `REPORT_STYLES` itself. */
export function buildCareReportBody(input: ReportInput): string {
  return renderReport(input).source;
}

/** Returns one HTML document that loads nothing, for printing to PDF. */
export function buildCareReport(input: ReportInput): string {
  return markup`<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Kindose care report: ${input.wearerName}</title>
    <style>${{ source: PAGE_STYLES + REPORT_STYLES }}</style>
  </head>
  <body>${renderReport(input)}</body>
</html>`.source;
}
