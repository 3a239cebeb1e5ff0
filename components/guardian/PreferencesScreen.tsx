import { router } from 'expo-router';

import { describeError } from '../../lib/api/apiError';
import type { GuardianPreferences } from '../../lib/api/types';
import { GLUCOSE_UNIT_OPTIONS } from '../../lib/units/glucose';
import { Banner } from '../ui/Banner';
import { Card, RowGroup } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { showSnackbar } from '../ui/Snackbar';
import { QueryContent } from '../ui/States';
import { Text } from '../ui/Text';
import { usePreferences, useSavePreferences } from './usePreferences';

const INTERVAL_OPTIONS = [
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
  { value: 60, label: '1 hour' },
  { value: 0, label: 'Off' },
] as const;

export function PreferencesScreen() {
  return (
    <Screen title="Preferences">
      <QueryContent
        query={usePreferences()}
        errorTitle="Couldn’t load your choices"
        errorMessage="Check your connection. Nothing has changed."
      >
        {(preferences) => <PreferenceCards storedPreferences={preferences} />}
      </QueryContent>
    </Screen>
  );
}

function PreferenceCards({ storedPreferences }: { storedPreferences: GuardianPreferences }) {
  const saving = useSavePreferences();
  const preferences = saving.isPending ? saving.variables : storedPreferences;
  const save = (change: Partial<GuardianPreferences>) =>
    saving.mutate({ ...preferences, ...change }, { onSuccess: () => showSnackbar('Saved') });

  return (
    <>
      {saving.error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Your change wasn’t saved"
          message={describeError(saving.error)}
        />
      )}
      <Card>
        <Text role="heading" weight="bold">
          Glucose unit
        </Text>
        <Chips
          label="Glucose unit"
          options={GLUCOSE_UNIT_OPTIONS}
          value={preferences.unit}
          onChange={(unit) => save({ unit })}
        />
        <FieldMessage hint="For your screens and alerts. The people you follow keep their own." />
      </Card>
      <Card>
        <Text role="heading" weight="bold">
          Alert me after no data for
        </Text>
        <Chips
          label="Alert me after no data for"
          options={INTERVAL_OPTIONS}
          value={preferences.noDataIntervalMin}
          onChange={(noDataIntervalMin) => save({ noDataIntervalMin })}
        />
        {preferences.noDataIntervalMin === 0 ? (
          <Banner
            tone="warning"
            icon="warning"
            title="Silence won’t be reported"
            message="If their phone is off, their alerts can’t reach you, and you won’t be told."
          />
        ) : (
          <FieldMessage hint="A phone that is off or offline can’t send danger alerts, so Kindose tells you when it goes quiet." />
        )}
      </Card>
      <RowGroup>
        <Row
          icon="volume-high"
          title="Alert check"
          detail="See what could silence an alert"
          onPress={() => router.navigate('/alert-check')}
        />
      </RowGroup>
    </>
  );
}
