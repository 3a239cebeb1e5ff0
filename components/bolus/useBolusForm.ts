import { useState } from 'react';

import type { Bolus, GlucoseReading } from '../../lib/api/types';
import {
  calculateBolusSuggestion,
  canPrefillGlucose,
  getRecentReading,
} from '../../lib/dosing/bolusSuggestion';
import { checkBolusAmount } from '../../lib/dosing/commandChecks';
import { selectInsulinOnBoard } from '../../lib/patch/selectors';
import { CARB_RULES } from '../../lib/units/entryRules';
import { formatGlucoseValue, parseGlucoseField } from '../../lib/units/glucose';
import { DOSE_STEP_U } from '../../lib/units/insulin';
import { formatNumber, parseNumberField, type ParseResult } from '../../lib/units/numbers';
import { useNowMs } from '../hooks/useNowMs';
import { usePatchState } from '../patch/usePatchState';

export type BolusForm = ReturnType<typeof useBolusForm>;

/** The limits are left to `checkBolusAmount`, whose messages name them. */
const AMOUNT_RULES = { min: 0, max: Infinity, step: DOSE_STEP_U, unitLabel: 'U' };

function parseOptionalField(text: string, parseText: (text: string) => ParseResult<number>) {
  if (text.trim() === '') return { text, value: null, error: null };
  const result = parseText(text);
  return result.isValid
    ? { text, value: result.value, error: null }
    : { text, value: null, error: result.message };
}

/**
 * Holds the typed text and derives everything else on each render, because the limits, insulin on
 * board and the prefilled reading change while the form is open.
 */
export function useBolusForm(latestReading: GlucoseReading | null, failedBolus: Bolus | null) {
  const state = usePatchState();
  const nowMs = useNowMs();
  const { settings } = state;
  const initialCarbsText = failedBolus?.carbsG ? String(failedBolus.carbsG) : '';
  const initialAmountText = failedBolus ? formatNumber(failedBolus.requestedU) : '';
  const [carbsText, setCarbsText] = useState(initialCarbsText);
  const [amountText, setAmountText] = useState(initialAmountText);
  /** Null while the field follows the latest reading. */
  const [glucoseText, setGlucoseText] = useState<string | null>(null);

  const prefilledReading =
    glucoseText === null && latestReading && canPrefillGlucose(latestReading, nowMs)
      ? latestReading
      : null;
  const glucose = prefilledReading
    ? {
        text: formatGlucoseValue(prefilledReading.valueMgdl, settings.unit),
        value: prefilledReading.valueMgdl,
        error: null,
      }
    : parseOptionalField(glucoseText ?? '', (text) => parseGlucoseField(text, settings.unit));
  const carbs = parseOptionalField(carbsText, (text) => parseNumberField(text, CARB_RULES));
  const amount = parseOptionalField(amountText, (text) => {
    const result = parseNumberField(text, AMOUNT_RULES);
    const block = result.isValid && checkBolusAmount(result.value, state);
    return block ? { isValid: false, message: block.message } : result;
  });

  const insulinOnBoardU = selectInsulinOnBoard(state, nowMs);
  const recentReading = getRecentReading(latestReading, nowMs);
  const suggestion = calculateBolusSuggestion({
    carbsG: carbs.value,
    glucoseMgdl: glucose.value,
    insulinOnBoardU,
    settings,
    recentReading,
  });

  return {
    carbs,
    glucose,
    amount,
    prefilledReading,
    recentReading,
    insulinOnBoardU,
    suggestion,
    isLow: suggestion.suggestedU === null && suggestion.reason === 'lowGlucose',
    isGlucoseTyped: !prefilledReading && glucose.value !== null,
    hasEntryError: carbs.error !== null || glucose.error !== null,
    retryOfId: failedBolus?.id,
    areCarbsLogged: initialCarbsText !== '',
    isDirty:
      carbsText !== initialCarbsText || amountText !== initialAmountText || Boolean(glucoseText),
    setCarbsText,
    setGlucoseText,
    setAmountText,
  };
}
