import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { DatePickerProps } from '../../lib/platform/types';
import { controlHeight, radius, spacing } from '../../lib/theme/metrics';
import { useServices } from '../hooks/useServices';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface DatePickerButtonProps extends Omit<DatePickerProps, 'onClose'> {
  /** `value` in words. */
  valueText: string;
  hasError?: boolean;
  onChange: (value: Date) => void;
}

/** A field that opens the phone's date or time picker. */
export function DatePickerButton({
  valueText,
  hasError,
  onChange,
  ...pickerProps
}: DatePickerButtonProps) {
  const { DatePicker } = useServices().adapters;
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${pickerProps.title}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.field, { borderColor: hasError ? colors.danger : colors.outline }]}
      >
        <Icon
          name={pickerProps.mode === 'date' ? 'calendar-outline' : 'time-outline'}
          color="brand"
        />
        <Text style={styles.value}>{valueText}</Text>
      </Touchable>
      {isOpen && (
        <DatePicker
          {...pickerProps}
          onClose={(value) => {
            setIsOpen(false);
            if (value) onChange(value);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minWidth: '45%',
    minHeight: controlHeight.main,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  value: { flexShrink: 1 },
});
