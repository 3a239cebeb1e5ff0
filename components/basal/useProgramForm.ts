import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { BasalSegment } from '../../lib/api/types';
import { checkBasalRate, checkProgramName, HOURS_PER_DAY } from '../../lib/dosing/basalProgram';
import { DOSE_STEP_U, formatRateValue } from '../../lib/units/insulin';
import { parseNumberField } from '../../lib/units/numbers';
import { usePatchState } from '../patch/usePatchState';
import { getSegmentEndHour } from './basalText';

export type ProgramForm = ReturnType<typeof useProgramForm>;

interface ProgramValues {
  name: string;
  /** Null starts one segment with an empty rate, since no rate is a safe default. */
  segments: BasalSegment[] | null;
}

interface SegmentInput {
  startHour: number;
  rateText: string;
}

/** The limit is left to `checkBasalRate`, whose message names it. */
const RATE_RULES = { min: 0, max: Infinity, step: DOSE_STEP_U, unitLabel: 'U/h' };

function createSegmentInputs({ segments }: ProgramValues): SegmentInput[] {
  if (!segments) return [{ startHour: 0, rateText: '' }];
  return segments.map(({ startHour, rateUh }) => ({
    startHour,
    rateText: formatRateValue(rateUh),
  }));
}

/** `rateUh` is null while the text is empty or refused. */
function parseSegment(input: SegmentInput, maxBasal: number) {
  if (input.rateText.trim() === '') return { ...input, rateUh: null, error: null };
  const result = parseNumberField(input.rateText, RATE_RULES);
  if (!result.isValid) return { ...input, rateUh: null, error: result.message };
  const error = checkBasalRate(result.value, maxBasal);
  return { ...input, rateUh: error ? null : result.value, error };
}

export function useProgramForm(savedValues: ProgramValues) {
  const { maxBasal } = usePatchState().settings;
  const [name, setName] = useState(savedValues.name);
  const [inputs, setInputs] = useState(() => createSegmentInputs(savedValues));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const segments = inputs.map((input) => parseSegment(input, maxBasal));
  const areRatesValid = segments.every((segment) => segment.rateUh !== null);
  const nameError = checkProgramName(name);

  function updateSegment(index: number, change: Partial<SegmentInput>) {
    setInputs(inputs.map((input, other) => (other === index ? { ...input, ...change } : input)));
  }

  /** Halves the selected segment, or the longest one when the selected lasts a single hour. */
  function addSegment() {
    const lengths = inputs.map(
      (input, index) => getSegmentEndHour(inputs, index) - input.startHour,
    );
    const index =
      (lengths[selectedIndex] ?? 0) > 1 ? selectedIndex : lengths.indexOf(Math.max(...lengths));
    const splitInput = (input: SegmentInput) => [
      input,
      { ...input, startHour: input.startHour + Math.floor((lengths[index] ?? 0) / 2) },
    ];
    setInputs(inputs.flatMap((input, other) => (other === index ? splitInput(input) : input)));
    setSelectedIndex(index + 1);
  }

  function removeSegment(index: number) {
    setInputs(inputs.filter((_, other) => other !== index));
    setSelectedIndex(index - 1);
  }

  return {
    name,
    nameError,
    segments,
    selectedIndex,
    areRatesValid,
    /** Fit to save only while `problem` is null; until then a missing rate is drawn as 0. */
    draft: {
      name: name.trim(),
      segments: segments.map(({ startHour, rateUh }) => ({ startHour, rateUh: rateUh ?? 0 })),
    },
    /** Why the program cannot be saved yet. */
    problem: areRatesValid ? nameError : 'Enter a valid rate for every segment.',
    isDirty: name !== savedValues.name || !isEqual(inputs, createSegmentInputs(savedValues)),
    hasSavedRates: savedValues.segments !== null,
    canAddSegment: inputs.length < HOURS_PER_DAY,
    setName,
    selectSegment: setSelectedIndex,
    updateSegment,
    addSegment,
    removeSegment,
  };
}
