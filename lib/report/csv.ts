import Papa from 'papaparse';

import { toWallClockMs } from '../stats/calendar';
import { getBolusTotalU } from '../stats/series';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../units/glucose';
import { formatRateValue } from '../units/insulin';
import { formatNumber } from '../units/numbers';
import { toIsoTime } from '../units/time';
import { listLogbookEntries, type LogbookEntry, type LogbookTable } from './logbook';
import { joinDetails, type DisplaySettings } from './recordDescription';
import { describeRecord } from './recordText';
import { getDisplaySettings, type ReportInput } from './reportInput';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Unlike papaparse's default pattern, this also matches text with a line break in it. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const TYPE_LABELS: Record<LogbookTable, string> = {
  glucose_readings: 'Glucose',
  boluses: 'Bolus',
  basal_events: 'Basal',
  carb_entries: 'Carbs',
  exercise_entries: 'Exercise',
  alarms: 'Alarm',
};

/** Each amount is in one row only, so that a column's sum is the period's total. */
interface Amounts {
  glucose?: string;
  bolusU?: string;
  requestedU?: string;
  rateUh?: string;
  carbsG?: number;
  exerciseMin?: number;
  programName?: string;
}

function getAmounts(entry: LogbookEntry, { unit }: DisplaySettings): Amounts {
  switch (entry.table) {
    case 'glucose_readings':
      return { glucose: formatGlucoseValue(entry.payload.valueMgdl, unit) };
    case 'boluses':
      return {
        bolusU: formatNumber(getBolusTotalU(entry.payload)),
        requestedU: formatNumber(entry.payload.requestedU),
      };
    case 'basal_events':
      return {
        rateUh: formatRateValue(entry.payload.rateUh),
        programName: entry.payload.programName,
      };
    case 'carb_entries':
      return { carbsG: entry.payload.grams };
    case 'exercise_entries':
      return { exerciseMin: entry.payload.minutes };
    case 'alarms':
      return {};
  }
}

/** Where the decimal mark is a comma, a spreadsheet splits at semicolons and reads 3.6 as a date. */
function getDelimiter(): string {
  return formatNumber(0.5).includes(',') ? ';' : ',';
}

/** Returns one row per logbook entry, oldest first. Date and time are the wearer's. */
export function buildLogbookCsv({
  records,
  period,
  unit,
}: Pick<ReportInput, 'records' | 'period' | 'unit'>): string {
  const settings = getDisplaySettings(records.settings, unit);
  const header = [
    'Date',
    'Time',
    'Type',
    'Description',
    `Glucose (${GLUCOSE_UNIT_LABELS[unit]})`,
    'Bolus (U)',
    'Bolus requested (U)',
    'Basal rate (U/h)',
    'Carbs (g)',
    'Exercise (min)',
    'Basal program',
    'Time (UTC)',
  ];
  const rows = listLogbookEntries(records, period).map((entry) => {
    const wallClockText = toIsoTime(toWallClockMs(entry.timeMs, settings.timeZone));
    const { title, detail } = describeRecord(entry, settings);
    const amounts = getAmounts(entry, settings);
    return [
      wallClockText.slice(0, 10),
      wallClockText.slice(11, 19),
      TYPE_LABELS[entry.table],
      joinDetails(title, detail),
      amounts.glucose,
      amounts.bolusU,
      amounts.requestedU,
      amounts.rateUh,
      amounts.carbsG,
      amounts.exerciseMin,
      amounts.programName,
      toIsoTime(entry.timeMs),
    ];
  });
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], { delimiter: getDelimiter(), escapeFormulae: FORMULA_PATTERN })
  );
}
