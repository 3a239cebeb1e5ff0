import type { GlucoseUnit } from '../api/types';
import { formatHourOfDay } from '../units/dateFormat';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../units/glucose';
import type { DaySummary } from './analysis';
import { formatFigure, formatGlucoseSpan, formatSummaryFigures, MISSING_VALUE } from './figures';
import { formatCalendarDate } from './period';
import type { TimeBlock } from './timeOfDay';

/** A table of text that the report and the portal both show. Each row starts with its label. */
export interface FigureTable {
  headers: string[];
  rows: string[][];
}

export function formatTimeBlock({ startHour, endHour }: TimeBlock): string {
  return `${formatHourOfDay(startHour)} – ${formatHourOfDay(endHour)}`;
}

export function buildTimeBlockTable(blocks: readonly TimeBlock[], unit: GlucoseUnit): FigureTable {
  return {
    headers: ['Time of day', 'Readings', 'Median', 'Middle 50%'],
    rows: blocks.map((block) => {
      const { readingCount, quartiles } = block;
      return [
        formatTimeBlock(block),
        String(readingCount),
        quartiles ? formatGlucoseValue(quartiles.medianMgdl, unit) : MISSING_VALUE,
        quartiles
          ? formatGlucoseSpan(quartiles.lowerMgdl, quartiles.upperMgdl, unit)
          : MISSING_VALUE,
      ];
    }),
  };
}

function buildDayRow(day: DaySummary, unit: GlucoseUnit): string[] {
  const figures = formatSummaryFigures({ summary: day, dailyAverages: null }, unit);
  const { basal, bolus, insulin, carbs, exercise } = figures.totals;
  return [
    formatCalendarDate(day.date, 'weekdayDate') + (day.isComplete ? '' : ' *'),
    figures.readingCount.value,
    figures.average.value,
    figures.glucoseSpan ?? MISSING_VALUE,
    formatFigure(figures.inRange),
    basal.value,
    bolus.value + (day.unconfirmedCount > 0 ? ' †' : ''),
    insulin.value,
    carbs.value,
    exercise.value,
  ];
}

export function buildDayTable(
  days: readonly DaySummary[],
  unit: GlucoseUnit,
): FigureTable & { note: string } {
  const notes = [
    `Glucose in ${GLUCOSE_UNIT_LABELS[unit]}`,
    days.some((day) => !day.isComplete) && '* part of the day',
    days.some((day) => day.unconfirmedCount > 0) && '† includes an unconfirmed bolus',
  ];
  return {
    headers: [
      'Day',
      'Readings',
      'Average',
      'Min–max',
      'In range',
      'Basal, U',
      'Bolus, U',
      'Total, U',
      'Carbs, g',
      'Exercise, min',
    ],
    rows: days.map((day) => buildDayRow(day, unit)),
    note: notes.filter(Boolean).join(' · '),
  };
}
