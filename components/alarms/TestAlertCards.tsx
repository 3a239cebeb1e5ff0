import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeError } from '../../lib/api/apiError';
import { SECOND_MS } from '../../lib/units/time';
import { useExclusiveMutation } from '../hooks/useExclusiveMutation';
import { useNowMs } from '../hooks/useNowMs';
import { useServices, useWearer } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldMessage } from '../ui/FieldMessage';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface TestCardProps {
  description: string;
  buttonLabel: string;
  isBusy: boolean;
  error: string | null;
  onStart: (delaySec: number) => void;
  /** The state of a test that is under way. */
  children: ReactNode;
}

const DELAY_OPTIONS = [
  { value: 0, label: 'Now' },
  { value: 15, label: 'In 15 s' },
  { value: 60, label: 'In 1 min' },
];

function TestCard({ description, buttonLabel, isBusy, error, onStart, children }: TestCardProps) {
  const [delaySec, setDelaySec] = useState(0);
  return (
    <>
      <SectionHeader title="Test this phone" />
      <Card>
        <Text color="secondary">
          {description} Choose a delay to try it with your phone locked.
        </Text>
        <Chips
          label="When to test"
          options={DELAY_OPTIONS}
          value={delaySec}
          onChange={setDelaySec}
        />
        <Button
          label={buttonLabel}
          icon="notifications"
          isBusy={isBusy}
          onPress={() => onStart(delaySec)}
        />
        <FieldMessage error={error} />
        {children}
      </Card>
    </>
  );
}

function TestCountdown({ fireAtMs, onCancel }: { fireAtMs: number; onCancel: () => void }) {
  const remainingSec = Math.ceil((fireAtMs - useNowMs(SECOND_MS)) / SECOND_MS);
  if (remainingSec <= 0) return null;
  return (
    <Banner
      tone="brand"
      icon="timer"
      title={`Sounds in ${remainingSec} s`}
      message="Lock your phone now."
      action={{ label: 'Cancel test', onPress: onCancel }}
    />
  );
}

/** A wearer's alarms start on the phone, so their test needs no server. */
export function WearerTestCard() {
  const { alarms } = useWearer();
  const testAlarmAtMs = useStore(alarms.state, (state) => state.testAlarmAtMs);
  const test = useMutation({
    mutationFn: (delaySec: number | null) =>
      delaySec === null ? alarms.clearTestAlarm() : alarms.scheduleTestAlarm(delaySec * SECOND_MS),
  });
  return (
    <TestCard
      description="It sounds like a real danger alarm."
      buttonLabel="Sound a test alarm"
      isBusy={test.isPending}
      error={test.isError ? 'Your phone refused the notification. Check the settings above.' : null}
      onStart={test.mutate}
    >
      {testAlarmAtMs !== null && (
        <TestCountdown fireAtMs={testAlarmAtMs} onCancel={() => test.mutate(null)} />
      )}
    </TestCard>
  );
}

/** A guardian's alerts come from the server, so their test goes through its outbox. */
export function GuardianTestCard() {
  const { api, adapters } = useServices();
  const [hasArrived, setHasArrived] = useState(false);
  const test = useExclusiveMutation({
    mutationFn: api.sendTestAlert,
    onMutate: () => setHasArrived(false),
  });

  useEffect(
    () =>
      adapters.notifications.subscribeToPushes(
        ({ kind }) => kind === 'test' && setHasArrived(true),
      ),
    [adapters],
  );

  return (
    <TestCard
      description="It travels the same way as a real alert."
      buttonLabel="Send me a test alert"
      isBusy={test.isPending}
      error={test.isError ? describeError(test.error) : null}
      onStart={test.mutate}
    >
      {hasArrived && (
        <Banner
          tone="inRange"
          icon="checkmark-circle"
          title="The test arrived"
          message="If you didn’t hear it, turn up your volume."
        />
      )}
      {!hasArrived && test.isSuccess && (
        <Banner
          tone="brand"
          icon="paper-plane"
          title="Test on its way"
          message={`${test.variables > 0 ? 'Lock your phone now. ' : ''}If it doesn’t come, check the settings above.`}
        />
      )}
    </TestCard>
  );
}
