import { useState } from 'react';

import type { Bolus, GlucoseReading } from '../../lib/api/types';
import { calculateBolusSuggestion, getRecentReading } from '../../lib/dosing/bolusSuggestion';
import { checkBolusAmount } from '../../lib/dosing/commandChecks';
import { selectInsulinOnBoard } from '../../lib/patch/selectors';
import { CARB_RULES } from '../../lib/units/entryRules';
import { DOSE_STEP_U } from '../../lib/units/insulin';
import { formatNumber, parseNumberField } from '../../lib/units/numbers';
import { useNowMs } from '../hooks/useNowMs';
import { usePatchState } from '../patch/usePatchState';
import { parseOptionalField } from './optionalField';
import { useGlucoseField } from './useGlucoseField';

export type BolusForm = ReturnType<typeof useBolusForm>;

/** The limits are left to `checkBolusAmount`, whose messages name them. */
const AMOUNT_RULES = { min: 0, max: Infinity, step: DOSE_STEP_U, unitLabel: 'U' };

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
  const [usedSuggestionU, setUsedSuggestionU] = useState<number | null>(null);
  const glucoseField = useGlucoseField(latestReading, settings.unit, nowMs);
  const { glucose } = glucoseField;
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

  function changeAmountText(text: string) {
    setAmountText(text);
    setUsedSuggestionU(null);
  }

  function fillSuggestedAmount(suggestedU: number) {
    setAmountText(formatNumber(suggestedU));
    setUsedSuggestionU(suggestedU);
  }

  // An amount that the calculator filled in must not outlast the input that it came from.
  if (usedSuggestionU !== null && (suggestion.suggestedU ?? 0) < usedSuggestionU) {
    changeAmountText('');
  }

  return {
    ...glucoseField,
    carbs,
    amount,
    recentReading,
    insulinOnBoardU,
    suggestion,
    isLow: suggestion.suggestedU === null && suggestion.reason === 'lowGlucose',
    hasEntryError: carbs.error !== null || glucose.error !== null,
    retryOfId: failedBolus?.id,
    areCarbsLogged: initialCarbsText !== '',
    isDirty:
      carbsText !== initialCarbsText ||
      amountText !== initialAmountText ||
      glucoseField.isGlucoseTyped,
    setCarbsText,
    setAmountText: changeAmountText,
    fillSuggestedAmount,
  };
}
