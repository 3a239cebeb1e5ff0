import type { PeriodAnalysis } from '../stats/analysis';
import { buildDayTable, buildTimeBlockTable } from '../stats/figureTables';
import { formatCalendarDate } from '../stats/period';
import { buildTimeOfDayProfile, MIN_QUARTILE_READING_COUNT } from '../stats/timeOfDay';
import { formatTime } from '../units/dateFormat';
import { GLUCOSE_UNIT_LABELS } from '../units/glucose';
import { groupEntriesByDay, listLogbookEntries, type LogbookEntry } from './logbook';
import { markup, renderTable, type Markup } from './markup';
import type { DisplaySettings } from './recordDescription';
import { describeRecord } from './recordText';
import { GLUCOSE_LEGEND, renderTimeOfDayChart } from './reportCharts';
import { getDisplaySettings, type ReportInput } from './reportInput';

/** About 30 printed pages. The CSV has no limit. */
const MAX_LOGBOOK_ENTRIES = 3000;

function renderTimeOfDay({ summary, timeZone }: PeriodAnalysis, { unit }: ReportInput): Markup {
  if (summary.readingCount === 0) return markup``;
  const profile = buildTimeOfDayProfile(summary.series.glucose, timeZone);
  const { headers, rows } = buildTimeBlockTable(profile.blocks, unit);
  return markup`<h2>Readings by time of day, ${GLUCOSE_UNIT_LABELS[unit]}
      <small class="legend">${GLUCOSE_LEGEND}</small></h2>
    ${renderTimeOfDayChart(profile, summary, unit)}
    <p class="note">Each mark is a reading. Boxes show the median and the middle 50% where three
      hours hold at least ${MIN_QUARTILE_READING_COUNT} readings.</p>
    ${renderTable('numbers', headers, rows)}`;
}

export function renderPatternPage(analysis: PeriodAnalysis, input: ReportInput): Markup {
  const { headers, rows, note } = buildDayTable(analysis.days, input.unit);
  return markup`${renderTimeOfDay(analysis, input)}
    <h2>Day by day <small>${note}</small></h2>
    ${renderTable('numbers', headers, rows)}`;
}

function renderLogbookRow(entry: LogbookEntry, settings: DisplaySettings): Markup {
  const { title, detail, tone } = describeRecord(entry, settings);
  return markup`<li class="${tone}"><time>${formatTime(entry.timeMs, settings.timeZone)}</time>
    <p><span>${title}</span> <span class="note">${detail && `· ${detail}`}</span></p></li>`;
}

export function renderLogbookPages({ records, period, unit }: ReportInput): Markup {
  const settings = getDisplaySettings(records.settings, unit);
  const entries = listLogbookEntries(records, period);
  const days = groupEntriesByDay(entries.slice(-MAX_LOGBOOK_ENTRIES), settings.timeZone).map(
    (day) => markup`<h3>${formatCalendarDate(day.date, 'weekdayDate')}</h3>
      <ul>${day.entries.map((entry) => renderLogbookRow(entry, settings))}</ul>`,
  );
  const noteText =
    entries.length > MAX_LOGBOOK_ENTRIES
      ? `The latest ${MAX_LOGBOOK_ENTRIES} of ${entries.length} entries; the CSV export has all`
      : 'Lows and danger alarms are shaded';
  return markup`<h2>Logbook <small>${noteText}</small></h2>
    ${days.length === 0 ? markup`<p>No entries in this period.</p>` : markup`<div class="logbook">${days}</div>`}`;
}
