import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import {
  checkEntryTime,
  saveManualEntry,
  type ManualEntryDraft,
} from '../../lib/services/manualEntries';
import { formatNumber, type NumberRules, type ParseResult } from '../../lib/units/numbers';
import { toIsoTime } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useServices, useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FieldMessage } from '../ui/FieldMessage';
import { Screen } from '../ui/Screen';
import { closeScreen } from '../ui/ScreenHeader';
import { showSnackbar } from '../ui/Snackbar';
import { Stepper } from '../ui/Stepper';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { EntryTimeCard } from './EntryTimeCard';

interface EntryFormProps {
  /** "carbs", as in "Log carbs". */
  noun: string;
  amountLabel: string;
  amountRules: NumberRules;
  amountHint: string;
  /** Amounts that one tap enters. */
  presets?: number[];
  /** The entry to edit. */
  stored: { id: string; amountText: string; at: string } | null;
  parseAmount: (text: string) => ParseResult<number>;
  buildEntry: (values: { id: string; amount: number; at: string }) => ManualEntryDraft;
  /** "45 g carbs" */
  describeAmount: (amount: number) => string;
  /** Further fields, between the amount and the time. */
  children?: ReactNode;
  hasOtherChanges?: boolean;
}

/** The form that every manual entry shares: one amount and its time. */
export function EntryForm({
  noun,
  amountLabel,
  amountRules,
  amountHint,
  presets,
  stored,
  parseAmount,
  buildEntry,
  describeAmount,
  children,
  hasOtherChanges = false,
}: EntryFormProps) {
  const { clock, createUuid } = useServices().adapters;
  const { records } = useWearer();
  const nowMs = useNowMs();
  const initialText = stored?.amountText ?? '';
  const initialTimeMs = stored && Date.parse(stored.at);
  // The id is fixed when the form opens, so that a double tap stores one entry.
  const [id] = useState(() => stored?.id ?? createUuid());
  const [amountText, setAmountText] = useState(initialText);
  const [timeMs, setTimeMs] = useState(initialTimeMs);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { allowLeaving, discardDialog } = useDiscardGuard(
    amountText !== initialText || timeMs !== initialTimeMs || hasOtherChanges,
  );

  const amount = parseAmount(amountText);
  const timeError = timeMs === null ? null : checkEntryTime(timeMs, nowMs);
  const save = useMutation({
    mutationFn(value: number) {
      const savedAtMs = clock.getTimeMs();
      const entry = buildEntry({ id, amount: value, at: toIsoTime(timeMs ?? savedAtMs) });
      return saveManualEntry(records, entry, savedAtMs);
    },
  });

  function submit() {
    setWasSubmitted(true);
    if (!amount.isValid || timeError) return;
    // A callback given here runs for the last call only, so a double tap closes one screen.
    save.mutate(amount.value, {
      onSuccess() {
        allowLeaving();
        closeScreen();
        showSnackbar(`${describeAmount(amount.value)} saved`);
      },
    });
  }

  const footer = (
    <>
      <FieldMessage error={save.isError ? 'This couldn’t be saved. Try again.' : null} isCentered />
      <Button label="Save" onPress={submit} isBusy={save.isPending || save.isSuccess} />
    </>
  );
  return (
    <Screen title={`${stored ? 'Edit' : 'Log'} ${noun}`} navigation="close" footer={footer}>
      <Stepper
        {...amountRules}
        label={amountLabel}
        unit={amountRules.unitLabel}
        spokenUnit={amountRules.unitLabel === 'U' ? 'units' : undefined}
        value={amountText}
        onChangeText={setAmountText}
        hint={amountHint}
        error={wasSubmitted && !amount.isValid ? amount.message : null}
      />
      {presets && (
        <Chips
          label="Common amounts"
          options={presets.map((value) => ({ value, label: `${value} ${amountRules.unitLabel}` }))}
          value={amount.isValid ? amount.value : null}
          onChange={(value) => setAmountText(formatNumber(value))}
        />
      )}
      {children}
      <EntryTimeCard timeMs={timeMs} nowMs={nowMs} error={timeError} onChange={setTimeMs} />
      {discardDialog}
    </Screen>
  );
}
