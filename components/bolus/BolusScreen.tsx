import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Bolus, GlucoseReading } from '../../lib/api/types';
import { getCountedUnits } from '../../lib/dosing/insulinOnBoard';
import { useRecentReadings } from '../home/useRecentReadings';
import { useWearer } from '../hooks/useServices';
import { Screen } from '../ui/Screen';
import { ErrorState, LoadingState } from '../ui/States';
import { BolusConfirmationStep, type BolusReview } from './BolusConfirmationStep';
import { BolusFormStep } from './BolusFormStep';
import { useBolusForm } from './useBolusForm';
import { useBolusRecord } from './useBolusRecord';

interface BolusStepsProps {
  latestReading: GlucoseReading | null;
  failedBolus: Bolus | null;
}

type BolusStep =
  | { name: 'form' }
  | { name: 'confirmation'; review: BolusReview }
  | { name: 'stored'; bolusId: string };

/** `retryOfId` names a bolus that delivered nothing, whose amount and carbs fill the form. */
export function BolusScreen({ retryOfId }: { retryOfId?: string }) {
  const readingsQuery = useRecentReadings();
  const bolusQuery = useBolusRecord(retryOfId);
  const failedQuery = [readingsQuery, bolusQuery].find((query) => query.isError);

  // With a missing or cached reading the calculator could miss a low.
  const hasFreshReadings = readingsQuery.isFetchedAfterMount && readingsQuery.isSuccess;
  if (!hasFreshReadings || bolusQuery.data === undefined) {
    return (
      <Screen title="Bolus" navigation="close">
        {failedQuery ? (
          <ErrorState
            title="Couldn’t load your records"
            onRetry={() => void failedQuery.refetch()}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  const bolus = bolusQuery.data;
  const failedBolus = bolus && getCountedUnits(bolus) === 0 ? bolus : null;
  return <BolusSteps latestReading={readingsQuery.data.latestReading} failedBolus={failedBolus} />;
}

function BolusSteps({ latestReading, failedBolus }: BolusStepsProps) {
  const { patch } = useWearer();
  const form = useBolusForm(latestReading, failedBolus);
  const [step, setStep] = useState<BolusStep>({ name: 'form' });

  function openConfirmation(units: number) {
    Keyboard.dismiss();
    const review = {
      units,
      glucoseMgdl: form.glucose.value,
      isLow: form.isLow,
      confirmation: patch.createConfirmation(),
    };
    setStep({ name: 'confirmation', review });
  }

  switch (step.name) {
    case 'form':
      return <BolusFormStep form={form} onConfirm={openConfirmation} />;
    case 'confirmation':
      return (
        <BolusConfirmationStep
          form={form}
          review={step.review}
          onBack={() => setStep({ name: 'form' })}
          onStored={(bolusId) => setStep({ name: 'stored', bolusId })}
        />
      );
    case 'stored':
      return <Redirect href={`/bolus/${step.bolusId}`} />;
  }
}
