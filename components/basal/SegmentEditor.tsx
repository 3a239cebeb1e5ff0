import { StyleSheet, View } from 'react-native';

import { controlHeight, spacing } from '../../lib/theme/metrics';
import { formatHourOfDay } from '../../lib/units/dateFormat';
import { DOSE_STEP_U, formatRate } from '../../lib/units/insulin';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatSegmentHours, getSegmentEndHour } from './basalText';
import type { ProgramForm } from './useProgramForm';
import { ValueStepper } from './ValueStepper';

/** The rate and start of the selected segment. They sit under the graph, which shows each change. */
export function SegmentEditor({ form }: { form: ProgramForm }) {
  const { maxBasal } = usePatchState().settings;
  const { segments, selectedIndex: index } = form;
  const segment = segments[index];
  const previousSegment = segments[index - 1];
  if (!segment) return null;

  return (
    <>
      <Stepper
        label={segments.length === 1 ? 'Rate' : `Rate, ${formatSegmentHours(segments, index)}`}
        unit="U/h"
        spokenUnit="units an hour"
        value={segment.rateText}
        onChangeText={(rateText) => form.updateSegment(index, { rateText })}
        step={DOSE_STEP_U}
        min={0}
        max={maxBasal}
        error={segment.error}
        hint={`Your maximum is ${formatRate(maxBasal)}`}
      />
      {previousSegment && (
        <Card style={styles.startCard}>
          <Text weight="bold" aria-hidden>
            Starts at
          </Text>
          <ValueStepper
            label="Start time"
            value={segment.startHour}
            min={previousSegment.startHour + 1}
            max={getSegmentEndHour(segments, index) - 1}
            step={1}
            formatValue={formatHourOfDay}
            onChange={(startHour) => form.updateSegment(index, { startHour })}
          />
          <Button
            label="Remove this segment"
            variant="dangerLink"
            onPress={() => form.removeSegment(index)}
          />
        </Card>
      )}
    </>
  );
}

export function SegmentList({ form }: { form: ProgramForm }) {
  const { segments, selectedIndex } = form;
  return (
    <RowGroup>
      {segments.map(({ startHour, rateUh, error }, index) => {
        const isSelected = index === selectedIndex;
        const hours = formatSegmentHours(segments, index);
        const missingRate = error ? 'Check rate' : 'No rate yet';
        const rate = rateUh === null ? missingRate : formatRate(rateUh);
        return (
          <Touchable
            key={startHour}
            role="radio"
            aria-label={`${hours}: ${rate}`}
            aria-checked={isSelected}
            onPress={() => form.selectSegment(index)}
            style={styles.row}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? 'insulin' : 'outline'}
            />
            <Text style={styles.hours}>{hours}</Text>
            <Text weight="bold" color={rateUh === null ? 'danger' : 'text'}>
              {rate}
            </Text>
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  startCard: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: controlHeight.compact,
  },
  hours: { flexGrow: 1 },
});
