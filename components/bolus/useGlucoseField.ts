import { useState } from 'react';

import type { GlucoseReading, GlucoseUnit } from '../../lib/api/types';
import { canPrefillGlucose, MAX_GLUCOSE_AGE_MS } from '../../lib/dosing/bolusSuggestion';
import { formatGlucoseValue, parseGlucoseField } from '../../lib/units/glucose';
import { MINUTE_MS } from '../../lib/units/time';
import { parseOptionalField, type OptionalField } from './optionalField';

/** The text, with the unit, time and latest reading at which it was typed. */
interface TypedGlucose {
  text: string;
  unit: GlucoseUnit;
  typedAtMs: number;
  latestReadingId: string | undefined;
}

/** How long a meter can take to send a reading. */
const READING_DELAY_MS = MINUTE_MS;
const EMPTY_FIELD: OptionalField = { text: '', value: null, error: null };

function formatField(valueMgdl: number, unit: GlucoseUnit): OptionalField {
  return { text: formatGlucoseValue(valueMgdl, unit), value: valueMgdl, error: null };
}

function isSuperseded(typed: TypedGlucose, latestReading: GlucoseReading | null): boolean {
  if (!latestReading || latestReading.id === typed.latestReadingId) return false;
  return Date.parse(latestReading.takenAt) >= typed.typedAtMs - READING_DELAY_MS;
}

function parseTypedGlucose(typed: TypedGlucose, unit: GlucoseUnit, nowMs: number): OptionalField {
  const parsed = parseOptionalField(typed.text, (text) => parseGlucoseField(text, typed.unit));
  if (parsed.value === null) return typed.unit === unit ? parsed : EMPTY_FIELD;
  const field = typed.unit === unit ? parsed : formatField(parsed.value, unit);
  if (Math.abs(nowMs - typed.typedAtMs) <= MAX_GLUCOSE_AGE_MS) return field;
  return { ...field, value: null, error: 'Over 10 minutes old. Test again, or clear it.' };
}

/** The bolus form's glucose: the typed value or a fresh reading, whichever is newer. */
export function useGlucoseField(
  latestReading: GlucoseReading | null,
  unit: GlucoseUnit,
  nowMs: number,
) {
  const [lastTyped, setLastTyped] = useState<TypedGlucose | null>(null);
  const typed = lastTyped && !isSuperseded(lastTyped, latestReading) ? lastTyped : null;
  const prefilledReading =
    !typed && latestReading && canPrefillGlucose(latestReading, nowMs) ? latestReading : null;
  const prefilled = prefilledReading ? formatField(prefilledReading.valueMgdl, unit) : EMPTY_FIELD;
  const glucose = typed ? parseTypedGlucose(typed, unit, nowMs) : prefilled;

  return {
    glucose,
    prefilledReading,
    isGlucoseTyped: typed !== null && glucose.text.trim() !== '',
    /** Null makes the field follow the latest reading again. */
    setGlucoseText: (text: string | null) =>
      setLastTyped(
        text === null ? null : { text, unit, typedAtMs: nowMs, latestReadingId: latestReading?.id },
      ),
  };
}
