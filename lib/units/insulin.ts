import { formatCount, formatNumber, isMultipleOfStep } from './numbers';

export const DOSE_STEP_U = 0.05;

/** Dose arithmetic uses integer milliunits, so that sums and comparisons are exact. */
export function toMilliunits(units: number): number {
  return Math.round(units * 1000);
}

export function fromMilliunits(milliunits: number): number {
  return milliunits / 1000;
}

export function isValidDoseStep(units: number): boolean {
  return isMultipleOfStep(units, DOSE_STEP_U);
}

/** "0.5 U" */
export function formatDose(units: number): string {
  return `${formatNumber(units)} U`;
}

/** "0.5 units", for confirmations and screen readers. */
export function formatDoseInWords(units: number): string {
  return formatCount(units, 'unit');
}

/** "0.4". A temporary rate can have three decimals and is not rounded. */
export function formatRateValue(rateUh: number): string {
  return formatNumber(rateUh, 3);
}

/** "0.4 U/h" */
export function formatRate(rateUh: number): string {
  return `${formatRateValue(rateUh)} U/h`;
}

/** Whole units, and one decimal under 10 U. */
export function formatReservoir(reservoirU: number): string {
  if (reservoirU >= 10) return `${formatNumber(reservoirU, 0)} U`;
  return `${formatNumber(Math.floor(toMilliunits(reservoirU) / 100) / 10, 1)} U`;
}
