import { ScrollView, StyleSheet, View } from 'react-native';

import { controlHeight, radius, spacing } from '../../lib/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useTextScale';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  /** Shown instead of the label, which is then only spoken. */
  icon?: IconName;
}

interface ChipsProps<Value> {
  /** Spoken name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** One scrolling row from edge to edge, instead of chips that share the width and wrap. */
  isScrollable?: boolean;
}

/** A single choice among a few options. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipsProps<Value>) {
  const colors = useColors();
  // Four chips would otherwise wrap as three and one.
  const hasTwoColumns = useIsLargeText() && !isScrollable && options.length === 4;
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isScrollable && styles.wrap]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onBrand' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              isScrollable ? styles.scrollingChip : styles.growingChip,
              hasTwoColumns && styles.halfWidthChip,
              {
                backgroundColor: isSelected ? colors.brand : colors.card,
                borderColor: isSelected ? colors.brand : colors.outline,
              },
            ]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={color} size={20} />
            ) : (
              <Text variant="caption" weight="bold" color={color} maxScale={1.6}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.xs },
  wrap: { flexWrap: 'wrap' },
  chip: {
    minWidth: controlHeight.compact,
    minHeight: controlHeight.compact,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  growingChip: { flexGrow: 1, paddingHorizontal: spacing.xs },
  halfWidthChip: { flexBasis: '40%' },
  scrollingChip: { paddingHorizontal: spacing.md },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  scrollContent: { paddingHorizontal: spacing.md },
});
