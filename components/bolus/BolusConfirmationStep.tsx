import { usePreventRemove } from 'expo-router/react-navigation';

import { checkBolus, createBlock } from '../../lib/dosing/commandChecks';
import type { Confirmation } from '../../lib/patch/types';
import { formatGlucose } from '../../lib/units/glucose';
import { formatDose, formatDoseInWords } from '../../lib/units/insulin';
import { SECOND_MS } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { HoldCommandButton } from '../patch/HoldCommandButton';
import { usePatchCommand } from '../patch/usePatchCommand';
import { usePatchState } from '../patch/usePatchState';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { LabelledValue } from '../ui/Figures';
import { Screen } from '../ui/Screen';
import { formatBolusDuration } from './bolusText';
import { DoseCard } from './DoseCard';
import type { BolusForm } from './useBolusForm';

/** What the form showed when the wearer pressed Confirm. */
export interface BolusReview {
  confirmation: Confirmation;
  units: number;
  glucoseMgdl: number | null;
  isLow: boolean;
}

interface BolusConfirmationStepProps {
  form: BolusForm;
  review: BolusReview;
  onBack: () => void;
  onStored: (bolusId: string) => void;
}

/** Returns the user's text for why `review` can no longer be delivered, or null. */
function describeExpiry(review: BolusReview, form: BolusForm, nowMs: number): string | null {
  if (nowMs >= review.confirmation.expiresAtMs) return createBlock('confirmationExpired').message;
  if (form.glucose.value !== review.glucoseMgdl || (form.isLow && !review.isLow)) {
    return 'Your glucose has changed or is out of date. Check this bolus again.';
  }
  return form.amount.text === '' ? 'The suggestion has changed. Check this bolus again.' : null;
}

export function BolusConfirmationStep({
  form,
  review,
  onBack,
  onStored,
}: BolusConfirmationStepProps) {
  const { patch } = useWearer();
  const state = usePatchState();
  const nowMs = useNowMs(SECOND_MS);
  const { confirmation, units, glucoseMgdl } = review;
  const { carbs, suggestion, isGlucoseTyped, retryOfId } = form;
  const delivery = usePatchCommand(
    () =>
      patch.deliverBolus({
        confirmation,
        units,
        carbsG: carbs.value,
        glucoseMgdl,
        isGlucoseTyped,
        retryOfId,
      }),
    (result) => result.outcome === 'stored' && onStored(result.bolusId),
  );
  const expiryMessage = delivery.isPending ? null : describeExpiry(review, form, nowMs);
  const returnToForm = () => !delivery.isPending && onBack();
  usePreventRemove(true, returnToForm);

  const footer = expiryMessage ? (
    <>
      <FieldMessage error={expiryMessage} isCentered />
      <Button label="Check it again" onPress={onBack} />
    </>
  ) : (
    <HoldCommandButton
      label={`Hold to deliver ${formatDose(units)}`}
      spokenLabel={`Deliver ${formatDoseInWords(units)}`}
      command={delivery}
      block={checkBolus(units, state)}
    />
  );

  return (
    <Screen title="Check your bolus" onNavigate={returnToForm} footer={footer}>
      <DoseWarning form={form} units={units} />
      <DoseCard
        units={units}
        caption={units === 1 ? 'unit' : 'units'}
        spokenLabel={formatDoseInWords(units)}
        color={expiryMessage ? 'secondary' : 'text'}
      >
        <FieldMessage hint={`Takes ${formatBolusDuration(units)}`} isCentered />
      </DoseCard>
      <Card>
        {carbs.value !== null && <LabelledValue label="Carbs" value={`${carbs.value} g`} />}
        {glucoseMgdl !== null && (
          <LabelledValue label="Glucose" value={formatGlucose(glucoseMgdl, state.settings.unit)} />
        )}
        <LabelledValue label="Insulin on board" value={formatDose(form.insulinOnBoardU)} />
        {suggestion.suggestedU !== null && (
          <LabelledValue label="Suggested" value={formatDose(suggestion.suggestedU)} />
        )}
      </Card>
    </Screen>
  );
}

function DoseWarning({ form, units }: { form: BolusForm; units: number }) {
  const { suggestedU } = form.suggestion;
  if (form.isLow) {
    return (
      <Banner
        tone="danger"
        icon="warning"
        title="Your glucose is low"
        message="Insulin will lower it further. Treat the low first, as your care plan says."
      />
    );
  }
  if (suggestedU === null || units <= suggestedU) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={`${formatDose(units - suggestedU)} more than suggested`}
      message="Check that this is the amount you mean."
    />
  );
}
