import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { darkColors, lightColors } from '../../theme/colors';
import { controlHeight, fontFamilies, radius, spacing, typeScale } from '../../theme/metrics';
import type { DatePickerProps } from '../types';

const MAX_TEXT_SCALE = 1.4;

export function SystemDatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosPickerSheet {...props} /> : <AndroidPickerDialog {...props} />;
}

function AndroidPickerDialog({ mode, value, minimumDate, maximumDate, onClose }: DatePickerProps) {
  const close = useEffectEvent(onClose);
  // Opening it again on a later render would reset what the user has chosen so far.
  const [initialOptions] = useState({ mode, value, minimumDate, maximumDate });

  useEffect(() => {
    let isOpen = true;
    const closeOnce = (chosenValue: Date | null) => {
      if (!isOpen) return;
      isOpen = false;
      close(chosenValue);
    };
    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (_event, chosenValue) => closeOnce(chosenValue),
      onDismiss: () => closeOnce(null),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(initialOptions.mode);
      isOpen = false;
    };
  }, [initialOptions]);

  return null;
}

function IosPickerSheet({ title, value, onClose, ...pickerProps }: DatePickerProps) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const insets = useSafeAreaInsets();
  const [chosenValue, setChosenValue] = useState(value);
  const dismiss = () => onClose(null);

  const renderAction = (label: string, onPress: () => void) => (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.text, { color: colors.brand }]}>
        {label}
      </Text>
    </Pressable>
  );

  // Not a modal: a dialog that is dismissed while it presents one stays frozen on screen.
  return (
    <FullWindowOverlay>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={dismiss} />
        <View
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            {renderAction('Cancel', dismiss)}
            <Text
              role="heading"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={[styles.text, styles.title, { color: colors.text }]}
            >
              {title}
            </Text>
            {renderAction('Done', () => onClose(chosenValue))}
          </View>
          <DateTimePicker
            {...pickerProps}
            value={chosenValue}
            display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.brand}
            onValueChange={(_event, date) => setChosenValue(date)}
          />
        </View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  action: {
    minHeight: controlHeight.main,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  pressed: { opacity: 0.6 },
  text: { fontFamily: fontFamilies.semibold, fontSize: typeScale.body.fontSize },
  title: { flex: 1, textAlign: 'center' },
});
