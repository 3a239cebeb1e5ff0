import { StyleSheet, View } from 'react-native';

import { controlHeight, spacing } from '../../lib/theme/metrics';
import { formatHourOfDay } from '../../lib/units/dateFormat';
import { DOSE_STEP_U, formatRate } from '../../lib/units/insulin';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { Divider, RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useTextScale';
import { formatSegmentHours, getSegmentEndHour } from './basalText';
import type { ProgramForm } from './useProgramForm';
import { ValueStepper } from './ValueStepper';

interface SegmentEditorProps {
  form: ProgramForm;
}

/** Lists the segments in order, with the selected one open for editing. */
export function SegmentEditor({ form }: SegmentEditorProps) {
  const rows = form.segments.map(({ startHour }, index) => (
    <SegmentRow key={startHour} form={form} index={index} />
  ));
  const earlierRows = rows.slice(0, form.selectedIndex);
  const laterRows = rows.slice(form.selectedIndex + 1);
  return (
    <>
      {earlierRows.length > 0 && <RowGroup>{earlierRows}</RowGroup>}
      <SelectedSegment form={form} />
      {laterRows.length > 0 && <RowGroup>{laterRows}</RowGroup>}
    </>
  );
}

function SelectedSegment({ form }: SegmentEditorProps) {
  const { maxBasal } = usePatchState().settings;
  const isLargeText = useIsLargeText();
  const { segments, selectedIndex: index } = form;
  const segment = segments[index];
  const previousSegment = segments[index - 1];
  if (!segment) return null;

  return (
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
      hint={previousSegment ? null : `Your maximum is ${formatRate(maxBasal)}`}
    >
      {previousSegment && (
        <>
          <Divider />
          <View style={[styles.start, !isLargeText && styles.startRow]}>
            <Text weight="bold" aria-hidden>
              Starts
            </Text>
            <View style={!isLargeText && styles.startStepper}>
              <ValueStepper
                label="Start time"
                value={segment.startHour}
                min={previousSegment.startHour + 1}
                max={getSegmentEndHour(segments, index) - 1}
                step={1}
                formatValue={formatHourOfDay}
                onChange={(startHour) => form.updateSegment(index, { startHour })}
              />
            </View>
          </View>
          <Button
            label="Remove this segment"
            variant="dangerLink"
            style={styles.remove}
            onPress={() => form.removeSegment(index)}
          />
        </>
      )}
    </Stepper>
  );
}

function SegmentRow({ form, index }: SegmentEditorProps & { index: number }) {
  const rateUh = form.segments[index]?.rateUh ?? null;
  const hours = formatSegmentHours(form.segments, index);
  const rate = rateUh === null ? 'Check rate' : formatRate(rateUh);
  return (
    <Touchable
      aria-label={`${hours}: ${rate}`}
      accessibilityHint="Edits this segment"
      onPress={() => form.selectSegment(index)}
      style={styles.row}
    >
      <Text style={styles.hours}>{hours}</Text>
      <Text weight="bold" color={rateUh === null ? 'danger' : 'text'}>
        {rate}
      </Text>
      <Icon name="chevron-down" color="secondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  start: { gap: spacing.xs, marginTop: spacing.xs },
  startRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  startStepper: { width: 184 },
  remove: { marginBottom: -spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    minHeight: controlHeight.compact,
  },
  hours: { flexGrow: 1 },
});
