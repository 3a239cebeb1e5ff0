import { router } from 'expo-router';

import { checkBolusAvailability } from '../../lib/dosing/commandChecks';
import { DOSE_STEP_U, formatDose } from '../../lib/units/insulin';
import { useCanPinFooter } from '../hooks/useCanPinFooter';
import { BlockBanner } from '../patch/BlockBanner';
import { useBlockOrLock, usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { Screen } from '../ui/Screen';
import { Stepper } from '../ui/Stepper';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { BolusEntryCard } from './BolusEntryCard';
import { SaveReadingButton } from './SaveReadingButton';
import { SuggestionCard } from './SuggestionCard';
import type { BolusForm } from './useBolusForm';

interface BolusFormStepProps {
  form: BolusForm;
  onConfirm: (units: number) => void;
}

/** Returns why Confirm is disabled, or null. */
function describeProblem(form: BolusForm, isBlocked: boolean): string | null {
  if (isBlocked) return 'Your patch can’t take a bolus right now.';
  if (form.hasEntryError) return 'Check the carbs and glucose above.';
  if (form.amount.error) return 'Change the amount to continue.';
  return form.amount.value === null ? 'Enter an amount to continue.' : null;
}

export function BolusFormStep({ form, onConfirm }: BolusFormStepProps) {
  const state = usePatchState();
  const block = useBlockOrLock(checkBolusAvailability(state));
  const { discardDialog } = useDiscardGuard(form.isDirty);
  const { amount, glucose } = form;
  const { maxBolus } = state.settings;
  const problem = describeProblem(form, block !== null);
  const unsavedLowMgdl = form.isLow && form.isGlucoseTyped ? glucose.value : null;
  const isConfirmShown = unsavedLowMgdl === null || amount.text !== '';

  // Confirm must not be in view while the amount is below the fold.
  const isConfirmPinned = useCanPinFooter();

  const confirmControls = isConfirmShown && (
    <>
      <FieldMessage hint={problem} isCentered />
      <Button
        label="Confirm"
        variant={form.isLow ? 'secondary' : 'primary'}
        isDisabled={problem !== null}
        onPress={() => amount.value !== null && onConfirm(amount.value)}
      />
    </>
  );
  const footer = (unsavedLowMgdl !== null || isConfirmPinned) && (
    <>
      {unsavedLowMgdl !== null && (
        <SaveReadingButton valueMgdl={unsavedLowMgdl} onSaved={() => form.setGlucoseText(null)} />
      )}
      {isConfirmPinned && confirmControls}
    </>
  );

  return (
    <Screen title="Bolus" navigation="close" footer={footer}>
      {block && <BlockBanner title="You can’t bolus right now" block={block} />}
      <BolusEntryCard form={form} />
      <SuggestionCard form={form} />
      <Stepper
        label="Amount"
        unit="U"
        spokenUnit="units"
        value={amount.text}
        onChangeText={form.setAmountText}
        step={DOSE_STEP_U}
        min={DOSE_STEP_U}
        max={maxBolus}
        error={amount.error}
        hint={`Steps of ${formatDose(DOSE_STEP_U)} · your maximum is ${formatDose(maxBolus)}`}
      />
      {!isConfirmPinned && confirmControls}
      {form.isLow && (
        <Button
          label="Log carbs without insulin"
          variant="link"
          onPress={() => router.navigate('/log/carbs')}
        />
      )}
      {/* Beside a running or unconfirmed bolus, this link would invite a second dose. */}
      {!form.isLow && !state.activeBolus && (
        <Button
          label="Log an injection instead"
          variant="link"
          onPress={() => router.navigate('/log/injection')}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
