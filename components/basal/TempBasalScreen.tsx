import { router } from 'expo-router';
import { useState } from 'react';

import { applyPercent } from '../../lib/dosing/basalSchedule';
import { checkTempBasal } from '../../lib/dosing/commandChecks';
import {
  describeTempPercent,
  TEMP_DURATION_RULES,
  TEMP_PERCENT_RULES,
} from '../../lib/dosing/tempBasal';
import { selectBasalStatus, selectPatchNowMs } from '../../lib/patch/selectors';
import { formatRecentTime } from '../../lib/units/dateFormat';
import { formatRate } from '../../lib/units/insulin';
import { parseNumberField } from '../../lib/units/numbers';
import { formatDuration, MINUTE_MS } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { BlockBanner } from '../patch/BlockBanner';
import { useBlockOrLock, usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldMessage } from '../ui/FieldMessage';
import { LabelledValue } from '../ui/Figures';
import { Screen } from '../ui/Screen';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { TempBasalDialog } from './TempBasalDialog';
import { ValueStepper } from './ValueStepper';

const USUAL_PERCENT = 100;
const INITIAL_DURATION_MIN = 60;
const formatMinutes = (durationMin: number) => formatDuration(durationMin * MINUTE_MS);
const DURATION_OPTIONS = [60, 120, 240, 720].map((value) => ({
  value,
  label: formatMinutes(value),
}));

export function TempBasalScreen() {
  const state = usePatchState();
  const nowMs = useNowMs();
  const [percentText, setPercentText] = useState(String(USUAL_PERCENT));
  const [durationMin, setDurationMin] = useState(INITIAL_DURATION_MIN);
  const [isConfirming, setIsConfirming] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(percentText !== String(USUAL_PERCENT));

  const parsedPercent = parseNumberField(percentText, TEMP_PERCENT_RULES);
  const percent = parsedPercent.isValid ? parsedPercent.value : USUAL_PERCENT;
  const request = { percent, durationMin };
  const block = useBlockOrLock(checkTempBasal(request, state, selectPatchNowMs(state, nowMs)));
  const limitError = block?.reason === 'invalidBasal' ? block.message : null;
  const percentError = parsedPercent.isValid ? limitError : parsedPercent.message;
  const patchBlock = limitError || isConfirming ? null : block;
  const { scheduledRateUh, program } = selectBasalStatus(state, nowMs);

  function showBasalScreen() {
    setIsConfirming(false);
    allowLeaving();
    router.dismissTo('/basal');
  }

  const footer = (
    <>
      {patchBlock && <FieldMessage hint="Your patch can’t take this right now." isCentered />}
      {!patchBlock && percentError && (
        <FieldMessage hint="Change the rate to continue." isCentered />
      )}
      <Button
        label="Confirm"
        isDisabled={patchBlock !== null || percentError !== null}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen title="Temporary basal" navigation="close" footer={footer}>
      {patchBlock && <BlockBanner title="You can’t change basal right now" block={patchBlock} />}
      <Stepper
        label="Share of your usual rate"
        unit="%"
        spokenUnit="percent"
        value={percentText}
        onChangeText={setPercentText}
        step={TEMP_PERCENT_RULES.step}
        min={TEMP_PERCENT_RULES.min}
        max={TEMP_PERCENT_RULES.max}
        error={percentError}
        hint={describeTempPercent(percent)}
      />
      <Card>
        <Text weight="bold" aria-hidden>
          Duration
        </Text>
        <ValueStepper
          label="Duration"
          variant="heading"
          value={durationMin}
          {...TEMP_DURATION_RULES}
          formatValue={formatMinutes}
          onChange={setDurationMin}
        />
        <Chips
          label="Common durations"
          options={DURATION_OPTIONS}
          value={durationMin}
          onChange={setDurationMin}
        />
      </Card>
      {program && parsedPercent.isValid && (
        <Card>
          <LabelledValue label="Usual rate now" value={formatRate(scheduledRateUh)} />
          <LabelledValue
            label="Temporary rate"
            value={formatRate(applyPercent(scheduledRateUh, percent))}
            color="insulin"
          />
          <LabelledValue
            label="Until"
            value={formatRecentTime(nowMs + durationMin * MINUTE_MS, nowMs)}
          />
        </Card>
      )}
      {isConfirming && (
        <TempBasalDialog
          request={request}
          onSent={showBasalScreen}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
