import { StyleSheet, View } from 'react-native';

import { controlHeight, spacing } from '../../lib/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SettingRowProps {
  label: string;
  valueText: string | null;
  onPress: () => void;
}

export function SettingRow({ label, valueText, onPress }: SettingRowProps) {
  const shownText = valueText ?? 'Not set';
  return (
    <Touchable aria-label={`${label}: ${shownText}`} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text>{label}</Text>
        <Text weight="bold" color={valueText ? 'text' : 'warning'}>
          {shownText}
        </Text>
      </View>
      <Icon name="chevron-forward" color="secondary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: controlHeight.compact,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
